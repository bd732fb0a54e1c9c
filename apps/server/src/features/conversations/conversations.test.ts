import { messagePageSchema } from '@legal-rights/contracts/messages';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { createTitle } from './createConversation.ts';

const DAY_MS = 86_400_000;
const server = await setUpTestServer();
const { Conversation, DocumentUpload, Message, Report, StoredFile } = server.context.db.orm.public;

const askQuestion = async (user, body = {}) =>
  (await user.request('POST', '/questions', { text: 'Запитання', ...body })).body;

async function readAllPages(user, path, key) {
  const items = [];
  let cursor = '';
  do {
    const { body } = await user.request('GET', `${path}&cursor=${cursor}`);
    items.push(...body[key]);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

it('creates well-formed single-line titles of at most 80 characters', async () => {
  expect(createTitle('слово '.repeat(30))).toMatch(/ слово…$/);
  await fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 30, maxLength: 200, size: 'max' }), (text) => {
      const title = createTitle(text);
      return title.length <= 80 && title.isWellFormed() && !title.includes('\n');
    }),
    { seed: 1 },
  );
});

it('paginates and filters conversations that have equal updatedAt', async () => {
  const user = await server.signIn({ plan: 'pro' });
  for (const text of '12345') await askQuestion(user, { text, category: text % 2 ? 'traffic' : 'general' });
  await Conversation.where({ userId: user.userId }).updateAndCount({ updatedAt: server.clock.now() });
  const listTitles = async (query) =>
    (await readAllPages(user, `/conversations?${query}`, 'conversations')).map(({ title }) => title).join('');
  expect(await listTitles('limit=2')).toBe('54321');
  expect(await listTitles('limit=2&category=traffic')).toBe('531');
  expect(await listTitles('limit=2&category=general')).toBe('42');
});

it('paginates messages, newest first', async () => {
  const user = await server.signIn();
  const { conversationId } = await askQuestion(user, { text: '1' });
  await askQuestion(user, { conversationId, text: '2' });
  const messages = await readAllPages(user, `/conversations/${conversationId}/messages?limit=3`, 'messages');
  messagePageSchema.validateSync({ messages, nextCursor: null }, { strict: true });
  expect(messages).toMatchObject([
    { role: 'assistant' },
    { text: '2' },
    { role: 'assistant' },
    { text: '1' },
  ]);
});

it('renames a conversation without reordering it', async () => {
  const user = await server.signIn();
  const path = `/conversations/${(await askQuestion(user)).conversationId}`;
  const { body } = await user.request('GET', path);
  expect((await user.request('PATCH', path, { title: ' Нова назва ' })).body).toEqual({
    ...body,
    title: 'Нова назва',
  });
  expect((await user.request('PATCH', path, { title: 'я'.repeat(81) })).body.error.code).toBe(
    'text_too_long',
  );
});

it('rates and reports an answer, and returns the correction', async () => {
  const user = await server.signIn();
  const { messageId, conversationId } = await askQuestion(user);
  await user.request('PUT', `/messages/${messageId}/rating`, { rating: 'down' });
  for (const reason of ['outdated', 'other'])
    await user.request('POST', `/messages/${messageId}/report`, { reason });
  const reports = await Report.where({ messageId }).updateAll({
    correction: 'Уточнення',
    reviewedAt: server.clock.now(),
  });
  expect(reports).toMatchObject([{ reason: 'outdated' }]);
  const { body } = await user.request('GET', `/conversations/${conversationId}/messages`);
  expect(body.messages[0]).toMatchObject({
    rating: 'down',
    reported: true,
    correction: { text: 'Уточнення' },
  });
});

it('returns 404 on every route of a deleted or another user’s conversation', async () => {
  const [owner, otherUser] = await Promise.all([server.signIn(), server.signIn()]);
  const { messageId, conversationId } = await askQuestion(owner);
  const path = `/conversations/${conversationId}`;
  const requests = [
    ['GET', path],
    ['PATCH', path, { title: 'Назва' }],
    ['DELETE', path],
    ['GET', `${path}/messages`],
    ['POST', '/questions', { conversationId, text: 'Запитання' }],
    ['POST', `/messages/${messageId}/retry`],
    ['PUT', `/messages/${messageId}/rating`, { rating: 'up' }],
    ['POST', `/messages/${messageId}/report`, { reason: 'other' }],
  ];
  for (const request of requests) expect((await otherUser.request(...request)).status).toBe(404);
  await otherUser.request('DELETE', '/conversations');
  expect((await owner.request('DELETE', path)).status).toBe(204);
  for (const request of requests) expect((await owner.request(...request)).status).toBe(404);
});

it('sends the document with follow-ups and deletes it only with its own conversation', async () => {
  const user = await server.signIn();
  const { conversationId } = await askQuestion(user);
  const now = server.clock.now();
  await Conversation.where({ id: conversationId }).updateAndCount({ kind: 'document' });
  const document = await DocumentUpload.create({
    conversationId,
    pageKeys: [],
    pageCount: 1,
    analysisStatus: 'done',
    ocrText: 'Договір',
    createdAt: now,
  });
  const { key } = await StoredFile.create({
    documentId: document.id,
    ciphertext: new Uint8Array(1),
    expiresAt: now,
  });

  await (await server.signIn()).request('DELETE', '/conversations');
  await user.request('DELETE', `/conversations/${(await askQuestion(user)).conversationId}`);
  await askQuestion(user, { conversationId });
  expect(server.answerEngine.requests.at(-1).documentText).toBe('Договір');
  await user.request('DELETE', `/conversations/${conversationId}`);
  expect(await StoredFile.first({ key })).toBeNull();
});

it('purges deleted history after 7 days', async () => {
  const user = await server.signIn();
  await askQuestion(user);
  await user.request('DELETE', '/conversations');
  await askQuestion(user);
  for (const [dayCount, expectedMessageCount] of [
    [6, 4],
    [1, 2],
  ]) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runJob('purge-deleted-conversations');
    expect(await Message.where({ userId: user.userId }).all()).toHaveLength(expectedMessageCount);
  }
});
