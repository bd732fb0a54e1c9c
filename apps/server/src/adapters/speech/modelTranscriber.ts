import { TRANSCRIPTION_TIMEOUT_MS } from '@legal-rights/contracts/transcription';
import OpenAI from 'openai';
import { object, string } from 'yup';
import { parseConfiguration, type Environment } from '../../configuration/parseConfiguration.ts';
import { createUrlSchema } from '../../configuration/variableSchemas.ts';
import type { Transcriber } from '../../features/transcription/transcriber.ts';
import { cleanTranscript } from './cleanTranscript.ts';
import { encodeWav } from './encodeWav.ts';
import { splitSpeech } from './splitSpeech.ts';

export const speechModelConfigurationSchema = object({
  SPEECH_MODEL_URL: createUrlSchema(['http', 'https']).required(),
  SPEECH_MODEL_NAME: string().default('openai/whisper-large-v3'),
  // The client requires a key, and a server without authentication ignores it.
  SPEECH_MODEL_API_KEY: string().default('none'),
});

/** Calls an OpenAI-compatible server. Only speech is sent, because Whisper invents text for silence. */
export function createModelTranscriber(
  environment: Environment,
  timeoutMs = TRANSCRIPTION_TIMEOUT_MS,
): Transcriber {
  const configuration = parseConfiguration(speechModelConfigurationSchema, environment);
  const client = new OpenAI({
    baseURL: configuration.SPEECH_MODEL_URL,
    apiKey: configuration.SPEECH_MODEL_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });
  return {
    async transcribeAudio(audio, language, requestSignal) {
      const controller = new AbortController();
      const signal = AbortSignal.any([requestSignal, controller.signal]);
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const texts = await Promise.all(
          splitSpeech(audio).map(async (segment) => {
            const { text } = await client.audio.transcriptions.create(
              {
                file: await encodeWav(segment),
                model: configuration.SPEECH_MODEL_NAME,
                language,
                response_format: 'json',
                temperature: 0,
              },
              { signal },
            );
            return cleanTranscript(text);
          }),
        );
        return texts.filter(Boolean).join(' ');
      } finally {
        clearTimeout(timer);
        // After one segment fails, the others would occupy the model for nothing.
        controller.abort();
      }
    },
  };
}
