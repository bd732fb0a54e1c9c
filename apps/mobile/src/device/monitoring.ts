export interface FailedCall {
  /** Method and path template, such as `GET /conversations/:id`. Never contains user input. */
  route: string;
  /** The server's error code, or the kind of the failure when there is none. */
  reason: string;
  status?: number;
}

export interface Monitoring {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
  reportFailedCall(failedCall: FailedCall): void;
}
