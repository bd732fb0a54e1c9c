import { number, string, type StringSchema } from 'yup';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 10;

export const portSchema = number().integer().min(0).max(65_535);

export const secretSchema = string()
  .required()
  .test({
    name: 'strength',
    message: `\${path} must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    skipAbsent: true,
    test: (secret) =>
      secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT,
  });

/** yup's `.url()` rejects `localhost` and most schemes. */
export function createUrlSchema(schemes: string[]): StringSchema {
  return string().test(
    'url',
    `\${path} must be a URL with the scheme ${schemes.join(' or ')}`,
    (url) => url === undefined || schemes.some((scheme) => URL.parse(url)?.protocol === `${scheme}:`),
  );
}
