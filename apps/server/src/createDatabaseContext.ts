import { Pool } from 'pg';
import type { DestinationStream } from 'pino';
import { parseConfiguration, type Environment } from './configuration/parseConfiguration.ts';
import { commonConfigurationSchema } from './configuration/serverConfiguration.ts';
import type { Clock, DatabaseContext } from './context.ts';
import { CONNECTION_TIMEOUT_MS } from './database/connectClient.ts';
import { createDatabase } from './database/database.ts';
import { createLogger } from './logging/createLogger.ts';
import type { ErrorReporter } from './logging/errorReporter.ts';

const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const STATEMENT_TIMEOUT_MS = 120_000;

export interface DatabaseContextOptions {
  environment: Environment;
  clock: Clock;
  /** Default: standard output. */
  logDestination?: DestinationStream;
  createErrorReporter?: (environment: Environment) => ErrorReporter;
}

/** The caller disposes `resources` to close the connections. */
export function createDatabaseContext({
  environment,
  clock,
  logDestination,
  createErrorReporter,
}: DatabaseContextOptions): DatabaseContext {
  const configuration = parseConfiguration(commonConfigurationSchema, environment);
  const errorReporter = createErrorReporter?.(environment);
  const logger = createLogger(configuration.LOG_LEVEL, logDestination, errorReporter);
  const pool = new Pool({
    connectionString: configuration.DATABASE_URL,
    max: configuration.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the row locks of a replica that disappeared without closing its connections.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool listens only to its idle clients.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));

  const resources = new AsyncDisposableStack();
  resources.defer(() => errorReporter?.flushReports());
  resources.defer(() => pool.end());
  return { environment, clock, logger, errorReporter, pool, db: createDatabase(pool), resources };
}
