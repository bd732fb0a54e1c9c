import { RECORDING_URI } from '../../../test/createTestDevices';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createErrorResponse } from '../../../test/createTestServices';
import { AppRuntime } from '../../runtime/AppRuntime';
import { MicrophoneStore } from './MicrophoneStore';
import { VoiceSession } from './VoiceSession';

let runtime, services, recorder, session, handleRequest;
const getDeletedUris = () => services.temporaryFiles.deleteFile.mock.calls.flat();

function reportStatus(durationMs, isRecording = true) {
  recorder.getStatus.mockReturnValue({ isRecording, durationMs, level: 0.5 });
  return session.updateProgress();
}

beforeEach(async () => {
  ({ runtime, services } = await createTestRuntime());
  const { useRecorder: getRecorder } = services.microphone;
  recorder = getRecorder();
  session = new VoiceSession(runtime, recorder);
  handleRequest = jest.fn(() => Response.json({ text: 'Запитання' }));
  // Node throws when ky cancels a multipart body that nobody has read.
  services.routes['POST /transcribe'] = (request) => request.text().then(handleRequest);
});

it('stops at 120 s and transcribes', async () => {
  await session.startRecording();
  await reportStatus(119_900);
  expect(session.state.get().phase).toBe('recording');
  await reportStatus(120_000);
  expect(session.state.get()).toEqual({ phase: 'transcribed', text: 'Запитання' });
});

it('transcribes what was recorded before the system interrupted the recorder', async () => {
  await session.startRecording();
  await reportStatus(4000);
  await reportStatus(0, false);
  expect(session.state.get().phase).toBe('transcribed');
});

it('deletes a recording under 1 s without uploading it', async () => {
  await session.startRecording();
  await reportStatus(999);
  await session.finishRecording();
  expect(session.state.get().failure).toEqual({ kind: 'too_short' });
  expect(handleRequest).not.toHaveBeenCalled();
  expect(getDeletedUris()).toEqual([RECORDING_URI]);
});

it('deletes a cancelled recording when the native recorder was already released', async () => {
  await session.startRecording();
  recorder.stopRecording.mockRejectedValue(new Error('Already released'));
  await session.resetSession();
  expect(getDeletedUris()).toEqual([RECORDING_URI]);
});

it('stops a recorder that starts after the cancellation', async () => {
  recorder.startRecording.mockImplementation(() => session.resetSession().then(() => RECORDING_URI));
  await session.startRecording();
  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  expect([session.state.get().phase, getDeletedUris()]).toEqual(['idle', [RECORDING_URI]]);
});

it('discards a transcript that arrives after the cancellation', async () => {
  handleRequest.mockImplementation(() =>
    session.resetSession().then(() => Response.json({ text: 'Запитання' })),
  );
  await session.startRecording();
  await session.finishRecording();
  expect([session.state.get().phase, getDeletedUris()]).toEqual(['idle', [RECORDING_URI]]);
});

it('keeps the recording for a retry', async () => {
  handleRequest.mockReturnValueOnce(createErrorResponse(502, 'transcription_failed'));
  await session.startRecording();
  await session.finishRecording();
  expect([session.state.get().failure.code, getDeletedUris()]).toEqual(['transcription_failed', []]);
  await session.retryTranscription();
  expect(session.state.get().phase).toBe('transcribed');
});

it('starts one recording for a double tap, and deletes its file at the launch after a crash', async () => {
  await Promise.all([session.startRecording(), session.startRecording()]);
  expect(recorder.startRecording).toHaveBeenCalledTimes(1);
  await runtime.getStore(MicrophoneStore).refresh();
  expect(getDeletedUris()).toEqual([]);
  await new Promise((resolve) => setTimeout(resolve));
  await (await AppRuntime.create(services)).getStore(MicrophoneStore).refresh();
  expect(getDeletedUris()).toEqual([RECORDING_URI]);
});

it('reports recorder_failed when the microphone is busy', async () => {
  recorder.startRecording.mockRejectedValue(new Error('Session activation failed'));
  await session.startRecording();
  expect(session.state.get().failure).toEqual({ kind: 'recorder_failed' });
});

it('records nothing after a denial, and clears isDenied once the permission is granted', async () => {
  const microphone = runtime.getStore(MicrophoneStore);
  services.microphone.requestPermission.mockResolvedValue(false);
  await session.startRecording();
  expect(recorder.startRecording).not.toHaveBeenCalled();
  expect(microphone.isDenied.get()).toBe(true);
  await microphone.refresh();
  expect(microphone.isDenied.get()).toBe(false);
});
