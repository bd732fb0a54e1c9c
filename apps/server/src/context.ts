import type { Pool } from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Environment } from './configuration/parseConfiguration.ts';
import type { ServerConfiguration } from './configuration/serverConfiguration.ts';
import type { Database } from './database/database.ts';
import type { ErrorReporter } from './logging/errorReporter.ts';

export interface Clock {
  now(): Date;
}

/** What a command needs to read and write records. */
export interface DatabaseContext {
  /** Input of `parseConfiguration`, for the variables of a feature or an adapter. */
  environment: Environment;
  clock: Clock;
  /** Pass an error as `err`, with a constant message. Users' text must not appear in any field. */
  logger: Logger;
  errorReporter?: ErrorReporter;
  db: Database;
  /** The connections behind `db`, for libraries and for SQL that Prisma cannot express. */
  pool: Pool;
  /** Disposed in reverse order at shutdown. */
  resources: AsyncDisposableStack;
}

/** What an entry point has when it creates the adapters. */
export interface BaseContext extends DatabaseContext {
  configuration: ServerConfiguration;
  jobQueue: PgBoss;
}

/** Dependencies that differ between entry points. Each feature adds its own by module augmentation. */
export interface Adapters {}

export interface ServerContext extends BaseContext, Adapters {}
