import { readEnvironment } from '../../apps/server/src/configuration/readEnvironment.ts';
import type { DatabaseContext } from '../../apps/server/src/context.ts';
import { createDatabaseContext } from '../../apps/server/src/createDatabaseContext.ts';
import { systemClock } from '../../apps/server/src/systemClock.ts';
import { DEV_ENVIRONMENT } from './environment.ts';
import { prepareDatabase } from './prepareDatabase.ts';

/** Creates and migrates the database for a command. Logs go to standard error. */
export async function openDevDatabase(): Promise<DatabaseContext> {
  const environment = { ...DEV_ENVIRONMENT, ...readEnvironment() };
  await prepareDatabase(environment.DATABASE_URL);
  return createDatabaseContext({ environment, clock: systemClock, logDestination: process.stderr });
}
