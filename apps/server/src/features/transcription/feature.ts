import { MAX_AUDIO_BYTES, transcriptSchema } from '@legal-rights/contracts/transcription';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createProAccess } from '../auth/citizenAccess.ts';
import { createAudioDecoder } from './audioDecoder.ts';
import { transcribeUpload } from './transcribeUpload.ts';

export const transcriptionFeature: Feature = {
  name: 'Transcription',
  createRoutes(context) {
    const decodeAudio = createAudioDecoder(context.resources);
    return [
      defineRoute({
        method: 'POST',
        path: '/transcribe',
        summary: 'Transcribe a spoken question',
        access: createProAccess('voice_locked'),
        maxBodyBytes: MAX_AUDIO_BYTES,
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
