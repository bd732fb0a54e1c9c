import { chatModelConfigurationSchema, createOpenAiChatModel } from './adapters/chatModel/openAiChatModel.ts';
import { createTesseractRecognizer, ocrConfigurationSchema } from './adapters/ocr/tesseractRecognizer.ts';
import { openLegislation } from './adapters/openLegislation.ts';
import { createSentryReporter, sentryConfigurationSchema } from './adapters/sentryReporter.ts';
import { createSmtpMailer, smtpConfigurationSchema } from './adapters/smtpMailer.ts';
import {
  createModelTranscriber,
  speechModelConfigurationSchema,
} from './adapters/speech/modelTranscriber.ts';
import { createStoreVerifiers } from './adapters/stores/createStoreVerifiers.ts';
import { storeConfigurationSchema } from './adapters/stores/storeConfiguration.ts';
import { readEnvironment } from './configuration/readEnvironment.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { ModelAnswerEngine } from './features/answers/model/ModelAnswerEngine.ts';
import { ModelDocumentAnalyzer } from './features/documents/model/ModelDocumentAnalyzer.ts';
import { FEATURES } from './features/index.ts';
import { handleProcessEvents, runMain } from './process.ts';
import { startServer } from './startServer.ts';
import { systemClock } from './systemClock.ts';

await runMain(async () => {
  const server = await startServer({
    environment: readEnvironment(),
    clock: systemClock,
    features: FEATURES,
    prepareDatabase: migrateDatabase,
    createErrorReporter: createSentryReporter,
    adapterConfigurationSchemas: [
      sentryConfigurationSchema,
      speechModelConfigurationSchema,
      storeConfigurationSchema,
      chatModelConfigurationSchema,
      smtpConfigurationSchema,
      ocrConfigurationSchema,
    ],
    async createAdapters(context) {
      const legislation = await openLegislation(context, { requiresCompleteIndex: true });
      const chatModel = createOpenAiChatModel(context.environment);
      return {
        legislation,
        textRecognizer: await createTesseractRecognizer(context),
        documentAnalyzer: new ModelDocumentAnalyzer(legislation, chatModel, context.logger),
        mailer: createSmtpMailer(context.environment),
        transcriber: createModelTranscriber(context.environment),
        storeVerifiers: createStoreVerifiers(context, {
          fetch,
          clock: context.clock,
          enableOnlineChecks: true,
        }),
        answerEngine: new ModelAnswerEngine(legislation, chatModel, context.clock),
      };
    },
  });
  handleProcessEvents(server);
});
