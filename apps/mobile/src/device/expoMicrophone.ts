import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';
import type { Microphone, Recorder } from './microphone';

/** HIGH_QUALITY is the preset that gives M4A on both platforms. These values keep two minutes under 1 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const WAKE_LOCK_TAG = 'recording';
const SILENCE_DBFS = -60;

function createRecorder(recorder: AudioRecorder): Recorder {
  return {
    async startRecording() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      // Auto-lock would end a long recording early. A refused wake lock is no reason to fail.
      void Promise.allSettled([activateKeepAwakeAsync(WAKE_LOCK_TAG)]);
      return recorder.uri;
    },
    async stopRecording() {
      try {
        await recorder.stop();
        return recorder.uri;
      } finally {
        await Promise.allSettled([
          deactivateKeepAwake(WAKE_LOCK_TAG),
          setAudioModeAsync({ allowsRecording: false }),
        ]);
      }
    },
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DBFS } = recorder.getStatus();
      return {
        isRecording,
        durationMs: durationMillis,
        level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DBFS)),
      };
    },
  };
}

function useRecorder(): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(() => createRecorder(recorder), [recorder]);
}

export const expoMicrophone: Microphone = {
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useRecorder,
};
