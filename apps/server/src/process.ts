import { OperationalError } from './logging/OperationalError.ts';
import type { RunningServer } from './startServer.ts';

/** Long enough for an answer that started just before the signal. */
const SHUTDOWN_TIMEOUT_MS = 45_000;

/** Runs an entry point. An `OperationalError` ends the process with its message instead of a stack trace. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperationalError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Shuts the server down gracefully on SIGINT and SIGTERM, and logs a crash without its message. */
export function handleProcessEvents({ context: { logger, errorReporter }, close }: RunningServer): void {
  async function exitWithFailure(fields: object, message: string): Promise<void> {
    logger.fatal(fields, message);
    await errorReporter?.flushReports();
    process.exit(1);
  }

  process.on('uncaughtException', (error) => void exitWithFailure({ err: error }, 'Uncaught exception'));

  // npm forwards a terminal's signal, so the same signal can arrive twice.
  const { promise: shutdownSignal, resolve } = Promise.withResolvers<NodeJS.Signals>();
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
  void shutdownSignal.then(async (signal) => {
    logger.info({ signal }, 'Shutting down');
    setTimeout(
      () => void exitWithFailure({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out'),
      SHUTDOWN_TIMEOUT_MS,
    );
    await close();
    process.exit(0);
  });
}
