import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { serializeError } from './serializeError.ts';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: (error) => serializeError(error) },
      hooks: {
        // Without a message argument, pino would copy `err.message` into the log line.
        logMethod([fields, message], method) {
          method.call(this, fields, message ?? '');
        },
      },
    },
    destination,
  );
}
