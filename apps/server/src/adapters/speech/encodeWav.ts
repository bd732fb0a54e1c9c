import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';
import type { PcmAudio } from '../../features/transcription/transcriber.ts';

/** 16-bit WAV is the one format that every speech server reads without ffmpeg. */
export async function encodeWav({ samples, sampleRate }: PcmAudio): Promise<File> {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  using sample = new AudioSample({
    data: samples,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate,
    timestamp: 0,
  });
  await source.add(sample);
  await output.finalize();
  return new File([new Uint8Array(output.target.buffer!)], 'speech.wav', { type: 'audio/wav' });
}
