import { hash } from 'node:crypto';

/** Defaults of the development and test servers. The secrets are public, so these servers listen on loopback. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://postgres:postgres@localhost:5432/legal_rights',
  HOST: '127.0.0.1',
  TOKEN_SECRET: hash('sha256', 'development TOKEN_SECRET'),
  HASH_SECRET: hash('sha256', 'development HASH_SECRET'),
  FILE_ENCRYPTION_SECRET: hash('sha256', 'development FILE_ENCRYPTION_SECRET'),
  TRUSTED_PROXY_COUNT: '0',
  RATE_LIMIT_MULTIPLIER: '10000',
  ANSWER_CONCURRENCY: '256',
};
