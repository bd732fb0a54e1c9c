export interface CodeMessage {
  purpose: 'sign_in' | 'email_confirmation';
  code: string;
  /** E.164. */
  phone: string;
  /** When absent, the code goes to `phone` through the SMTP-to-SMS gateway. */
  email?: string;
}

export interface Mailer {
  sendCode(message: CodeMessage): Promise<void>;
}

declare module '../../context.ts' {
  interface Adapters {
    mailer: Mailer;
  }
}
