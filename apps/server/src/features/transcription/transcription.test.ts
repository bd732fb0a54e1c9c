import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { FAKE_TRANSCRIPT } from '../../../../../dev/server/FakeTranscriber.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import {
  getDuration,
  getSilenceSample,
  synthesizeAudio,
} from '../../../../../test/support/synthesizeAudio.ts';
import { encodeWav } from '../../adapters/speech/encodeWav.ts';
import { splitSpeech } from '../../adapters/speech/splitSpeech.ts';

const server = await setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
const { transcriber } = server;

/** Each file is 2 s of `createVoice()`, encoded by ffmpeg. */
const FIXTURE_NAMES = ['mono.m4a', 'stereo.m4a', 'fragmented.mp4', 'streamed.webm', 'voice.ogg', 'voice.mp3'];
const readFixture = (name) =>
  readFileSync(new URL(`../../../../../test/fixtures/audio/${name}`, import.meta.url));
const createWav = (seconds) => encodeWav(synthesizeAudio([[getSilenceSample, seconds]]));
const m4aContent = readFixture('mono.m4a');

async function uploadAudio(content, user?) {
  const form = new FormData();
  form.set('audio', new File([content], 'recording.m4a', { type: 'audio/mp4' }));
  return (user ?? (await server.signIn({ plan: 'pro' }))).request('POST', '/transcribe', form);
}

it.each(FIXTURE_NAMES)('decodes %s by its content', async (name) => {
  expect(await uploadAudio(readFixture(name))).toMatchObject({
    status: 200,
    body: { text: FAKE_TRANSCRIPT },
  });
  expect(splitSpeech(transcriber.lastAudio).map(getDuration)).toEqual([expect.closeTo(2, 0)]);
  expect(server.logLines.join()).not.toContain(FAKE_TRANSCRIPT);
});

it.each([1, 120.5])('passes all of a %s s recording to the transcriber', async (seconds) => {
  expect((await uploadAudio(await createWav(seconds))).status).toBe(200);
  expect(getDuration(transcriber.lastAudio)).toBe(seconds);
});

it('returns 401 without a session and 402 voice_locked to a free user, before reading the body', async () => {
  expect((await uploadAudio('not audio', server)).status).toBe(401);
  expect(await uploadAudio('not audio', await server.signIn())).toMatchObject({
    status: 402,
    body: { error: { code: 'voice_locked' } },
  });
});

it.each([
  ['audio_too_short', '0.9 s', () => createWav(0.9)],
  ['audio_too_long', '121 s', () => createWav(121)],
  ['audio_invalid', 'an empty file', () => ''],
  ['audio_invalid', 'text', () => 'not audio'.repeat(1000)],
  ['audio_invalid', 'a truncated M4A', () => m4aContent.subarray(0, 2000)],
  ['payload_too_large', '13 MiB', () => new Uint8Array(13 * 1024 * 1024)],
])('returns %s for %s without calling the transcriber', async (code, _name, createContent) => {
  expect((await uploadAudio(await createContent())).body.error.code).toBe(code);
  expect(transcriber.lastAudio).toBeUndefined();
});

it('returns invalid_request for a body without a file', async () => {
  const user = await server.signIn({ plan: 'pro' });
  for (const body of [new FormData(), { audio: 'text' }]) {
    expect((await user.request('POST', '/transcribe', body)).body.error.code).toBe('invalid_request');
  }
});

it('responds with 200 or 400 to a corrupted file', async () => {
  const byteChanges = fc.array(fc.tuple(fc.integer({ min: -1000, max: 1000 }), fc.nat(255)), {
    minLength: 5,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...FIXTURE_NAMES), byteChanges, async (name, changes) => {
      const content = readFixture(name);
      for (const [offset, value] of changes) content[(offset + content.length) % content.length] = value;
      expect([200, 400]).toContain((await uploadAudio(content)).status);
    }),
    { seed: 8, numRuns: 30 },
  );
});

it('returns speech_not_recognized for an empty transcript', async () => {
  transcriber.text = '';
  expect(await uploadAudio(m4aContent)).toMatchObject({
    status: 422,
    body: { error: { code: 'speech_not_recognized' } },
  });
});

it('returns transcription_failed without logging the message of the model server', async () => {
  transcriber.error = new Error('private speech');
  expect(await uploadAudio(m4aContent)).toMatchObject({
    status: 502,
    body: { error: { code: 'transcription_failed' } },
  });
  expect(server.logLines.join()).not.toContain('private speech');
});

it('limits a user to 10 recordings a minute and consumes no question quota', async () => {
  const user = await server.signIn({ plan: 'pro' });
  const responses = await Array.fromAsync({ length: 11 }, () => uploadAudio(m4aContent, user));
  expect(responses.map(({ status }) => status)).toEqual([...Array(10).fill(200), 429]);
  expect((await user.request('GET', '/me')).body.quota.remaining).toBe(300);
});
