import { MAX_RECORDING_SECONDS, MIN_RECORDING_SECONDS } from '@legal-rights/contracts/transcription';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/ApiError.ts';
import type { AudioErrorCode, DecodingResult } from './decodingWorker.ts';
import type { PcmAudio } from './transcriber.ts';

const DECODING_TIMEOUT_MS = 20_000;
const WORKER_IDLE_TIMEOUT_MS = 10 * 60 * 1000;

const ERROR_MESSAGES: Record<AudioErrorCode, string> = {
  audio_invalid:
    'audio must be M4A (AAC), WebM or Ogg (Opus), MP3 or 16-bit WAV, mono or stereo, at 8 to 48 kHz',
  audio_too_short: `audio must last at least ${MIN_RECORDING_SECONDS} s`,
  audio_too_long: `audio must last at most ${MAX_RECORDING_SECONDS} s`,
};

export type AudioDecoder = (content: Uint8Array) => Promise<PcmAudio>;

/** Decodes in a worker thread, where an untrusted file can neither block requests nor exhaust the heap. */
export function createAudioDecoder(resources: AsyncDisposableStack): AudioDecoder {
  const pool = new Piscina<Uint8Array, DecodingResult>({
    filename: new URL('./decodingWorker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
  resources.defer(() => pool.destroy());

  return async (content) => {
    const signal = AbortSignal.timeout(DECODING_TIMEOUT_MS);
    const result = await pool.run(content, { signal }).catch((cause: unknown) => {
      throw signal.aborted
        ? new ApiError('transcription_failed', `Decoding exceeded ${DECODING_TIMEOUT_MS} ms`)
        : new ApiError('audio_invalid', 'audio is corrupt', { cause });
    });
    if (typeof result === 'string') throw new ApiError(result, ERROR_MESSAGES[result]);
    return result;
  };
}
