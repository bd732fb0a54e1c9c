import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { encodeWav } from '../../apps/server/src/adapters/speech/encodeWav.ts';
import { setUpLoopbackServer } from '../support/setUpLoopbackServer.ts';
import { createVoice, synthesizeAudio } from '../support/synthesizeAudio.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { QUESTION, setUpCluster } from './setUpCluster.ts';
import { setUpSentryServer } from './setUpSentryServer.ts';

const MARKERS = {
  question: 'маркерзапитання',
  phone: '380675550142',
  email: 'marker@example.com',
  documentText: 'маркердокумента',
  contact: 'Маркеренко',
  coordinates: '49.83971,24.02972',
};
const USER_TEXT = `${QUESTION.text} ${MARKERS.question}\n    at ${MARKERS.contact} (${MARKERS.coordinates}:1:1)`;

const { server, chatModel, smtp, startReplica, uploadDocument } = await setUpCluster();
const sentry = await setUpSentryServer();
const speechModelUrl = await setUpLoopbackServer(
  new Hono().post('*', (http) => http.json({ error: { message: USER_TEXT } }, 500)),
);

it('reports failures and a crash with the user id, and no marker in Sentry or the log', async () => {
  const replica = await startReplica({
    SENTRY_DSN: sentry.dsn,
    LOG_LEVEL: 'debug',
    RUN_JOBS: 'true',
    SPEECH_MODEL_URL: speechModelUrl,
    PAGE_TEXT: `Повістка ${MARKERS.documentText} про виклик до територіального центру комплектування`,
  });
  const user = await server.signIn({ phone: `+${MARKERS.phone}`, plan: 'pro' });
  const request = replica.createClient(user);
  const getErrorCode = async (...parameters) => (await request(...parameters)).body.error?.code;

  smtp.isFailing = true;
  expect(await getErrorCode('POST', '/auth/code', { phone: user.phone })).toBe('code_delivery_failed');
  expect(await getErrorCode('POST', '/me/email/code', { email: MARKERS.email })).toBe('code_delivery_failed');
  expect(await getErrorCode('POST', '/auth/verify', { phone: user.phone, code: smtp.codes[0] })).toBe(
    'code_expired',
  );
  expect(await getErrorCode('POST', '/questions', { text: { value: USER_TEXT } })).toBe('invalid_request');
  expect(await getErrorCode('GET', `/conversations/${MARKERS.phone}?q=${MARKERS.coordinates}`)).toBe(
    'not_found',
  );

  const recording = new FormData();
  recording.append('audio', await encodeWav(synthesizeAudio([[createVoice(), 2]], 16_000)));
  expect(await getErrorCode('POST', '/transcribe', recording)).toBe('transcription_failed');

  chatModel.scriptResponses({ content: `{${USER_TEXT}` });
  expect(await getErrorCode('POST', '/questions', { text: USER_TEXT })).toBe('answer_failed');
  chatModel.scriptResponses({ status: 500, errorMessage: `${USER_TEXT} ${MARKERS.documentText}` });
  expect(await getErrorCode('POST', '/questions', { text: USER_TEXT })).toBe('answer_failed');

  // The first request of an analysis tests image support.
  chatModel.scriptResponses({ content: {} }, { status: 500, errorMessage: MARKERS.documentText });
  await uploadDocument(request, USER_TEXT);
  await waitUntil(() => replica.getOutput().includes('Document analysis failed'));
  expect(JSON.stringify(chatModel.requests)).toContain(MARKERS.documentText);

  // PostgreSQL quotes the value in the message of a failed cast.
  await server.context.pool.query('ALTER TABLE "Message" ADD CHECK (text::int > 0) NOT VALID');
  expect(await getErrorCode('POST', '/questions', { text: USER_TEXT })).toBe('internal_error');

  replica.child.send(USER_TEXT);
  expect(await replica.exit).toEqual([1, null]);

  const events = sentry.envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  expect(events.find(({ level }) => level === 'fatal').exception.values).toMatchObject([
    { type: 'TypeError' },
  ]);
  const databaseEvent = events.find(({ tags }) => tags.status === 500);
  expect(databaseEvent).toMatchObject({ user: { id: user.userId }, tags: { route: 'POST /questions' } });
  expect(databaseEvent.exception.values.at(-1).stacktrace.frames).not.toEqual([]);
  expect(events.map(({ tags }) => tags.route)).toEqual(
    expect.arrayContaining(['POST /auth/code', 'POST /transcribe']),
  );

  const secrets = [...Object.values(MARKERS), user.token].flatMap((value) => [
    value,
    encodeURIComponent(value),
  ]);
  for (const output of [sentry.envelopes.join('\n'), replica.getOutput()]) {
    expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
    expect(output).not.toMatch(new RegExp(`(?<![\\w.:])(${smtp.codes.join('|')})\\b`));
  }
});
