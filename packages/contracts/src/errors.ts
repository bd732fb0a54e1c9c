import { number, object, string, type InferType } from 'yup';

/** Every error code of the API with its HTTP status. Clients translate the code, never the message. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Sign-in and email confirmation
  phone_invalid: 400,
  phone_not_supported: 400,
  email_invalid: 400,
  code_invalid: 400,
  code_expired: 400,
  code_attempts_exceeded: 429,
  code_delivery_failed: 503,

  // Questions and quota
  text_empty: 400,
  text_too_long: 400,
  quota_exhausted: 402,
  soft_cap_reached: 429,
  answer_pending: 409,
  idempotency_key_reused: 422,
  answer_failed: 502,
  answer_timeout: 504,
  model_busy: 503,

  // Subscriptions
  receipt_invalid: 400,
  purchase_pending: 409,
  receipt_in_use: 409,
  store_unavailable: 503,

  // Voice
  voice_locked: 402,
  audio_invalid: 400,
  audio_too_short: 400,
  audio_too_long: 400,
  speech_not_recognized: 422,
  transcription_failed: 502,

  // Documents
  document_locked: 402,
  page_count_invalid: 400,
  image_invalid: 400,
  image_too_large: 413,
  photo_unclear: 422,
  analysis_failed: 502,
  ocr_unavailable: 503,

  // Back office
  credentials_invalid: 401,
  conflict: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[];

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, value);
}

export const errorResponseSchema = object({
  error: object({
    code: string().oneOf(ERROR_CODES).required(),
    message: string().required(),
    /** Equal to the `Retry-After` header. */
    retryAfterSeconds: number().integer(),
    /** Set when `POST /questions` stored the question: the failed or pending assistant message. */
    messageId: string(),
    conversationId: string(),
  }).required(),
});

export type ErrorResponse = InferType<typeof errorResponseSchema>;
