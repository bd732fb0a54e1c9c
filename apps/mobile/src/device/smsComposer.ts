/** `sent` means that the user pressed Send, not that the message arrived. Android always reports `unknown`. */
export type SmsResult = 'sent' | 'cancelled' | 'unknown';

export interface SmsComposer {
  /** Settles when the user returns to the app. Rejects when the phone cannot send the message. */
  composeMessage(phones: string[], text: string): Promise<SmsResult>;
}
