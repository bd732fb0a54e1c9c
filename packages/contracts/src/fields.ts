import { object, string, type StringSchema } from 'yup';
import type { ErrorCode } from './errors.ts';

/** Accepts every UUID version; yup's `.uuid()` rejects version 7. A malformed id identifies no resource. */
export const idSchema = string().matches(
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  'not_found' satisfies ErrorCode,
);

/** Path parameters of a route with `:id`. */
export const idParamsSchema = object({ id: idSchema.required() });

/** A string that is normalised before validation. Unlike yup's `.trim()`, it does not throw on other types. */
export function createNormalizedSchema(normalizeValue: (value: string) => string): StringSchema {
  return string().transform((_value: unknown, input: unknown) =>
    typeof input === 'string' ? normalizeValue(input) : input,
  );
}

/** Removes surrounding whitespace. Text without a visible character becomes empty. */
export function trimText(text: string): string {
  return /^[\s\u00ad\u200b-\u200f\u2060]*$/.test(text) ? '' : text.trim();
}

/** Free text that a person types. Where a rule's message is an error code, the API responds with that code. */
export function createOptionalTextSchema(maxLength: number): StringSchema {
  return createNormalizedSchema(trimText).max(maxLength, 'text_too_long' satisfies ErrorCode);
}

export function createTextSchema(maxLength: number): StringSchema<string> {
  return createOptionalTextSchema(maxLength).required('text_empty' satisfies ErrorCode);
}
