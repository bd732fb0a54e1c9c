import {
  MAX_RECORDING_SECONDS,
  MIN_RECORDING_SECONDS,
  TRANSCRIPTION_TIMEOUT_MS,
  type Transcript,
} from '@legal-rights/contracts/transcription';
import type { ApiFailure } from '../../api/apiResult';
import type { Recorder } from '../../device/microphone';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { createState } from '../../runtime/createState';
import { MicrophoneStore } from './MicrophoneStore';

/** The server's timeout starts only after the upload, which can be slow on a mobile network. */
const UPLOAD_TIMEOUT_MS = 40_000;
const LEVEL_COUNT = 28;

export type VoiceFailure = ApiFailure | { kind: 'too_short' } | { kind: 'recorder_failed' };

export type VoiceState =
  | { phase: 'idle' | 'starting' | 'transcribing' }
  | { phase: 'recording'; durationMs: number; levels: number[] }
  | { phase: 'transcribed'; text: string }
  | { phase: 'failed'; failure: VoiceFailure };

/** The dictation of one composer. A result that arrives after the state has changed is discarded. */
export class VoiceSession {
  readonly state = createState<VoiceState>({ phase: 'idle' });
  private readonly runtime: AppRuntime;
  private readonly recorder: Recorder;
  private readonly microphone: MicrophoneStore;
  private recordingUri: string | null = null;

  constructor(runtime: AppRuntime, recorder: Recorder) {
    this.runtime = runtime;
    this.recorder = recorder;
    this.microphone = runtime.getStore(MicrophoneStore);
  }

  readonly startRecording = async (): Promise<void> => {
    if (!['idle', 'failed'].includes(this.state.get().phase)) return;
    await this.runPhase('starting', async (isCurrent) => {
      if (!(await this.microphone.requestPermission()) || !isCurrent()) return { phase: 'idle' };
      this.replaceRecording(await this.recorder.startRecording());
      if (!isCurrent()) await this.discardRecording();
      return { phase: 'recording', durationMs: 0, levels: Array<number>(LEVEL_COUNT).fill(0) };
    });
  };

  readonly updateProgress = async (): Promise<void> => {
    const state = this.state.get();
    if (state.phase !== 'recording') return;
    const { isRecording, durationMs, level } = this.recorder.getStatus();
    if (isRecording) this.state.set({ ...state, durationMs, levels: [...state.levels.slice(1), level] });
    const isInterrupted = !isRecording && state.durationMs > 0;
    if (isInterrupted || durationMs >= MAX_RECORDING_SECONDS * 1000) await this.finishRecording();
  };

  readonly finishRecording = async (): Promise<void> => {
    const state = this.state.get();
    if (state.phase !== 'recording') return;
    await this.runPhase('transcribing', async (isCurrent) => {
      if (Math.max(state.durationMs, this.recorder.getStatus().durationMs) < MIN_RECORDING_SECONDS * 1000) {
        await this.discardRecording();
        return { phase: 'failed', failure: { kind: 'too_short' } };
      }
      this.replaceRecording(await this.recorder.stopRecording());
      if (isCurrent()) return this.uploadRecording();
      this.replaceRecording(null);
      return { phase: 'idle' };
    });
  };

  readonly retryTranscription = (): Promise<void> =>
    this.runPhase('transcribing', () => this.uploadRecording());

  /** Cancels any phase and deletes the recording. */
  readonly resetSession = async (): Promise<void> => {
    const { phase } = this.state.get();
    this.state.set({ phase: 'idle' });
    if (phase === 'recording') await this.discardRecording();
    else this.replaceRecording(null);
  };

  private async runPhase(
    phase: 'starting' | 'transcribing',
    getNextState: (isCurrent: () => boolean) => Promise<VoiceState>,
  ): Promise<void> {
    const state = { phase };
    const isCurrent = (): boolean => this.state.get() === state;
    this.state.set(state);
    const nextState = await getNextState(isCurrent).catch((error): VoiceState => {
      if (isCurrent()) this.runtime.services.monitoring.reportError(error);
      return { phase: 'failed', failure: { kind: 'recorder_failed' } };
    });
    if (isCurrent()) this.state.set(nextState);
  }

  private async uploadRecording(): Promise<VoiceState> {
    if (!this.recordingUri) throw new Error('The recorder returned no recordingUri');
    const body = new FormData();
    body.append('audio', await this.runtime.services.temporaryFiles.readFile(this.recordingUri));
    const result = await this.runtime.api.request<Transcript>('POST /transcribe', {
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS + TRANSCRIPTION_TIMEOUT_MS,
    });
    return result.ok
      ? { phase: 'transcribed', text: result.data.text }
      : { phase: 'failed', failure: result.failure };
  }

  private async discardRecording(): Promise<void> {
    // On unmount the native recorder has already been stopped and released, so this call rejects.
    this.replaceRecording(await this.recorder.stopRecording().catch(() => null));
    this.replaceRecording(null);
  }

  private replaceRecording(uri: string | null): void {
    if (uri === this.recordingUri) return;
    if (this.recordingUri) this.microphone.deleteRecording(this.recordingUri);
    if (uri) this.microphone.registerRecording(uri);
    this.recordingUri = uri;
  }
}
