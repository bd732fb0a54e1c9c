import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createTone,
  createVoice,
  getDuration,
  getNoiseSample,
  getSilenceSample,
  synthesizeAudio,
} from '../../../../../test/support/synthesizeAudio.ts';
import { concatenateSamples } from '../../features/transcription/concatenateSamples.ts';
import { splitSpeech } from './splitSpeech.ts';

const getVoiceSample = createVoice();

it.each([
  ['silence', getSilenceSample],
  ['noise', getNoiseSample],
  ['noise bursts', (time) => (time % 1 < 0.3 ? getNoiseSample(time) : 0)],
  ['hum with noise', (time) => createTone(100)(time) + getNoiseSample(time)],
  ['beeps', (time) => (time % 1 < 0.3 ? createTone(425)(time) : 0)],
])('returns no segment for %s', (_name, signal) => {
  expect(splitSpeech(synthesizeAudio([[signal, 20]])).map(getDuration)).toEqual([]);
});

it.each([
  ['a low voice', createVoice(85)],
  ['a high voice', createVoice(300)],
  ['a very quiet voice', createVoice(140, 0.0005)],
  ['a voice in noise', (time) => getVoiceSample(time) + 2 * getNoiseSample(time)],
])('keeps %s', (_name, signal) => {
  expect(splitSpeech(synthesizeAudio([[signal, 2]], 44_100)).map(getDuration)).toEqual([
    expect.closeTo(2, 1),
  ]);
});

it('shortens long silence before, between and after speech', () => {
  const silence = [getSilenceSample, 20];
  const audio = synthesizeAudio([silence, [getVoiceSample, 3], silence, [getVoiceSample, 3], silence]);
  expect(splitSpeech(audio).map(getDuration)).toEqual([expect.closeTo(12, 0)]);
});

it('raises a sentence that is 30 dB quieter to the level of the previous one', () => {
  const [{ samples }] = splitSpeech(
    synthesizeAudio([
      [getVoiceSample, 5],
      [createVoice(140, 0.01), 5],
    ]),
  );
  expect(Math.max(...samples.subarray(-8000))).toBeCloseTo(Math.max(...samples.subarray(0, 8000)), 1);
});

it('splits a long recording inside a pause', () => {
  const audio = synthesizeAudio([
    [getVoiceSample, 19],
    [getSilenceSample, 0.6],
    [getVoiceSample, 21],
  ]);
  expect(splitSpeech(audio).map(getDuration)).toEqual([expect.closeTo(19.4, 0), expect.closeTo(21.2, 0)]);
});

it('keeps every sample of continuous speech, in order, in segments of at most 28 s', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 10, max: 1209 }), (deciseconds) => {
      const audio = synthesizeAudio([[getVoiceSample, deciseconds / 10]]);
      const segments = splitSpeech(audio);
      const samples = concatenateSamples(segments.map((segment) => segment.samples));
      expect(Math.max(...segments.map(getDuration))).toBeLessThanOrEqual(28);
      expect(getDuration({ ...audio, samples })).toBeCloseTo(deciseconds / 10, 1);
      expect(samples.every((sample, index) => Math.sign(sample) === Math.sign(audio.samples[index]))).toBe(
        true,
      );
    }),
    { seed: 8, numRuns: 10, examples: [[281], [1209]] },
  );
});
