import type { Transcript } from '@legal-rights/contracts/transcription';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import type { AudioDecoder } from './audioDecoder.ts';

/** Transcription consumes no question quota, so it has limits of its own. */
const RATE_LIMITS: RateLimit[] = [
  { name: 'transcription-minute', points: 10, durationSeconds: 60 },
  { name: 'transcription-day', points: 200, durationSeconds: 24 * 3600 },
];

async function readUploadedFile(request: Request): Promise<Uint8Array> {
  const form = await request.formData().catch((cause: unknown) => {
    throw new ApiError('invalid_request', 'The request body must be multipart/form-data', { cause });
  });
  const [file, ...otherFiles] = [...form.values()].filter((value) => typeof value !== 'string');
  if (!file || otherFiles.length > 0)
    throw new ApiError('invalid_request', 'The form must hold exactly one file');
  return file.bytes();
}

/** The audio exists only in memory, for the duration of the request. */
export async function transcribeUpload(
  context: ServerContext,
  decodeAudio: AudioDecoder,
  userId: string,
  request: Request,
): Promise<Transcript> {
  for (const limit of RATE_LIMITS) await consumeRateLimit(context, limit, userId);
  const audio = await decodeAudio(await readUploadedFile(request));
  const text = await context.transcriber
    .transcribeAudio(audio, 'uk', request.signal)
    .catch((cause: unknown) => {
      throw new ApiError('transcription_failed', 'The speech model failed or timed out', { cause });
    });
  if (!text) throw new ApiError('speech_not_recognized', 'audio holds no recognisable speech');
  return { text };
}
