import { DatabaseError } from 'pg';
import { migrateDatabase } from '../../apps/server/src/database/migrateDatabase.ts';
import { connectMaintenanceClient, createDatabaseIfMissing, getDatabaseName } from './databases.ts';

const INVALID_CATALOG_NAME = '3D000';

/** Migrates the database. Only a missing one needs the maintenance database and the CREATEDB privilege. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof DatabaseError && cause.code === INVALID_CATALOG_NAME)) throw error;
    await using client = await connectMaintenanceClient(databaseUrl);
    const name = getDatabaseName(databaseUrl);
    // Two servers that start together would both try to create the database.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    await createDatabaseIfMissing(client, name);
    await migrateDatabase(databaseUrl);
  }
}
