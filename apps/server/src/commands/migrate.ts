import { parseConfiguration } from '../configuration/parseConfiguration.ts';
import { readEnvironment } from '../configuration/readEnvironment.ts';
import { commonConfigurationSchema } from '../configuration/serverConfiguration.ts';
import { migrateDatabase } from '../database/migrateDatabase.ts';
import { runMain } from '../process.ts';

await runMain(async () => {
  await migrateDatabase(parseConfiguration(commonConfigurationSchema, readEnvironment()).DATABASE_URL);
  console.log('The database is up to date.');
});
