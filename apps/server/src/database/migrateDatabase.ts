import { join } from 'node:path';
import { createPostgresControlClient } from '@prisma/orm-postgres/control';
import { PgBoss } from 'pg-boss';
import { OperationalError } from '../logging/OperationalError.ts';
import { createRateLimitTable } from '../security/rateLimits.ts';
import { connectClient } from './connectClient.ts';
import contract from './contract.json' with { type: 'json' };

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

async function applyMigrations(databaseUrl: string): Promise<void> {
  const controlClient = createPostgresControlClient({ connection: databaseUrl });
  try {
    const result = await controlClient.migrate({
      contract,
      migrationsDir: join(SERVER_DIRECTORY, 'migrations'),
      invocation: { cwd: SERVER_DIRECTORY, configPath: undefined, dbGiven: true },
    });
    if (!result.ok) {
      throw new OperationalError(`Migration failed with ${result.failure.code}: ${result.failure.message}`);
    }
  } finally {
    await controlClient.close();
  }
}

/** Brings the application, rate-limit and job tables up to date. Concurrent replicas wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await using client = await connectClient(databaseUrl);
  // Closing the connection releases the lock, also when the process is killed.
  await client.query(`SELECT pg_advisory_lock(hashtext('migrateDatabase'))`);
  await applyMigrations(databaseUrl);
  await createRateLimitTable(client);
  const jobQueue = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await jobQueue.start();
  await jobQueue.stop({ graceful: false });
}
