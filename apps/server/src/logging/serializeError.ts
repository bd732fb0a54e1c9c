import { OperationalError } from './OperationalError.ts';

const MAX_CAUSE_DEPTH = 4;

export interface SerializedError {
  type: string;
  code?: string;
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

/** Keeps the type, code and stack frames. Messages are dropped, because libraries embed values in them. */
export function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    message: error instanceof OperationalError ? error.message : undefined,
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at ') && !error.message.includes(line))
      .join('\n'),
    cause: error.cause && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined,
  };
}
