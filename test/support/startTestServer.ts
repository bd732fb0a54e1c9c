import type { TokenResponse } from '@legal-rights/contracts/auth';
import type { Plan } from '@legal-rights/contracts/quota';
import { addYears } from 'date-fns/addYears';
import { createTesseractRecognizer } from '../../apps/server/src/adapters/ocr/tesseractRecognizer.ts';
import type { Environment } from '../../apps/server/src/configuration/parseConfiguration.ts';
import type { Adapters, BaseContext } from '../../apps/server/src/context.ts';
import type { Feature } from '../../apps/server/src/feature.ts';
import { createSession } from '../../apps/server/src/features/auth/sessions.ts';
import { FEATURES } from '../../apps/server/src/features/index.ts';
import { startServer, type RunningServer } from '../../apps/server/src/startServer.ts';
import { corsFeature } from '../../dev/server/corsFeature.ts';
import { createDevStoreVerifiers } from '../../dev/server/createDevStoreVerifiers.ts';
import { extractiveDocumentAnalyzer } from '../../dev/server/documents/extractiveDocumentAnalyzer.ts';
import { DEV_ENVIRONMENT } from '../../dev/server/environment.ts';
import { FakeAnswerEngine } from '../../dev/server/FakeAnswerEngine.ts';
import { FakeTranscriber } from '../../dev/server/FakeTranscriber.ts';
import { createApiClient, type ApiClient } from './createApiClient.ts';
import { createTestLegislation } from './createTestLegislation.ts';
import { FakeClock } from './FakeClock.ts';
import { FakeMailer } from './FakeMailer.ts';
import { createTestDatabase, createTestDatabaseUrl, dropTestDatabase } from './testDatabases.ts';

export interface TestServerOptions {
  /** `RUN_JOBS: 'true'` starts the workers. `DATABASE_URL` shares a database, which is then not dropped. */
  environment?: Environment;
  /** Added to the production features. */
  features?: Feature[];
  /** Replaces or adds to the default fakes. */
  createAdapters?: (context: BaseContext) => Partial<Adapters> | Promise<Partial<Adapters>>;
}

export interface TestUser extends TokenResponse {
  userId: string;
  phone: string;
  request: ApiClient;
}

export interface TestServer extends RunningServer {
  url: string;
  clock: FakeClock;
  mailer: FakeMailer;
  transcriber: FakeTranscriber;
  answerEngine: FakeAnswerEngine;
  logLines: string[];
  /** Sends a request without a token. */
  request: ApiClient;
  /** Starts a session, by default of a new free user. Its access token expires after 15 minutes of `clock`. */
  signIn: (options?: { phone?: string; plan?: Plan }) => Promise<TestUser>;
  /** Runs a job at once, without the queue. */
  runJob: (name: string, payload?: object) => Promise<void>;
  resetFakes: () => void;
}

let userCount = 0;

/** Starts the real server in this process, on a free port and a database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = createTestDatabaseUrl();
  const clock = new FakeClock();
  const fakes = {
    mailer: new FakeMailer(),
    transcriber: new FakeTranscriber(),
    answerEngine: new FakeAnswerEngine(),
  };
  const features = [...new Set([corsFeature, ...FEATURES, ...(options.features ?? [])])];
  const logLines: string[] = [];
  const server = await startServer({
    environment: {
      ...DEV_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      PORT: '0',
      RUN_JOBS: 'false',
      ...options.environment,
    },
    clock,
    features,
    logDestination: { write: (line) => logLines.push(line) },
    prepareDatabase: createTestDatabase,
    createAdapters: async (context) => ({
      ...fakes,
      legislation: await createTestLegislation(context),
      storeVerifiers: createDevStoreVerifiers(clock),
      textRecognizer: await createTesseractRecognizer(context),
      documentAnalyzer: extractiveDocumentAnalyzer,
      ...(await options.createAdapters?.(context)),
    }),
  });
  const { context } = server;
  const url = `http://127.0.0.1:${server.port}`;

  return {
    ...server,
    ...fakes,
    url,
    clock,
    logLines,
    request: createApiClient(url),
    async signIn({ phone = `+38099${String(++userCount).padStart(7, '0')}`, plan } = {}) {
      const tokens = await createSession(context, phone);
      const changes = plan && { plan, proExpiresAt: plan === 'pro' ? addYears(clock.now(), 1) : null };
      const user = await context.db.orm.public.User.where({ phone }).updateFirst({ phone, ...changes });
      return { ...tokens, userId: user!.id, phone, request: createApiClient(url, tokens.token) };
    },
    async runJob(name, payload = {}) {
      const job = features
        .flatMap((feature) => feature.jobs ?? [])
        .find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No feature has the job ${name}`);
      await job.runJob(context, payload, new AbortController().signal);
    },
    resetFakes() {
      for (const fake of [clock, ...Object.values(fakes)]) fake.reset();
      logLines.length = 0;
    },
    async close() {
      await server.close();
      await dropTestDatabase(databaseUrl);
    },
  };
}
