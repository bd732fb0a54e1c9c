// Fails unless contract.prisma, the emitted contract and the result of the migrations all agree.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { readEnvironment } from '../apps/server/src/configuration/readEnvironment.ts';
import { OperationalError } from '../apps/server/src/logging/OperationalError.ts';
import { runMain } from '../apps/server/src/process.ts';
import {
  connectMaintenanceClient,
  createDatabaseIfMissing,
  replaceDatabaseName,
} from './server/databases.ts';
import { DEV_ENVIRONMENT } from './server/environment.ts';

const SERVER_DIRECTORY = new URL('../apps/server/', import.meta.url);

function runPrisma(...commandArguments: string[]): void {
  execFileSync('npx', ['prisma', ...commandArguments, '--quiet'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DO_NOT_TRACK: '1' },
    stdio: 'inherit',
  });
}

function readEmittedContract(): string {
  return readFileSync(new URL('src/database/contract.json', SERVER_DIRECTORY), 'utf8');
}

await runMain(async () => {
  const previousContract = readEmittedContract();
  runPrisma('contract', 'emit');
  if (readEmittedContract() !== previousContract) {
    throw new OperationalError('contract.json did not match contract.prisma and has been emitted again.');
  }

  const serverUrl = readEnvironment().DATABASE_URL ?? DEV_ENVIRONMENT.DATABASE_URL;
  const name = `legal_rights_drift_${Date.now()}`;
  await using client = await connectMaintenanceClient(serverUrl);
  await createDatabaseIfMissing(client, name);
  try {
    for (const command of ['migrate', 'verify'])
      runPrisma('db', command, '--db', replaceDatabaseName(serverUrl, name));
  } finally {
    await client.query(`DROP DATABASE ${name} WITH (FORCE)`);
  }
  console.log('The migrations match the contract.');
});
