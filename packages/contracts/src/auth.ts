import { number, object, string, type InferType } from 'yup';
import type { ErrorCode } from './errors.ts';
import { createNormalizedSchema } from './fields.ts';
import { phoneSchema } from './phone.ts';

export const CODE_LENGTH = 6;
export const CODE_TTL_SECONDS = 5 * 60;
const MAX_TOKEN_LENGTH = 1000;

export const codeSchema = createNormalizedSchema((input) => input.replace(/[\s-]/g, ''))
  .required('code_invalid' satisfies ErrorCode)
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code_invalid' satisfies ErrorCode);

/** Body of `POST /auth/code`. */
export const codeRequestSchema = object({
  phone: phoneSchema,
  /** `sms` sends the code by SMS even when the account has a confirmed email address. */
  channel: string().oneOf(['sms'] as const),
});

export type CodeRequest = InferType<typeof codeRequestSchema>;

/** Omits the delivery channel, which would reveal whether the account exists. */
export const codeResponseSchema = object({
  expiresInSeconds: number().integer().required(),
  resendAfterSeconds: number().integer().required(),
});

export type CodeResponse = InferType<typeof codeResponseSchema>;

/** Body of `POST /auth/verify`. */
export const verifyRequestSchema = object({ phone: phoneSchema, code: codeSchema });

export type VerifyRequest = InferType<typeof verifyRequestSchema>;

/** Body of `POST /auth/refresh` and `POST /auth/sign-out`. */
export const refreshRequestSchema = object({ refreshToken: string().required().max(MAX_TOKEN_LENGTH) });

export type RefreshRequest = InferType<typeof refreshRequestSchema>;

export const tokenResponseSchema = object({ token: string().required(), refreshToken: string().required() });

export type TokenResponse = InferType<typeof tokenResponseSchema>;
