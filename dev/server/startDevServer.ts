import { createTesseractRecognizer } from '../../apps/server/src/adapters/ocr/tesseractRecognizer.ts';
import { openLegislation } from '../../apps/server/src/adapters/openLegislation.ts';
import { createModelTranscriber } from '../../apps/server/src/adapters/speech/modelTranscriber.ts';
import { readEnvironment } from '../../apps/server/src/configuration/readEnvironment.ts';
import { FEATURES } from '../../apps/server/src/features/index.ts';
import { handleProcessEvents } from '../../apps/server/src/process.ts';
import { startServer, type RunningServer } from '../../apps/server/src/startServer.ts';
import { systemClock } from '../../apps/server/src/systemClock.ts';
import { seedFeature } from '../seed/seedFeature.ts';
import { createDevAnswerEngine } from './answers/createDevAnswerEngine.ts';
import { corsFeature } from './corsFeature.ts';
import { createDevStoreVerifiers } from './createDevStoreVerifiers.ts';
import { devMailer } from './devMailer.ts';
import { createDevDocumentAnalyzer } from './documents/createDevDocumentAnalyzer.ts';
import { DEV_ENVIRONMENT } from './environment.ts';
import { FakeTranscriber } from './FakeTranscriber.ts';
import { importInBackground } from './importInBackground.ts';
import { prepareDatabase } from './prepareDatabase.ts';

export async function startDevServer(): Promise<RunningServer> {
  const server = await startServer({
    environment: { ...DEV_ENVIRONMENT, ...readEnvironment(), HOST: DEV_ENVIRONMENT.HOST },
    clock: systemClock,
    features: [corsFeature, ...FEATURES, seedFeature],
    prepareDatabase,
    async createAdapters(context) {
      const legislation = await openLegislation(context);
      return {
        legislation,
        mailer: devMailer,
        textRecognizer: await createTesseractRecognizer(context),
        documentAnalyzer: createDevDocumentAnalyzer(legislation, context),
        transcriber: context.environment.SPEECH_MODEL_URL
          ? createModelTranscriber(context.environment)
          : new FakeTranscriber(),
        storeVerifiers: createDevStoreVerifiers(context.clock),
        answerEngine: createDevAnswerEngine(legislation, context),
      };
    },
  });
  handleProcessEvents(server);
  console.log(`API: http://localhost:${server.port} (sign-in codes are printed here)`);
  void importInBackground(server.context);
  return server;
}
