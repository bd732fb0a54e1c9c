import { questionResponseSchema } from '@legal-rights/contracts/questions';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { FIXED_ANSWER } from '../../../../../dev/server/FakeAnswerEngine.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { startTestServer } from '../../../../../test/support/startTestServer.ts';
import { waitUntil } from '../../../../../test/support/waitUntil.ts';

const server = await setUpTestServer({
  environment: { RATE_LIMIT_MULTIPLIER: '1', ANSWER_CONCURRENCY: '4' },
});
const { answerEngine } = server;
const KEY_HEADERS = { 'Idempotency-Key': 'key-1' };

const askQuestion = (user, body = {}, headers = {}) =>
  user.request('POST', '/questions', { text: 'Запитання', ...body }, headers);
const getRemainingCount = async (user) => (await user.request('GET', '/me')).body.quota.remaining;
const listConversations = async (user) => (await user.request('GET', '/conversations')).body.conversations;
const listMessages = async (user, id) =>
  (await user.request('GET', `/conversations/${id}/messages`)).body.messages;

describe('answers', () => {
  it('returns and stores the answer with the category from the engine', async () => {
    const user = await server.signIn();
    const { body } = await askQuestion(user, { text: '  Що робити?\n' });
    expect(questionResponseSchema.validateSync(body, { strict: true })).toMatchObject({
      ...FIXED_ANSWER,
      quota: { remaining: 2 },
    });
    expect(await listConversations(user)).toMatchObject([{ title: 'Що робити?', category: 'tcc' }]);
    expect(await listMessages(user, body.conversationId)).toMatchObject([
      { id: body.messageId, status: 'done', citations: FIXED_ANSWER.citations },
      { role: 'user', text: 'Що робити?' },
    ]);
  });

  it('keeps the category of the request', async () => {
    const { body } = await askQuestion(await server.signIn(), { category: 'traffic' });
    expect([body.category, answerEngine.requests[0].category]).toEqual(['traffic', 'traffic']);
  });

  it.each([
    [{ text: '' }, 'text_empty'],
    [{ text: ' \n\t\u200b\0' }, 'text_empty'],
    [{ text: 'я'.repeat(2001) }, 'text_too_long'],
    [{ text: { value: 1 } }, 'invalid_request'],
    [{ inputMode: 'voice' }, 'voice_locked'],
  ])('rejects invalid input %#', async (body, code) => {
    expect((await askQuestion(await server.signIn(), body)).body.error.code).toBe(code);
    expect(answerEngine.requests).toEqual([]);
  });

  it('sends the last 10 messages, ending with the question', async () => {
    const user = await server.signIn({ plan: 'pro' });
    const { conversationId } = (await askQuestion(user, { text: '1' })).body;
    for (const text of '234567') await askQuestion(user, { conversationId, text });
    const { messages } = answerEngine.requests.at(-1);
    expect(messages.map(({ role, text }) => (role === 'user' ? text : '-')).join('')).toBe('-3-4-5-6-7');
  });

  it('stores the answer after the client disconnects', async () => {
    const user = await server.signIn();
    const controller = new AbortController();
    answerEngine.suspendAnswers();
    const response = fetch(`${server.url}/questions`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json', ...KEY_HEADERS },
      body: JSON.stringify({ text: 'Запитання' }),
      signal: controller.signal,
    });
    await waitUntil(() => answerEngine.requests.length === 1);
    controller.abort();
    await expect(response).rejects.toThrow();
    expect(await getRemainingCount(user)).toBe(2);
    answerEngine.resumeAnswers();
    expect((await askQuestion(user, {}, KEY_HEADERS)).body.text).toBe(FIXED_ANSWER.text);
    expect(answerEngine.requests).toHaveLength(1);
  });

  it('aborts the signal and releases quota when the engine hangs', async () => {
    const timeoutServer = await startTestServer({ environment: { ANSWER_TIMEOUT_MS: '50' } });
    onTestFinished(timeoutServer.close);
    const user = await timeoutServer.signIn();
    timeoutServer.answerEngine.suspendAnswers();
    expect(await askQuestion(user)).toMatchObject({
      status: 504,
      body: { error: { code: 'answer_timeout' } },
    });
    expect(timeoutServer.answerEngine.requests[0].signal.aborted).toBe(true);
    expect(await getRemainingCount(user)).toBe(3);
  });

  it('returns 503 with Retry-After and stores nothing at the user and process concurrency limits', async () => {
    const [proUser, secondUser, thirdUser] = await Promise.all([
      server.signIn({ plan: 'pro' }),
      server.signIn(),
      server.signIn(),
    ]);
    answerEngine.suspendAnswers();
    const responses = [askQuestion(proUser), askQuestion(proUser), askQuestion(proUser)];
    await waitUntil(() => answerEngine.requests.length === 3);
    expect((await askQuestion(proUser)).status).toBe(503);
    responses.push(askQuestion(secondUser));
    await waitUntil(() => answerEngine.requests.length === 4);

    const refusal = await askQuestion(thirdUser);
    expect([refusal.status, refusal.headers.get('Retry-After')]).toEqual([503, '5']);
    expect([await listConversations(thirdUser), await getRemainingCount(thirdUser)]).toEqual([[], 3]);
    answerEngine.resumeAnswers();
    await Promise.all(responses);
    expect((await askQuestion(thirdUser)).status).toBe(200);
  });
});

describe('quota', () => {
  it('lets exactly 3 of 20 concurrent questions reach the engine', async () => {
    const user = await server.signIn();
    const responses = await Promise.all(Array.from({ length: 20 }, () => askQuestion(user)));
    expect(answerEngine.requests).toHaveLength(3);
    expect(
      responses.filter(({ status, body }) => status === 402 && body.error.code === 'quota_exhausted'),
    ).toHaveLength(17);
    expect(await listConversations(user)).toHaveLength(3);
  });

  it('resets at midnight in Kyiv, and not when history is deleted', async () => {
    server.clock.setTime('2027-05-31T23:59:00+03:00');
    const user = await server.signIn();
    for (let index = 0; index < 3; index++) await askQuestion(user);
    await user.request('DELETE', '/conversations');
    expect((await askQuestion(user)).status).toBe(402);
    server.clock.setTime('2027-06-01T00:01:00+03:00');
    expect((await askQuestion(user)).body.quota.remaining).toBe(2);
  });

  it('refuses question 301 of a PRO user without the paywall, until the plan expires', async () => {
    const user = await server.signIn({ plan: 'pro' });
    const { QuotaPeriod, User } = server.context.db.orm.public;
    await askQuestion(user);
    await QuotaPeriod.where({ userId: user.userId }).updateAndCount({ questionsUsed: 299 });
    expect((await askQuestion(user)).status).toBe(200);
    expect(await askQuestion(user)).toMatchObject({
      status: 429,
      body: { error: { code: 'soft_cap_reached' } },
    });
    await User.where({ id: user.userId }).updateAndCount({ proExpiresAt: server.clock.now() });
    expect((await askQuestion(user)).status).toBe(402);
  });

  it('rate-limits off_topic and not_covered outcomes instead of charging them', async () => {
    const user = await server.signIn();
    for (let index = 0; index < 20; index++) {
      answerEngine.answer = { ...FIXED_ANSWER, outcome: index % 2 ? 'off_topic' : 'not_covered' };
      expect((await askQuestion(user)).body).toMatchObject({ category: 'general', quota: { remaining: 3 } });
    }
    expect((await askQuestion(user)).body.error.code).toBe('rate_limited');
  });
});

describe('retry', () => {
  it('generates and charges once for concurrent requests with one Idempotency-Key', async () => {
    const user = await server.signIn();
    const responses = await Promise.all(Array.from({ length: 5 }, () => askQuestion(user, {}, KEY_HEADERS)));
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(new Set(responses.map(({ body }) => body.messageId)).size).toBe(1);
    expect([answerEngine.requests.length, await getRemainingCount(user)]).toEqual([1, 2]);
  });

  it('replays a stored answer when the quota is exhausted, but not for another text', async () => {
    const user = await server.signIn();
    const { body } = await askQuestion(user, {}, KEY_HEADERS);
    await Promise.all([askQuestion(user), askQuestion(user)]);
    expect((await askQuestion(user, {}, KEY_HEADERS)).body.messageId).toBe(body.messageId);
    expect((await askQuestion(user, { text: 'Інше' }, KEY_HEADERS)).body.error.code).toBe(
      'idempotency_key_reused',
    );
  });

  it.each([
    ['Idempotency-Key', (user) => askQuestion(user, {}, KEY_HEADERS)],
    ['message id', (user, messageId) => user.request('POST', `/messages/${messageId}/retry`)],
  ])('keeps quota on failure and retries the same message by %s', async (_name, retryAnswer) => {
    const user = await server.signIn();
    answerEngine.implementation = vi
      .fn()
      .mockRejectedValueOnce(new Error('Model error'))
      .mockResolvedValue(FIXED_ANSWER);
    const { code, messageId, conversationId } = (await askQuestion(user, {}, KEY_HEADERS)).body.error;
    expect([code, await getRemainingCount(user)]).toEqual(['answer_failed', 3]);
    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'failed', errorCode: code },
      { role: 'user' },
    ]);

    expect((await retryAnswer(user, messageId)).body).toMatchObject({ messageId, quota: { remaining: 2 } });
    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'done', errorCode: null },
      { role: 'user' },
    ]);
  });

  it('discards the late result of an expired attempt that was retried', async () => {
    const user = await server.signIn();
    const lateAnswer = Promise.withResolvers();
    answerEngine.implementation = vi
      .fn()
      .mockReturnValueOnce(lateAnswer.promise)
      .mockResolvedValue(FIXED_ANSWER);
    const firstResponse = askQuestion(user, {}, KEY_HEADERS);
    await waitUntil(() => answerEngine.requests.length === 1);
    server.clock.advanceTime(41_000);
    expect((await askQuestion(user, {}, KEY_HEADERS)).status).toBe(200);
    lateAnswer.resolve({ ...FIXED_ANSWER, text: 'Запізніла відповідь' });
    expect((await firstResponse).body).toMatchObject({ text: FIXED_ANSWER.text, quota: { remaining: 2 } });
  });
});
