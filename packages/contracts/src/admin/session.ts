import { object, string, type InferType } from 'yup';
import { createNormalizedSchema } from '../fields.ts';

export const ADMIN_PATH = '/admin';
export const ADMIN_API_PATH = `${ADMIN_PATH}/api`;
/** Carries `csrfToken` on every request that is not a GET. */
export const CSRF_HEADER = 'X-CSRF-Token';

const MAX_CREDENTIAL_LENGTH = 254;

/** Body of `POST /admin/api/session`. */
export const operatorCredentialsSchema = object({
  email: createNormalizedSchema((email) => email.trim().toLowerCase())
    .required()
    .max(MAX_CREDENTIAL_LENGTH),
  // Passwords are generated without whitespace, and copying from a terminal often adds some.
  password: createNormalizedSchema((password) => password.trim())
    .required()
    .max(MAX_CREDENTIAL_LENGTH),
});

export type OperatorCredentials = InferType<typeof operatorCredentialsSchema>;

export const operatorSessionSchema = object({
  id: string().required(),
  fullName: string().required(),
  csrfToken: string().required(),
});

export type OperatorSession = InferType<typeof operatorSessionSchema>;
