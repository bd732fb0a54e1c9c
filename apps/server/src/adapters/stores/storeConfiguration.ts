import { existsSync } from 'node:fs';
import { number, object, string, type Schema } from 'yup';

const fileSchema = string().test(
  'exists',
  '${path} must be the path of an existing file',
  (path) => path === undefined || existsSync(path),
);

export const appStoreConfigurationSchema = object({
  APP_STORE_BUNDLE_ID: string().required(),
  APP_STORE_APP_ID: number().integer().positive().required(),
  APP_STORE_ISSUER_ID: string().required(),
  APP_STORE_KEY_ID: string().required(),
  APP_STORE_KEY_FILE: fileSchema.required(),
  APP_STORE_ROOT_CERTIFICATE_FILE: fileSchema.required(),
});

export const googlePlayConfigurationSchema = object({
  GOOGLE_PLAY_PACKAGE_NAME: string().required(),
  GOOGLE_PLAY_KEY_FILE: fileSchema.required(),
  GOOGLE_PLAY_PUSH_AUDIENCE: string().required(),
  GOOGLE_PLAY_PUSH_EMAIL: string().email().required(),
});

/** Accepts all of `fields` or none of them. */
function createOptionalGroup(fields: object): Record<string, Schema> {
  const names = Object.keys(fields);
  return Object.fromEntries(
    Object.entries(fields as Record<string, Schema>).map(([name, schema]) => [
      name,
      (schema.optional() as Schema).test(
        'group',
        '${path} is required when another variable of its store is set',
        (value, { parent }) =>
          value !== undefined ||
          names.every((sibling) => (parent as Record<string, unknown>)[sibling] === undefined),
      ),
    ]),
  );
}

export const storeConfigurationSchema = object({
  ...createOptionalGroup(appStoreConfigurationSchema.fields),
  ...createOptionalGroup(googlePlayConfigurationSchema.fields),
});
