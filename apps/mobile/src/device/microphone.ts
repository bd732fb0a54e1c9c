export interface RecorderStatus {
  /** False after the system has paused the recording, for example for a phone call. */
  isRecording: boolean;
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface Recorder {
  /** Resolves to the URI of the file on platforms that create it in advance. */
  startRecording(): Promise<string | null>;
  /** Resolves to the URI of the file. The caller deletes it. */
  stopRecording(): Promise<string | null>;
  getStatus(): RecorderStatus;
}

export interface Microphone {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** A hook, because expo-audio ties the native recorder to the lifetime of a component. */
  useRecorder: () => Recorder;
}
