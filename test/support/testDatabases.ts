import { randomBytes } from 'node:crypto';
import { escapeIdentifier, type Client } from 'pg';
import { readEnvironment } from '../../apps/server/src/configuration/readEnvironment.ts';
import contract from '../../apps/server/src/database/contract.json' with { type: 'json' };
import {
  connectMaintenanceClient,
  createDatabaseIfMissing,
  getDatabaseName,
  hasDatabase,
  replaceDatabaseName,
} from '../../dev/server/databases.ts';
import { DEV_ENVIRONMENT } from '../../dev/server/environment.ts';

const SERVER_URL = readEnvironment().DATABASE_URL ?? DEV_ENVIRONMENT.DATABASE_URL;
const NAME_PREFIX = 'legal_rights_test';
const TEMPLATE_NAME = `${NAME_PREFIX}_template_${contract.storage.storageHash.slice(0, 16)}`;
const MAX_DATABASE_AGE_MS = 6 * 60 * 60 * 1000;

/** The URL of a database that does not exist yet, on the `DATABASE_URL` server. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(SERVER_URL, `${NAME_PREFIX}_${Date.now()}_${randomBytes(4).toString('hex')}`);
}

async function createTemplate(client: Client): Promise<void> {
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME]);
  if (await hasDatabase(client, TEMPLATE_NAME)) return;
  // Prisma's migration tools are slow to load, and only one test process needs them.
  const { migrateDatabase } = await import('../../apps/server/src/database/migrateDatabase.ts');
  // The rename publishes the template atomically, so an interrupted run leaves no partial one.
  const databaseUrl = createTestDatabaseUrl();
  const name = getDatabaseName(databaseUrl);
  await createDatabaseIfMissing(client, name);
  await migrateDatabase(databaseUrl);
  await client.query(`ALTER DATABASE ${name} RENAME TO ${TEMPLATE_NAME}`);
}

/** Copies the migrated template to `databaseUrl`, unless that database exists. */
export async function createTestDatabase(databaseUrl: string): Promise<void> {
  await using client = await connectMaintenanceClient(SERVER_URL);
  if (!(await hasDatabase(client, TEMPLATE_NAME))) await createTemplate(client);
  await createDatabaseIfMissing(client, getDatabaseName(databaseUrl), TEMPLATE_NAME);
}

export async function dropTestDatabase(databaseUrl: string): Promise<void> {
  await using client = await connectMaintenanceClient(SERVER_URL);
  await client.query(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

/** Drops what killed test runs left behind. The age limit spares the databases of concurrent runs. */
export async function dropStaleTestDatabases(): Promise<void> {
  await using client = await connectMaintenanceClient(SERVER_URL);
  const { rows } = await client.query<{ datname: string }>(
    'SELECT datname FROM pg_database WHERE substring(datname::text FROM $1::text)::bigint < $2',
    [`^${NAME_PREFIX}_(\\d{13})_[0-9a-f]{8}$`, Date.now() - MAX_DATABASE_AGE_MS],
  );
  for (const { datname } of rows) await dropTestDatabase(replaceDatabaseName(SERVER_URL, datname));
}
