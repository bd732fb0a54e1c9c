import type { DestinationStream } from 'pino';

/** Receives the log lines of level `error` and `fatal`, so it cannot learn more than the log holds. */
export interface ErrorReporter extends DestinationStream {
  /** Resolves when the pending reports are delivered, or after a short timeout. */
  flushReports(): Promise<void>;
}
