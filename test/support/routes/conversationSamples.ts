import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { runUserTransaction } from '../../../apps/server/src/database/runUserTransaction.ts';
import { createConversation } from '../../../apps/server/src/features/conversations/createConversation.ts';
import { createUploadForm } from '../documentFixtures.ts';
import { SAMPLE_QUESTION, signInCitizen, type RouteFixture } from './routeFixture.ts';
import type { RouteSamples } from './sampleRequest.ts';

const RECORDING = readFileSync(new URL('../../fixtures/audio/mono.m4a', import.meta.url));

async function addConversation({ context }: RouteFixture, userId: string): Promise<string> {
  const { id } = await runUserTransaction(context, userId, (scope) =>
    createConversation(scope, { title: SAMPLE_QUESTION, category: null, kind: 'chat' }),
  );
  return id;
}

export const CONVERSATION_SAMPLES: RouteSamples = {
  'GET /conversations': () => ({}),
  'DELETE /conversations': async (fixture) => {
    const { userId, headers } = await signInCitizen(fixture.context);
    await addConversation(fixture, userId);
    return { credentials: headers };
  },
  'GET /conversations/:id': ({ conversationId }) => ({ parameter: conversationId }),
  'PATCH /conversations/:id': ({ conversationId }) => ({
    parameter: conversationId,
    body: { title: 'Повістка' },
  }),
  'DELETE /conversations/:id': async (fixture) => ({
    parameter: await addConversation(fixture, fixture.citizen.userId),
  }),
  'GET /conversations/:id/messages': ({ conversationId }) => ({ parameter: conversationId }),
  'POST /questions': () => ({
    body: { text: SAMPLE_QUESTION },
    headers: { 'Idempotency-Key': randomUUID() },
  }),
  'POST /messages/:id/retry': ({ messageId }) => ({ parameter: messageId }),
  'PUT /messages/:id/rating': ({ messageId }) => ({ parameter: messageId, body: { rating: 'up' } }),
  'POST /messages/:id/report': ({ messageId }) => ({ parameter: messageId, body: { reason: 'other' } }),
  'POST /documents': async ({ context, pageImage }) => ({
    body: createUploadForm([pageImage], SAMPLE_QUESTION),
    credentials: (await signInCitizen(context)).headers,
  }),
  'GET /documents/:id': ({ documentId }) => ({ parameter: documentId }),
  'GET /documents/:id/page': ({ documentId }) => ({ parameter: documentId, query: { pageNumber: '1' } }),
  'POST /transcribe': () => {
    const body = new FormData();
    body.append('audio', new Blob([RECORDING]));
    return { body };
  },
};
