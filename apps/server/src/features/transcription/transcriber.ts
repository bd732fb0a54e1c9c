/** Mono samples between -1 and 1. */
export interface PcmAudio {
  samples: Float32Array;
  sampleRate: number;
}

export interface Transcriber {
  /** Returns an empty string when `audio` holds no speech. Rejects on a failure or a timeout. */
  transcribeAudio(audio: PcmAudio, language: 'uk', signal: AbortSignal): Promise<string>;
}

declare module '../../context.ts' {
  interface Adapters {
    transcriber: Transcriber;
  }
}
