// A second server process with the production adapters, log and process handlers. It needs no embedding model or OCR.
import { createOpenAiChatModel } from '../../apps/server/src/adapters/chatModel/openAiChatModel.ts';
import { createSentryReporter } from '../../apps/server/src/adapters/sentryReporter.ts';
import { createSmtpMailer } from '../../apps/server/src/adapters/smtpMailer.ts';
import { createModelTranscriber } from '../../apps/server/src/adapters/speech/modelTranscriber.ts';
import { ModelAnswerEngine } from '../../apps/server/src/features/answers/model/ModelAnswerEngine.ts';
import { ModelDocumentAnalyzer } from '../../apps/server/src/features/documents/model/ModelDocumentAnalyzer.ts';
import { FEATURES } from '../../apps/server/src/features/index.ts';
import { handleProcessEvents } from '../../apps/server/src/process.ts';
import { startServer } from '../../apps/server/src/startServer.ts';
import { systemClock } from '../../apps/server/src/systemClock.ts';
import { createTestLegislation } from '../support/createTestLegislation.ts';
import { FakeTextRecognizer } from '../support/FakeTextRecognizer.ts';

const server = await startServer({
  environment: process.env,
  clock: systemClock,
  features: FEATURES,
  prepareDatabase: async () => {},
  createErrorReporter: createSentryReporter,
  async createAdapters(context) {
    const legislation = await createTestLegislation(context);
    const chatModel = createOpenAiChatModel(process.env);
    const textRecognizer = new FakeTextRecognizer();
    textRecognizer.pageTexts = Array(100).fill(process.env.PAGE_TEXT);
    return {
      legislation,
      textRecognizer,
      answerEngine: new ModelAnswerEngine(legislation, chatModel, context.clock),
      documentAnalyzer: new ModelDocumentAnalyzer(legislation, chatModel, context.logger),
      mailer: createSmtpMailer(process.env),
      transcriber: createModelTranscriber(process.env),
      storeVerifiers: {},
    };
  },
});
handleProcessEvents(server);
process.on('disconnect', () => process.exit());
process.on('message', (errorMessage) => {
  throw new TypeError(errorMessage);
});
process.send(`http://127.0.0.1:${server.port}`);
