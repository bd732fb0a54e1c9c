import { concatenateSamples } from '../../features/transcription/concatenateSamples.ts';
import type { PcmAudio } from '../../features/transcription/transcriber.ts';
import { detectVoice, FRAME_SECONDS, type AudioFrame } from './detectVoice.ts';
import { normalizeLevel } from './normalizeLevel.ts';

function countFrames(seconds: number): number {
  return Math.round(seconds / FRAME_SECONDS);
}

/** Kept on both sides of an audible frame, so that quiet words survive. */
const PADDING_FRAME_COUNT = countFrames(1.5);
const MIN_VOICED_FRAME_COUNT = countFrames(0.2);
/** Whisper's window is 30 s. Servers drop or garble what follows it. */
const MAX_SEGMENT_FRAME_COUNT = countFrames(28);
const MIN_SEGMENT_FRAME_COUNT = countFrames(12);
const PAUSE_RADIUS_FRAME_COUNT = countFrames(0.2);

function removeLongPauses(frames: AudioFrame[]): AudioFrame[] {
  return frames.filter((_frame, index) =>
    frames
      .slice(Math.max(0, index - PADDING_FRAME_COUNT), index + PADDING_FRAME_COUNT + 1)
      .some(({ isAudible }) => isAudible),
  );
}

function hasSpeech(frames: AudioFrame[]): boolean {
  return frames.filter(({ isVoiced }) => isVoiced).length >= MIN_VOICED_FRAME_COUNT;
}

/** The middle of the quietest pause that leaves both parts at least the minimum length. */
function findSplitIndex(frames: AudioFrame[]): number {
  const lastIndex = Math.min(MAX_SEGMENT_FRAME_COUNT, frames.length - MIN_SEGMENT_FRAME_COUNT);
  let best = { index: lastIndex, energy: Infinity };
  for (let index = MIN_SEGMENT_FRAME_COUNT; index <= lastIndex; index++) {
    const energy = frames
      .slice(index - PAUSE_RADIUS_FRAME_COUNT, index + PAUSE_RADIUS_FRAME_COUNT)
      .reduce((sum, frame) => sum + frame.energy, 0);
    if (energy <= best.energy) best = { index, energy };
  }
  return best.index;
}

/** Returns the speech in `audio` as segments of at most 28 s, in order. Audio without a voice gives none. */
export function splitSpeech(audio: PcmAudio): PcmAudio[] {
  const frames = removeLongPauses(detectVoice(audio));
  const segments: AudioFrame[][] = [];
  while (frames.length > MAX_SEGMENT_FRAME_COUNT) segments.push(frames.splice(0, findSplitIndex(frames)));
  return [...segments, frames].filter(hasSpeech).map((segment) => ({
    samples: concatenateSamples(normalizeLevel(segment)),
    sampleRate: audio.sampleRate,
  }));
}
