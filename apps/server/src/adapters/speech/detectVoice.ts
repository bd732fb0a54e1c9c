import { PitchDetector } from 'pitchy';
import type { PcmAudio } from '../../features/transcription/transcriber.ts';
import { getQuantile } from './getQuantile.ts';

export const FRAME_SECONDS = 0.03;
const ANALYSIS_SAMPLE_RATE = 4000;
/** Attenuates wind and engine rumble, which would otherwise pass for a low voice. */
const HIGH_PASS_CUTOFF_HZ = 200;
/** -90 dBFS. Intelligible recordings can be as quiet as -66 dBFS. */
const MIN_ENERGY = 1e-9;
const NOISE_FLOOR_QUANTILE = 0.1;
const MIN_SIGNAL_TO_NOISE_RATIO = 3;
const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 500;
const MIN_CLARITY = 0.65;
/** The largest pitch ratio between adjacent frames of one syllable. */
const MAX_PITCH_STEP = 1.2;
const MIN_SYLLABLE_FRAME_COUNT = 3;
/** A hum or a beep holds its pitch within this ratio, and a voice does not. */
const MIN_PITCH_RANGE = 1.03;

export interface AudioFrame {
  samples: Float32Array;
  /** Mean square of the filtered samples. */
  energy: number;
  /** Louder than the recording's background. */
  isAudible: boolean;
  isVoiced: boolean;
}

/** Averages blocks of `factor` samples, then applies a one-pole high-pass filter. */
function filterSamples({ samples, sampleRate }: PcmAudio, factor: number): Float32Array {
  const feedback = Math.exp((-2 * Math.PI * HIGH_PASS_CUTOFF_HZ * factor) / sampleRate);
  const output = new Float32Array(Math.floor(samples.length / factor));
  let lowPassValue = 0;
  for (let index = 0; index < output.length; index++) {
    let mean = 0;
    for (let offset = 0; offset < factor; offset++) mean += samples[index * factor + offset]! / factor;
    lowPassValue = feedback * lowPassValue + (1 - feedback) * mean;
    output[index] = mean - lowPassValue;
  }
  return output;
}

function getAudibleEnergy(energies: number[]): number {
  const noiseFloor = getQuantile(energies, NOISE_FLOOR_QUANTILE);
  return Math.max(MIN_ENERGY, noiseFloor * MIN_SIGNAL_TO_NOISE_RATIO);
}

function getPitchRatio(pitches: number[]): number {
  return Math.max(...pitches) / Math.min(...pitches);
}

/** Marks audible runs of frames whose pitch is continuous but not constant. NaN means no pitch. */
function markSyllables(frames: AudioFrame[], pitches: number[]): void {
  for (let start = 0, end = 1; end <= frames.length; end++) {
    if (end < frames.length && getPitchRatio(pitches.slice(end - 1, end + 1)) <= MAX_PITCH_STEP) continue;
    const run = frames.slice(start, end);
    const isVoiced =
      run.length >= MIN_SYLLABLE_FRAME_COUNT &&
      run.some(({ isAudible }) => isAudible) &&
      getPitchRatio(pitches.slice(start, end)) >= MIN_PITCH_RANGE;
    for (const frame of run) frame.isVoiced = isVoiced;
    start = end;
  }
}

/** Splits `audio` into frames and classifies them by energy and pitch. */
export function detectVoice(audio: PcmAudio): AudioFrame[] {
  const factor = Math.round(audio.sampleRate / ANALYSIS_SAMPLE_RATE);
  const filteredSamples = filterSamples(audio, factor);
  const filteredSampleRate = audio.sampleRate / factor;
  const windowLength = Math.round(FRAME_SECONDS * filteredSampleRate);
  const windows = Array.from(
    { length: Math.floor(filteredSamples.length / windowLength) },
    (_window, index) => filteredSamples.subarray(index * windowLength, (index + 1) * windowLength),
  );

  const energies = windows.map(
    (window) => window.reduce((sum, sample) => sum + sample * sample, 0) / windowLength,
  );
  const audibleEnergy = getAudibleEnergy(energies);
  const frameLength = windowLength * factor;
  const frames = energies.map((energy, index) => ({
    samples: audio.samples.subarray(index * frameLength, (index + 1) * frameLength),
    energy,
    isAudible: energy >= audibleEnergy,
    isVoiced: false,
  }));

  const detector = PitchDetector.forFloat32Array(windowLength);
  const pitches = windows.map((window) => {
    const [pitch, clarity] = detector.findPitch(window, filteredSampleRate);
    return clarity >= MIN_CLARITY && pitch >= MIN_PITCH_HZ && pitch <= MAX_PITCH_HZ ? pitch : NaN;
  });
  markSyllables(frames, pitches);
  return frames;
}
