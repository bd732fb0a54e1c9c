import {
  destination as createDestination,
  multistream,
  pino,
  stdTimeFunctions,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';
import type { ErrorReporter } from './errorReporter.ts';
import { serializeError } from './serializeError.ts';

export function createLogger(
  level: LevelWithSilent,
  destination: DestinationStream = createDestination(),
  errorReporter?: ErrorReporter,
): Logger {
  return pino(
    {
      // `errorReporter` also works when the log is silent.
      level: level === 'silent' ? 'error' : level,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: (error) => serializeError(error) },
      hooks: {
        // Without a message argument, pino would copy `err.message` into the log line.
        logMethod([fields, message], method) {
          method.call(this, fields, message ?? '');
        },
      },
    },
    multistream([
      { level, stream: destination },
      ...(errorReporter ? [{ level: 'error', stream: errorReporter }] : []),
    ]),
  );
}
