import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, onTestFinished } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/server/environment.ts';
import { createApiClient } from '../support/createApiClient.ts';
import { createUploadForm, readFixturePages } from '../support/documentFixtures.ts';
import { FakeTextRecognizer } from '../support/FakeTextRecognizer.ts';
import { renderPage } from '../support/renderPage.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { startChatModelServer } from '../support/startChatModelServer.ts';

const [PAGE_TEXT] = readFixturePages('tcc_summons');

export const QUESTION = { text: 'Який штраф за неявку за повісткою?' };
export const QUESTION_REQUEST = ['POST', '/questions', QUESTION, { 'Idempotency-Key': 'key-1' }];
export const MODEL_ANSWER = {
  content: { outcome: 'answered', citations: ['8073-10:210-1'], answer: 'За це загрожує штраф.', steps: [] },
};

/** While `isFailing`, it refuses each message and quotes its recipient and text, as real gateways do. */
async function setUpSmtpServer() {
  const smtp = { isFailing: false, codes: [] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const [code] = Buffer.from((await text(stream)).split('\r\n\r\n')[1], 'base64')
        .toString()
        .match(/\d{6}/);
      smtp.codes.push(code);
      callback(smtp.isFailing ? new Error(`Cannot deliver ${code} to ${envelope.rcptTo[0].address}`) : null);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return Object.assign(smtp, { listener, port: listener.address().port });
}

/** A server in this process, loopback mocks, and a function that starts another process on the same database. */
export async function setUpCluster() {
  const textRecognizer = new FakeTextRecognizer();
  textRecognizer.pageTexts = Array(100).fill(PAGE_TEXT);
  const server = await setUpTestServer({ createAdapters: () => ({ textRecognizer }) });
  const { DATABASE_URL } = server.context.configuration;
  const chatModel = await startChatModelServer();
  afterAll(() => chatModel[Symbol.asyncDispose]());
  const smtp = await setUpSmtpServer();
  const pageImage = await renderPage('Сторінка');

  async function startReplica(environment = {}) {
    const child = fork(`${import.meta.dirname}/replica.ts`, {
      env: {
        ...DEV_ENVIRONMENT,
        ...chatModel.environment,
        DATABASE_URL,
        DATABASE_POOL_SIZE: '4',
        PORT: '0',
        RUN_JOBS: 'false',
        PAGE_TEXT,
        SPEECH_MODEL_URL: chatModel.environment.CHAT_MODEL_URL,
        SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
        MAIL_FROM: 'no-reply@example.com',
        SMS_GATEWAY_ADDRESS: '{phone}@sms.example.com',
        ...environment,
      },
      execArgv: [],
      silent: true,
    });
    const exit = once(child, 'close');
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await exit;
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
    const [url] = await Promise.race([once(child, 'message'), exit]);
    if (typeof url !== 'string') throw new Error(`The replica exited with code ${url}: ${output}`);
    return {
      child,
      exit,
      getOutput: () => output,
      createClient: (user) => createApiClient(url, user?.token),
    };
  }

  const uploadDocument = (request, question) =>
    request('POST', '/documents', createUploadForm([pageImage], question));

  return { server, chatModel, smtp, startReplica, uploadDocument };
}
