import type { PcmAudio, Transcriber } from '../../apps/server/src/features/transcription/transcriber.ts';

export const FAKE_TRANSCRIPT = 'Мене зупинила поліція. Які документи я маю показати?';

/** Returns the same Ukrainian text for every recording. */
export class FakeTranscriber implements Transcriber {
  text = FAKE_TRANSCRIPT;
  lastAudio?: PcmAudio;
  /** While set, every call fails with it. */
  error?: Error;

  transcribeAudio(audio: PcmAudio): Promise<string> {
    this.lastAudio = audio;
    return this.error ? Promise.reject(this.error) : Promise.resolve(this.text);
  }

  reset(): void {
    this.text = FAKE_TRANSCRIPT;
    this.lastAudio = undefined;
    this.error = undefined;
  }
}
