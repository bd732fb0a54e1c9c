import { DatabaseError, escapeIdentifier, type Client } from 'pg';
import { connectClient } from '../../apps/server/src/database/connectClient.ts';
import { OperationalError } from '../../apps/server/src/logging/OperationalError.ts';

const INSUFFICIENT_PRIVILEGE = '42501';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

/** Connects to the `postgres` database on the server of `databaseUrl`. */
export function connectMaintenanceClient(databaseUrl: string): Promise<Client & AsyncDisposable> {
  return connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
}

export async function hasDatabase(client: Client, name: string): Promise<boolean> {
  return (await client.query('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount === 1;
}

export async function createDatabaseIfMissing(
  client: Client,
  name: string,
  templateName = 'template0',
): Promise<void> {
  if (!name) throw new OperationalError('DATABASE_URL must end with a database name, such as /legal_rights.');
  if (await hasDatabase(client, name)) return;
  try {
    await client.query(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE)) throw error;
    throw new OperationalError(
      `User "${client.user}" cannot create database "${name}". Run ALTER ROLE "${client.user}" CREATEDB or change DATABASE_URL.`,
      { cause: error },
    );
  }
}
