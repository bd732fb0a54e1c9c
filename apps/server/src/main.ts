import { openLegislation } from './adapters/openLegislation.ts';
import { createSmtpMailer, smtpConfigurationSchema } from './adapters/smtpMailer.ts';
import { readEnvironment } from './configuration/readEnvironment.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { FEATURES } from './features/index.ts';
import { OperationalError } from './logging/OperationalError.ts';
import { handleProcessEvents, runMain } from './process.ts';
import { startServer } from './startServer.ts';
import { systemClock } from './systemClock.ts';

await runMain(async () => {
  const server = await startServer({
    environment: readEnvironment(),
    clock: systemClock,
    features: FEATURES,
    prepareDatabase: migrateDatabase,
    adapterConfigurationSchemas: [smtpConfigurationSchema],
    createAdapters: async (context) => ({
      legislation: await openLegislation(context, { requiresCompleteIndex: true }),
      mailer: createSmtpMailer(context.environment),
      answerEngine: {
        generateAnswer: () => Promise.reject(new OperationalError('ModelAnswerEngine is not implemented')),
      },
    }),
  });
  handleProcessEvents(server);
});
