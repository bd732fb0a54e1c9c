import { boolean, number, object, string, type InferType } from 'yup';
import { createUrlSchema, portSchema, secretSchema } from './variableSchemas.ts';

/** Variables that both the server and the commands read. */
export const commonConfigurationSchema = object({
  DATABASE_URL: createUrlSchema(['postgresql', 'postgres']).required(),
  DATABASE_POOL_SIZE: number().integer().min(2).default(20),
  LOG_LEVEL: string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'] as const)
    .default('info'),
});

export const serverConfigurationSchema = commonConfigurationSchema.shape({
  HOST: string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  TOKEN_SECRET: secretSchema,
  HASH_SECRET: secretSchema,
  // No default is safe: too low merges all clients into one address, too high lets a client choose its own.
  TRUSTED_PROXY_COUNT: number().integer().min(0).required(),
  RATE_LIMIT_MULTIPLIER: number().integer().min(1).default(1),
  RUN_JOBS: boolean().default(true),
});

export type ServerConfiguration = InferType<typeof serverConfigurationSchema>;
