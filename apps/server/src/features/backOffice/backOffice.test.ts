import { beforeEach, expect, it } from 'vitest';
import { FIXED_ANSWER } from '../../../../../dev/server/FakeAnswerEngine.ts';
import { signInOperator } from '../../../../../test/support/operators.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { getStatistics } from './getStatistics.ts';

const server = await setUpTestServer();
const { request, fullName } = await signInOperator(server);
const { Message } = server.context.db.orm.public;

beforeEach(() => server.context.pool.query('DELETE FROM "User"'));

async function createReport() {
  const user = await server.signIn();
  const { conversationId } = (await user.request('POST', '/questions', { text: 'Приватне запитання' })).body;
  const { messageId } = (await user.request('POST', '/questions', { conversationId, text: 'Який штраф?' }))
    .body;
  await user.request('POST', `/messages/${messageId}/report`, { reason: 'outdated', comment: 'Сума інша' });
  const path = `/reports/${(await request('GET', '/reports')).body.data[0].id}`;
  const getCorrection = async () =>
    (await user.request('GET', `/conversations/${conversationId}/messages`)).body.messages[0].correction;
  return { user, conversationId, messageId, path, getCorrection };
}

it('shows the question, the reason and the cited text, and nothing else about the user', async () => {
  const { hash, paragraphs } = server.context.legislation.index.getProvision('8073-10:210-1');
  server.answerEngine.answer = { ...FIXED_ANSWER, citations: [{ ...FIXED_ANSWER.citations[0], hash }] };
  const { user, conversationId, path } = await createReport();
  const { body } = await request('GET', path);

  expect(body).toMatchObject({
    question: 'Який штраф?',
    answer: FIXED_ANSWER.text,
    reason: 'outdated',
    comment: 'Сума інша',
    isDocumentAnalysis: false,
    citations: [{ paragraphs: paragraphs.map(({ text }) => text), isSuperseded: false }],
  });
  const responses = JSON.stringify([body, (await request('GET', '/reports')).body]);
  for (const privateValue of [user.phone, user.userId, conversationId, 'Приватне'])
    expect(responses).not.toContain(privateValue);
});

it('marks a reported document analysis', async () => {
  const { messageId, path } = await createReport();
  await Message.where({ id: messageId }).updateAndCount({ inputMode: 'document' });
  expect((await request('GET', path)).body.isDocumentAnalysis).toBe(true);
});

it("shows a correction in the user's chat until the report is dismissed, and keeps its text out of the audit log", async () => {
  const { path, getCorrection } = await createReport();
  const correction = 'Штраф більший.';
  const { body } = await request('PUT', path, { status: 'resolved', correction });
  expect(body).toMatchObject({ status: 'resolved', reviewerName: fullName });
  expect(await getCorrection()).toEqual({ text: correction, createdAt: body.reviewedAt });
  expect((await request('GET', '/reports?status=open')).body.total).toBe(0);

  expect((await request('PUT', path, { status: 'dismissed', reviewedAt: null })).status).toBe(409);
  await request('PUT', path, { status: 'dismissed', correction, reviewedAt: body.reviewedAt });
  expect(await getCorrection()).toBeNull();

  const { data } = (await request('GET', `/audit?resourceId=${body.id}`)).body;
  expect(data.map(({ action }) => action)).toEqual(['report_dismissed', 'report_resolved']);
  expect(JSON.stringify(data)).not.toContain(correction);
});

it('withdraws a report when the user deletes the conversation', async () => {
  const { user, conversationId, path } = await createReport();
  await user.request('DELETE', `/conversations/${conversationId}`);
  expect((await request('GET', '/reports')).body).toEqual({ data: [], total: 0 });
  expect((await request('GET', path)).status).toBe(404);
  expect((await request('PUT', path, { status: 'resolved' })).status).toBe(404);
});

it('counts answers by Kyiv day, includes empty days, and excludes documents from latency', async () => {
  const user = await server.signIn({ plan: 'pro' });
  for (const [time, columns] of [
    ['2026-06-30T20:59:00Z', { latencyMs: 1 }],
    ['2026-06-30T21:01:00Z', { latencyMs: 1000, rating: 'up' }],
    ['2026-07-01T10:00:00Z', { latencyMs: 3000, rating: 'down', outcome: 'not_covered', inputMode: 'voice' }],
    ['2026-07-03T08:00:00Z', { latencyMs: 60_000, inputMode: 'document' }],
    ['2026-07-03T09:00:00Z', { latencyMs: null, status: 'failed', outcome: null }],
  ]) {
    const { messageId } = (await user.request('POST', '/questions', { text: 'Запитання' })).body;
    await Message.where({ id: messageId }).updateAndCount({ ...columns, createdAt: new Date(time) });
  }
  server.clock.setTime('2026-07-03T12:00:00Z');

  expect(await getStatistics(server.context, 3)).toMatchObject({
    totals: { questionCount: 4, answeredCount: 2, medianLatencyMs: 1000, p95LatencyMs: 3000 },
    days: [
      {
        date: '2026-07-01',
        textCount: 1,
        voiceCount: 1,
        notCoveredCount: 1,
        ratedUpCount: 1,
        ratedDownCount: 1,
      },
      { date: '2026-07-02', questionCount: 0 },
      { date: '2026-07-03', documentCount: 1, failedCount: 1, medianLatencyMs: null },
    ],
  });
});

it.each(['/admin/package.json', '/admin/assets/..%2f..%2fpackage.json', '/assets/files/..%2fpackage.json'])(
  'serves no file at %s',
  async (path) => {
    expect((await server.request('GET', path)).status).toBe(404);
  },
);

it.each(['/audit', '/lawyers', '/reports'])('returns an empty page past the end of %s', async (path) => {
  expect(await request('GET', `${path}?page=1000000&perPage=100`)).toMatchObject({
    status: 200,
    body: { data: [] },
  });
});
