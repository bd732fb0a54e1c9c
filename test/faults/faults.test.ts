import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { migrateDatabase } from '../../apps/server/src/database/migrateDatabase.ts';
import { enqueueJob } from '../../apps/server/src/jobs/job.ts';
import {
  connectMaintenanceClient,
  createDatabaseIfMissing,
  getDatabaseName,
} from '../../dev/server/databases.ts';
import { createApiClient } from '../support/createApiClient.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { createTestDatabaseUrl, dropTestDatabase } from '../support/testDatabases.ts';
import { waitUntil } from '../support/waitUntil.ts';

const server = await setUpTestServer();
const { DATABASE_URL } = server.context.configuration;
const QUESTION_REQUEST = ['POST', '/questions', { text: 'Запитання' }, { 'Idempotency-Key': 'key-1' }];

it('fails the message, releases quota and allows a retry after SIGKILL during an answer', async () => {
  const replica = fork(`${import.meta.dirname}/replica.ts`, {
    env: { ...process.env, DATABASE_URL },
    execArgv: [],
  });
  onTestFinished(() => void replica.kill('SIGKILL'));
  const [replicaUrl] = await once(replica, 'message');
  const user = await server.signIn();
  const response = createApiClient(replicaUrl, user.token)(...QUESTION_REQUEST);
  await once(replica, 'message');
  replica.kill('SIGKILL');
  await expect(response).rejects.toThrow();

  const [conversation] = (await user.request('GET', '/conversations')).body.conversations;
  const getState = async () => [
    (await user.request('GET', `/conversations/${conversation.id}/messages`)).body.messages[0].status,
    (await user.request('GET', '/me')).body.quota.remaining,
  ];
  expect(await getState()).toEqual(['pending', 2]);
  server.clock.advanceTime(41_000);
  expect(await getState()).toEqual(['failed', 3]);
  await server.runJob('fail-expired-answers');
  server.clock.reset();
  expect(await getState()).toEqual(['failed', 3]);
  await user.request(...QUESTION_REQUEST);
  expect(await getState()).toEqual(['done', 2]);
}, 60_000);

it('charges once when the database connections drop during an answer', async () => {
  const user = await server.signIn();
  server.answerEngine.suspendAnswers();
  const response = user.request(...QUESTION_REQUEST);
  await waitUntil(() => server.answerEngine.requests.length === 1);
  await using client = await connectMaintenanceClient(DATABASE_URL);
  const transaction = server.context.db.transaction(() =>
    client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [getDatabaseName(DATABASE_URL)],
    ),
  );
  await expect(transaction).rejects.toThrow();
  server.answerEngine.resumeAnswers();
  expect(await response).toMatchObject({ status: 200, body: { quota: { remaining: 2 } } });
});

it('finishes an active answer during graceful shutdown', async () => {
  const replica = await startTestServer({ environment: { DATABASE_URL } });
  replica.answerEngine.suspendAnswers();
  const response = (await replica.signIn()).request(...QUESTION_REQUEST);
  await waitUntil(() => replica.answerEngine.requests.length === 1);
  const shutdown = replica.close();
  await expect(replica.request('GET', '/health/live')).rejects.toThrow();
  replica.answerEngine.resumeAnswers();
  expect((await response).status).toBe(200);
  await shutdown;
});

it('retries a failed job without storing or logging its error message', async () => {
  const job = {
    name: 'test-job',
    queueOptions: { retryLimit: 1 },
    workOptions: { pollingIntervalSeconds: 0.5 },
    runJob: vi.fn().mockRejectedValue(new Error('private-marker')),
  };
  const replica = await startTestServer({
    environment: { DATABASE_URL, RUN_JOBS: 'true' },
    features: [{ name: 'Test', jobs: [job] }],
  });
  onTestFinished(replica.close);
  await enqueueJob(replica.context, job, { itemId: 1 });
  const findJobs = () => replica.context.jobQueue.findJobs(job.name);
  await waitUntil(async () => (await findJobs())[0].state === 'failed');
  expect(job.runJob.mock.calls.map(([, payload]) => payload)).toEqual([{ itemId: 1 }, { itemId: 1 }]);
  expect(JSON.stringify([await findJobs(), replica.logLines])).not.toContain('private-marker');
});

it('migrates an empty database from concurrent replicas', async () => {
  const databaseUrl = createTestDatabaseUrl();
  await using client = await connectMaintenanceClient(databaseUrl);
  await createDatabaseIfMissing(client, getDatabaseName(databaseUrl));
  onTestFinished(() => dropTestDatabase(databaseUrl));
  await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  const replica = await startTestServer({ environment: { DATABASE_URL: databaseUrl } });
  onTestFinished(replica.close);
  expect((await (await replica.signIn()).request(...QUESTION_REQUEST)).status).toBe(200);
});
