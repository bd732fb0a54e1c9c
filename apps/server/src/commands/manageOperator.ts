import { emailSchema } from '@legal-rights/contracts/profile';
import { parseConfiguration } from '../configuration/parseConfiguration.ts';
import { readEnvironment } from '../configuration/readEnvironment.ts';
import { commonConfigurationSchema } from '../configuration/serverConfiguration.ts';
import { createDatabaseContext } from '../createDatabaseContext.ts';
import { migrateDatabase } from '../database/migrateDatabase.ts';
import {
  createOperator,
  deactivateOperator,
  resetOperatorPassword,
} from '../features/operators/operatorAccounts.ts';
import { generatePassword } from '../features/operators/passwords.ts';
import { OperationalError } from '../logging/OperationalError.ts';
import { runMain } from '../process.ts';
import { systemClock } from '../systemClock.ts';

const USAGE = `Usage:
  npm run operator -- create EMAIL FULL_NAME
  npm run operator -- reset-password EMAIL
  npm run operator -- deactivate EMAIL`;

await runMain(async () => {
  const [command, emailArgument, ...nameWords] = process.argv.slice(2);
  const fullName = nameWords.join(' ').trim();
  const isKnownCommand =
    command === 'create' ? fullName !== '' : command === 'reset-password' || command === 'deactivate';
  if (!isKnownCommand) throw new OperationalError(USAGE);
  if (!emailSchema.isValidSync(emailArgument))
    throw new OperationalError(`EMAIL must be an email address.\n${USAGE}`);
  const email = emailSchema.cast(emailArgument);

  const environment = readEnvironment();
  // The first operator is often created before the server's first start.
  await migrateDatabase(parseConfiguration(commonConfigurationSchema, environment).DATABASE_URL);
  const context = createDatabaseContext({ environment, clock: systemClock, logDestination: process.stderr });
  await using _resources = context.resources;

  if (command === 'deactivate') {
    await deactivateOperator(context, email);
    console.log(`${email} is deactivated and signed out.`);
    return;
  }
  const password = generatePassword();
  if (command === 'create') await createOperator(context, { email, fullName, password });
  else await resetOperatorPassword(context, email, password);
  console.log(`Email: ${email}\nPassword: ${password}\nThe password is not stored. Sign in at /admin.`);
});
