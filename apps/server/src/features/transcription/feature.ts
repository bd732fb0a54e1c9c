import { MAX_AUDIO_BYTES, transcriptSchema } from '@legal-rights/contracts/transcription';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createProAccess } from '../auth/citizenAccess.ts';
import { ConcurrencyLimiter } from '../questions/ConcurrencyLimiter.ts';
import { createAudioDecoder } from './audioDecoder.ts';
import { transcribeUpload } from './transcribeUpload.ts';

/** Each recording is held in memory until it is transcribed. */
const MAX_ACTIVE_RECORDING_COUNT = 16;

export const transcriptionFeature: Feature = {
  name: 'Transcription',
  createRoutes(context) {
    const decodeAudio = createAudioDecoder(context.resources);
    const limiter = new ConcurrencyLimiter(MAX_ACTIVE_RECORDING_COUNT);
    return [
      defineRoute({
        method: 'POST',
        path: '/transcribe',
        summary: 'Transcribe a spoken question',
        access: createProAccess('voice_locked'),
        maxBodyBytes: MAX_AUDIO_BYTES,
        acquirePermit: ({ id }) => limiter.acquirePermit(id),
        response: transcriptSchema,
        openApi: {
          requestBody: {
            required: true,
            content: {
              'multipart/form-data': {
                schema: {
                  type: 'object',
                  required: ['audio'],
                  properties: { audio: { type: 'string', format: 'binary' } },
                },
              },
            },
          },
        },
        handleRequest: ({ principal, http }) =>
          transcribeUpload(context, decodeAudio, principal.id, http.req.raw),
      }),
    ];
  },
};
