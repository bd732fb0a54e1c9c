import { readEnvironment } from '../../apps/server/src/configuration/readEnvironment.ts';
import { migrateDatabase } from '../../apps/server/src/database/migrateDatabase.ts';
import { FEATURES } from '../../apps/server/src/features/index.ts';
import { handleProcessEvents } from '../../apps/server/src/process.ts';
import { startServer, type RunningServer } from '../../apps/server/src/startServer.ts';
import { systemClock } from '../../apps/server/src/systemClock.ts';
import { corsFeature } from './corsFeature.ts';
import { connectMaintenanceClient, createDatabaseIfMissing, getDatabaseName } from './databases.ts';
import { devMailer } from './devMailer.ts';
import { DEV_ENVIRONMENT } from './environment.ts';
import { FakeAnswerEngine } from './FakeAnswerEngine.ts';

async function prepareDatabase(databaseUrl: string): Promise<void> {
  await using client = await connectMaintenanceClient(databaseUrl);
  const name = getDatabaseName(databaseUrl);
  // Two servers that start together would both try to create the database.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
  await createDatabaseIfMissing(client, name);
  await migrateDatabase(databaseUrl);
}

export async function startDevServer(): Promise<RunningServer> {
  const server = await startServer({
    environment: { ...DEV_ENVIRONMENT, ...readEnvironment(), HOST: DEV_ENVIRONMENT.HOST },
    clock: systemClock,
    features: [corsFeature, ...FEATURES],
    prepareDatabase,
    createAdapters: () => ({
      mailer: devMailer,
      answerEngine: new FakeAnswerEngine(),
    }),
  });
  handleProcessEvents(server);
  console.log(`API: http://localhost:${server.port} (sign-in codes are printed here)`);
  return server;
}
