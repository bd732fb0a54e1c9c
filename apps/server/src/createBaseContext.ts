import { PgBoss } from 'pg-boss';
import { parseConfiguration } from './configuration/parseConfiguration.ts';
import { serverConfigurationSchema } from './configuration/serverConfiguration.ts';
import type { BaseContext } from './context.ts';
import { createDatabaseContext, type DatabaseContextOptions } from './createDatabaseContext.ts';

const JOB_QUEUE_POOL_SIZE = 3;

/** `jobQueue` is not started yet. The caller disposes `resources`. */
export function createBaseContext(options: DatabaseContextOptions): BaseContext {
  const configuration = parseConfiguration(serverConfigurationSchema, options.environment);
  const jobQueue = new PgBoss({
    connectionString: configuration.DATABASE_URL,
    max: JOB_QUEUE_POOL_SIZE,
    supervise: configuration.RUN_JOBS,
    schedule: configuration.RUN_JOBS,
  });
  return { ...createDatabaseContext(options), configuration, jobQueue };
}
