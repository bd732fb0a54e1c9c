import { once } from 'node:events';
import { expect, it } from 'vitest';
import { connectMaintenanceClient, getDatabaseName } from '../../dev/server/databases.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { MODEL_ANSWER, QUESTION, QUESTION_REQUEST, setUpCluster } from './setUpCluster.ts';

const { server, chatModel, smtp, startReplica } = await setUpCluster();
const { DATABASE_URL } = server.context.configuration;

/** The status of the user's only answer and the remaining quota, as the surviving server reports them. */
async function getAnswerState(user) {
  const { conversations } = (await user.request('GET', '/conversations')).body;
  expect(conversations).toHaveLength(1);
  const { messages } = (await user.request('GET', `/conversations/${conversations[0].id}/messages`)).body;
  expect(messages).toMatchObject([{ role: 'assistant' }, QUESTION]);
  return [messages[0].status, (await user.request('GET', '/me')).body.quota.remaining];
}

/** Asks on a new replica, and resolves once the model has the question. It answers on `releaseAnswer`. */
async function startAnswer(environment) {
  const { promise, resolve } = Promise.withResolvers();
  chatModel.scriptResponses({ ...MODEL_ANSWER, release: promise }, MODEL_ANSWER);
  const replica = await startReplica(environment);
  const user = await server.signIn();
  const response = replica.createClient(user)(...QUESTION_REQUEST);
  await waitUntil(() => chatModel.requests.length === 1);
  return { replica, user, response, releaseAnswer: resolve };
}

it('fails the message, releases quota and allows a retry after SIGKILL during an answer', async () => {
  const { replica, user, response } = await startAnswer();
  replica.child.kill('SIGKILL');
  await expect(response).rejects.toThrow();

  expect(await getAnswerState(user)).toEqual(['pending', 2]);
  server.clock.advanceTime(41_000);
  expect(await getAnswerState(user)).toEqual(['failed', 3]);
  await server.runJob('fail-expired-answers');
  server.clock.reset();
  expect(await getAnswerState(user)).toEqual(['failed', 3]);
  await user.request(...QUESTION_REQUEST);
  expect(await getAnswerState(user)).toEqual(['done', 2]);
});

it('finishes an active answer and exits with code 0 after SIGTERM', async () => {
  const { replica, user, response, releaseAnswer } = await startAnswer();
  replica.child.kill('SIGTERM');
  await waitUntil(() => replica.getOutput().includes('Shutting down'));
  await expect(replica.createClient()('GET', '/health/live')).rejects.toThrow();
  releaseAnswer();

  expect((await response).status).toBe(200);
  expect(await replica.exit).toEqual([0, null]);
  expect(await getAnswerState(user)).toEqual(['done', 2]);
});

it('stores and charges once when the database connections of both processes drop', async () => {
  const { replica, user, response, releaseAnswer } = await startAnswer();
  await using client = await connectMaintenanceClient(DATABASE_URL);
  const transaction = server.context.db.transaction(() =>
    client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [getDatabaseName(DATABASE_URL)],
    ),
  );
  await expect(transaction).rejects.toThrow();
  releaseAnswer();

  expect((await response).status).toBe(200);
  replica.child.kill('SIGKILL');
  expect(await getAnswerState(user)).toEqual(['done', 2]);
});

it('fails the message and releases quota when the connection drops while the answer is stored', async () => {
  const { replica, user, response, releaseAnswer } = await startAnswer();
  await server.context.db.transaction(async (transaction) => {
    await transaction.orm.public.User.where({ id: user.userId }).forNoKeyUpdate().first();
    releaseAnswer();
    await waitUntil(async () => {
      const { rowCount } = await server.context.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount > 0;
    });
  });

  expect((await response).body.error.code).toBe('answer_failed');
  expect(await getAnswerState(user)).toEqual(['failed', 3]);
  await replica.createClient(user)(...QUESTION_REQUEST);
  expect(await getAnswerState(user)).toEqual(['done', 2]);
});

it('aborts the request and releases quota when the model hangs', async () => {
  const { user, response } = await startAnswer({ ANSWER_TIMEOUT_MS: '2000' });

  expect(await response).toMatchObject({ status: 504, body: { error: { code: 'answer_timeout' } } });
  await waitUntil(() => chatModel.abortedRequestCount === 1);
  expect(await getAnswerState(user)).toEqual(['failed', 3]);
});

it('refuses excess questions and serves other routes while the model is saturated', async () => {
  // More active answers than pooled connections: an answer that held one would block the reads.
  const answerCount = 6;
  chatModel.scriptResponses({ isHanging: true });
  const replica = await startReplica({ ANSWER_CONCURRENCY: String(answerCount) });
  const users = await Promise.all(Array.from({ length: answerCount }, () => server.signIn()));
  void Promise.allSettled(users.map((user) => replica.createClient(user)(...QUESTION_REQUEST)));
  await waitUntil(() => chatModel.requests.length === answerCount);

  const request = replica.createClient(await server.signIn());
  const { status, headers } = await request(...QUESTION_REQUEST);
  expect([status, headers.get('Retry-After')]).toEqual([503, '5']);
  expect((await request('GET', '/me')).body.quota.remaining).toBe(3);
  expect((await request('GET', '/conversations')).body.conversations).toEqual([]);
  expect(chatModel.abortedRequestCount).toBe(0);
});

it('answers exactly 3 of 20 questions that a free user sends to both processes at once', async () => {
  chatModel.scriptResponses(MODEL_ANSWER);
  const user = await server.signIn();
  const clients = [(await startReplica()).createClient(user), user.request];
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_item, index) => clients[index % 2]('POST', '/questions', QUESTION)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(3).fill(200),
    ...Array(17).fill(402),
  ]);
  expect(chatModel.requests.length + server.answerEngine.requests.length).toBe(3);
});

it('keeps sessions, the earlier code and the rate limit while SMTP is down', async () => {
  const user = await server.signIn();
  const request = (await startReplica({ RATE_LIMIT_MULTIPLIER: '1' })).createClient(user);
  const requestCode = () => request('POST', '/auth/code', { phone: user.phone });
  await requestCode();
  const code = smtp.codes.at(-1);

  await once(smtp.listener.close(), 'close');
  for (let attempt = 0; attempt < 5; attempt++)
    expect(await requestCode()).toMatchObject({
      status: 503,
      body: { error: { code: 'code_delivery_failed' } },
    });
  expect((await request('GET', '/me')).status).toBe(200);
  expect((await server.request('POST', '/auth/verify', { phone: user.phone, code })).status).toBe(200);

  await once(smtp.listener.listen(smtp.port, '127.0.0.1'), 'listening');
  expect((await requestCode()).status).toBe(200);
});
