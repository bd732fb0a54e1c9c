import { object, string, type InferType } from 'yup';
import { codeSchema } from './auth.ts';
import type { ErrorCode } from './errors.ts';
import { createNormalizedSchema, createOptionalTextSchema } from './fields.ts';
import { PLANS, quotaSchema } from './quota.ts';

export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;

/** Response of `GET /me` and of every route that changes the profile. */
export const profileSchema = object({
  id: string().required(),
  phone: string().required(),
  email: string().nullable().defined(),
  displayName: string().nullable().defined(),
  /** The plan in effect: `free` once `proExpiresAt` has passed. */
  plan: string().oneOf(PLANS).required(),
  proExpiresAt: string().nullable().defined(),
  quota: quotaSchema.required(),
});

export type Profile = InferType<typeof profileSchema>;

/** Body of `PATCH /me`. An empty `displayName` removes the name. */
export const profileUpdateSchema = object({
  displayName: createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH).defined(),
});

export const emailSchema = createNormalizedSchema((input) => input.trim().toLowerCase())
  .required('email_invalid' satisfies ErrorCode)
  .max(MAX_EMAIL_LENGTH, 'email_invalid' satisfies ErrorCode)
  .email('email_invalid' satisfies ErrorCode)
  .matches(/\.[a-z0-9-]{2,63}$/, 'email_invalid' satisfies ErrorCode);

/** Body of `POST /me/email/code`. */
export const emailCodeRequestSchema = object({ email: emailSchema });

/** Body of `PUT /me/email`. */
export const emailConfirmationSchema = object({ email: emailSchema, code: codeSchema });

export type EmailConfirmation = InferType<typeof emailConfirmationSchema>;
