import type { AudioFrame } from './detectVoice.ts';
import { getQuantile } from './getQuantile.ts';

const TARGET_PEAK = 0.5;
/** Per frame, about 12 dB a second: slow enough to keep the dynamics within a phrase. */
const ENVELOPE_DECAY = 0.96;
const QUIET_VOICE_QUANTILE = 0.1;

function getPeak({ samples }: AudioFrame): number {
  let peak = 0;
  for (const sample of samples) peak = Math.max(peak, Math.abs(sample));
  return peak;
}

/** Evens out the level of `frames`, because Whisper omits a quiet sentence that follows a loud one. */
export function normalizeLevel(frames: AudioFrame[]): Float32Array[] {
  const peaks = frames.map(getPeak);
  // A pause is amplified no more than the quietest speech.
  const minPeak = getQuantile(
    peaks.filter((_peak, index) => frames[index]!.isVoiced),
    QUIET_VOICE_QUANTILE,
  );
  const applyDecay = (values: number[]): number[] => {
    let level = minPeak;
    return values.map((value) => (level = Math.max(value, level * ENVELOPE_DECAY, minPeak)));
  };
  const envelope = applyDecay(applyDecay(peaks).reverse()).reverse();
  return frames.map(({ samples }, index) => {
    const gain = TARGET_PEAK / envelope[index]!;
    return samples.map((sample) => sample * gain);
  });
}
