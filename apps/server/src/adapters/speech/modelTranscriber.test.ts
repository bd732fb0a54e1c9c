import { Hono } from 'hono';
import { beforeEach, expect, it, vi } from 'vitest';
import { setUpLoopbackServer } from '../../../../../test/support/setUpLoopbackServer.ts';
import {
  createVoice,
  getDuration,
  getNoiseSample,
  getSilenceSample,
  synthesizeAudio,
} from '../../../../../test/support/synthesizeAudio.ts';
import decodeAudio from '../../features/transcription/decodingWorker.ts';
import { createModelTranscriber } from './modelTranscriber.ts';

const handleRequest = vi.fn();
const baseUrl = await setUpLoopbackServer(
  new Hono().post('/v1/audio/transcriptions', async (http) => {
    const { file, ...fields } = await http.req.parseBody();
    return handleRequest({
      ...fields,
      seconds: Math.round(getDuration(await decodeAudio(await file.bytes()))),
    });
  }),
);
const shortAudio = synthesizeAudio([[createVoice(), 3]]);
const longAudio = synthesizeAudio([
  [createVoice(), 20],
  [getSilenceSample, 0.5],
  [createVoice(), 27],
]);

function transcribeAudio(audio, { timeoutMs, signal = new AbortController().signal } = {}) {
  const environment = { SPEECH_MODEL_URL: `${baseUrl}/v1`, SPEECH_MODEL_NAME: 'test-model' };
  return createModelTranscriber(environment, timeoutMs).transcribeAudio(audio, 'uk', signal);
}

beforeEach(() => void handleRequest.mockReset());

it('sends WAV with the model name and language uk', async () => {
  handleRequest.mockReturnValue(Response.json({ text: ' Мені вручили\n повістку.\n' }));
  expect(await transcribeAudio(shortAudio)).toBe('Мені вручили повістку.');
  expect(handleRequest).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ model: 'test-model', language: 'uk', seconds: 3 }),
  );
});

it('does not call the model for audio without speech', async () => {
  expect(
    await transcribeAudio(
      synthesizeAudio([
        [getSilenceSample, 3],
        [getNoiseSample, 3],
      ]),
    ),
  ).toBe('');
  expect(handleRequest).not.toHaveBeenCalled();
});

it('joins the segments of a 47 s recording in order when the last is answered first', async () => {
  const lastSegment = Promise.withResolvers();
  handleRequest.mockImplementation(async ({ seconds }) => {
    if (seconds === 20) await lastSegment.promise;
    else setImmediate(lastSegment.resolve);
    return Response.json({ text: `${seconds} с.` });
  });
  expect(await transcribeAudio(longAudio)).toBe('20 с. 27 с.');
});

it.each([
  ['[Музика]', ''],
  [' (сміх) ♪ ...', ''],
  ['Дякую за перегляд!', ''],
  ['[шум] Чи законний штраф? Дякую.', 'Чи законний штраф? Дякую.'],
  ['Стаття 130 (частина 1)', 'Стаття 130 (частина 1)'],
])('converts the model output "%s" to "%s"', async (text, expected) => {
  handleRequest.mockReturnValue(Response.json({ text }));
  expect(await transcribeAudio(shortAudio)).toBe(expected);
});

it.each([
  ['status 500', () => Response.json({}, { status: 500 })],
  ['status 200 and an error body', () => Response.json({ error: 'failed to read audio data' })],
])('rejects instead of returning partial text when one segment gets %s', async (_name, createResponse) => {
  handleRequest.mockImplementation(({ seconds }) =>
    seconds === 20 ? Response.json({ text: 'Текст' }) : createResponse(),
  );
  await expect(transcribeAudio(longAudio)).rejects.toThrow();
});

it('rejects after timeoutMs, and when the client disconnects', async () => {
  handleRequest.mockReturnValue(new Promise(() => {}));
  await expect(transcribeAudio(shortAudio, { timeoutMs: 50 })).rejects.toThrow(/abort/i);
  await expect(transcribeAudio(shortAudio, { signal: AbortSignal.abort() })).rejects.toThrow(/abort/i);
});
