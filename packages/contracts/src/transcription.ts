import { object, string, type InferType } from 'yup';

export const MIN_RECORDING_SECONDS = 1;
export const MAX_RECORDING_SECONDS = 120;
/** Holds the longest recording even as uncompressed 48 kHz mono. */
export const MAX_AUDIO_BYTES = 12 * 1024 * 1024;
export const TRANSCRIPTION_TIMEOUT_MS = 20_000;

/** Response of `POST /transcribe`, whose multipart body holds one audio file. */
export const transcriptSchema = object({ text: string().required() });

export type Transcript = InferType<typeof transcriptSchema>;
