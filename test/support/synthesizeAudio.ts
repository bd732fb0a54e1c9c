import { concatenateSamples } from '../../apps/server/src/features/transcription/concatenateSamples.ts';
import type { PcmAudio } from '../../apps/server/src/features/transcription/transcriber.ts';

/** The amplitude at `time`, in seconds. */
export type Signal = (time: number) => number;

export const getSilenceSample: Signal = () => 0;

/** Deterministic white noise. */
export const getNoiseSample: Signal = (time) => 0.1 * ((Math.sin(time * 91_237.7) * 43_758.5453) % 1);

export function createTone(frequency: number): Signal {
  return (time) => 0.2 * Math.sin(2 * Math.PI * frequency * time);
}

/** Three syllables a second, with harmonics and an intonation of ±15% around `pitch`. */
export function createVoice(pitch = 140, gain = 0.3): Signal {
  return (time) => {
    const phase = pitch * (2 * Math.PI * time + 0.15 * Math.sin(2 * Math.PI * time));
    return (
      gain *
      Math.sin(3 * Math.PI * time) ** 2 *
      (Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(3 * phase) / 3)
    );
  };
}

export function synthesizeAudio(parts: [signal: Signal, seconds: number][], sampleRate = 8000): PcmAudio {
  const chunks = parts.map(([getSample, seconds]) =>
    new Float32Array(Math.round(seconds * sampleRate)).map((_sample, index) => getSample(index / sampleRate)),
  );
  return { samples: concatenateSamples(chunks), sampleRate };
}

export function getDuration({ samples, sampleRate }: PcmAudio): number {
  return samples.length / sampleRate;
}
