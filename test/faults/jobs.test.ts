import { expect, it, onTestFinished, vi } from 'vitest';
import { migrateDatabase } from '../../apps/server/src/database/migrateDatabase.ts';
import { analysisJob } from '../../apps/server/src/features/documents/analysisJob.ts';
import { enqueueJob } from '../../apps/server/src/jobs/job.ts';
import {
  connectMaintenanceClient,
  createDatabaseIfMissing,
  getDatabaseName,
} from '../../dev/server/databases.ts';
import { runQueuedAnalyses } from '../support/documentFixtures.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { createTestDatabaseUrl, dropTestDatabase } from '../support/testDatabases.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { QUESTION_REQUEST, setUpCluster } from './setUpCluster.ts';

const EMPTY_ANALYSIS = { summary: '', obligations: [], deadlines: [], riskyClauses: [], missingDetails: [] };

const { server, chatModel, startReplica, uploadDocument } = await setUpCluster();
const {
  configuration: { DATABASE_URL },
  jobQueue,
  pool,
} = server.context;

async function getAnalysisState(user, documentId) {
  return [
    (await user.request('GET', `/documents/${documentId}`)).body.analysisStatus,
    (await server.context.db.orm.public.QuotaPeriod.where({ userId: user.userId }).first())?.questionsUsed ??
      0,
    (await user.request('GET', '/me')).body.quota.remaining,
  ];
}

it('finishes an analysis in another process and charges once after SIGKILL', async () => {
  chatModel.scriptResponses({ isHanging: true });
  const replica = await startReplica({ RUN_JOBS: 'true' });
  const user = await server.signIn({ plan: 'pro' });
  const { documentId } = (await uploadDocument(replica.createClient(user))).body;
  await waitUntil(() => chatModel.requests.length === 1);
  replica.child.kill('SIGKILL');
  await replica.exit;
  expect(await runQueuedAnalyses(server)).toBe(0);
  expect(await getAnalysisState(user, documentId)).toEqual(['analysing', 0, 299]);

  // The queue reads the database's clock, so the last heartbeat is moved back instead.
  await pool.query(`UPDATE pgboss.job SET heartbeat_on = heartbeat_on - interval '1 minute'`);
  await pool.query('UPDATE pgboss.queue SET monitor_on = NULL');
  await jobQueue.supervise(analysisJob.name);
  expect(await runQueuedAnalyses(server)).toBe(1);
  expect(await getAnalysisState(user, documentId)).toEqual(['done', 1, 299]);
});

it('applies an analysis once when two processes run its job at the same time', async () => {
  const { promise: release, resolve: releaseAnalysis } = Promise.withResolvers();
  chatModel.scriptResponses({ content: EMPTY_ANALYSIS, release });
  await startReplica({ RUN_JOBS: 'true' });
  const user = await server.signIn({ plan: 'pro' });
  const { documentId } = (await uploadDocument(user.request)).body;
  await waitUntil(() => chatModel.requests.length === 1);

  const findJob = async () => (await jobQueue.findJobs(analysisJob.name, { data: { documentId } }))[0];
  await server.runJob(analysisJob.name, (await findJob()).data);
  const expectedDocument = (await user.request('GET', `/documents/${documentId}`)).body;
  releaseAnalysis();
  await waitUntil(async () => (await findJob()).state === 'completed');

  expect((await user.request('GET', `/documents/${documentId}`)).body).toEqual(expectedDocument);
  expect(await getAnalysisState(user, documentId)).toEqual(['done', 1, 299]);
  expect((await user.request('GET', `/documents/${documentId}/page?pageNumber=1`)).status).toBe(200);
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
