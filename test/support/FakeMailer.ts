import type { CodeMessage, Mailer } from '../../apps/server/src/features/auth/mailer.ts';

export class FakeMailer implements Mailer {
  messages: CodeMessage[] = [];
  /** While set, every delivery fails with it. */
  error?: Error;

  sendCode(message: CodeMessage): Promise<void> {
    if (this.error) return Promise.reject(this.error);
    this.messages.push(message);
    return Promise.resolve();
  }

  /** `recipient` is an E.164 number for an SMS, or an email address. */
  getLastCode(recipient: string): string {
    const message = this.messages.findLast(({ phone, email }) => (email ?? phone) === recipient);
    if (!message) throw new Error(`No code was sent to recipient ${recipient}`);
    return message.code;
  }

  reset(): void {
    this.messages = [];
    this.error = undefined;
  }
}
