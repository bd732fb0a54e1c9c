import { isErrorCode } from '@legal-rights/contracts/errors';
import { ValidationError, type Schema } from 'yup';
import { ApiError } from './ApiError.ts';

const MAX_NESTING_DEPTH = 10;

/** Removes what PostgreSQL cannot store: NUL characters and lone surrogates. */
function sanitizeValue(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return value.replaceAll('\0', '').toWellFormed();
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_NESTING_DEPTH) {
    throw new ApiError('invalid_request', `Nesting depth must be at most ${MAX_NESTING_DEPTH}`);
  }
  if (Array.isArray(value)) return value.map((item) => sanitizeValue(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, sanitizeValue(item, depth + 1)]),
  );
}

/** Casts untrusted input to `schema` and drops unknown keys. Throws a 4xx `ApiError` that holds no value. */
export function validateInput<Output>(schema: Schema<Output>, input: unknown): Output {
  const sanitizedInput = sanitizeValue(input, 1);
  try {
    return schema.validateSync(sanitizedInput, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // yup throws a TypeError for keys that shadow Object.prototype, such as `constructor`.
    if (!ValidationError.isError(error))
      throw new ApiError('invalid_request', 'The input has a reserved key');
    throw new ApiError(
      isErrorCode(error.message) ? error.message : 'invalid_request',
      `${error.path || 'The input'} violates the rule "${error.type}"`,
    );
  }
}
