import { renderHook } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { expoMicrophone } from './expoMicrophone';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

let nativeRecorder;
let recorder;

beforeEach(async () => {
  jest.clearAllMocks();
  nativeRecorder = {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: jest.fn(),
  };
  useAudioRecorder.mockReturnValue(nativeRecorder);
  recorder = (await renderHook(expoMicrophone.useRecorder)).result.current;
});

it('records metered mono M4A, even when the wake lock is refused', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Not allowed'));
  expect(nativeRecorder.prepareToRecordAsync).not.toHaveBeenCalled();
  await recorder.startRecording();

  expect(useAudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    isMeteringEnabled: true,
  });
  expect(setAudioModeAsync).toHaveBeenCalledWith({ allowsRecording: true, playsInSilentMode: true });
  expect(nativeRecorder.record).toHaveBeenCalledTimes(1);
  expect(await recorder.stopRecording()).toBe('file:///recording.m4a');
});

it('releases the audio mode and the wake lock when stopping fails', async () => {
  nativeRecorder.stop.mockRejectedValue(new Error('Already released'));
  await expect(recorder.stopRecording()).rejects.toThrow('Already released');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it.each([
  [undefined, 0],
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('converts metering %s to level %s', (metering, level) => {
  nativeRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 1500, metering });
  expect(recorder.getStatus()).toEqual({ isRecording: true, durationMs: 1500, level });
});

it('returns false when the permission is denied', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  expect(await expoMicrophone.requestPermission()).toBe(false);
});
