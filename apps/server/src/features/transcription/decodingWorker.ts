import { MAX_RECORDING_SECONDS, MIN_RECORDING_SECONDS } from '@legal-rights/contracts/transcription';
import {
  BufferSource,
  EncodedPacketSink,
  Input,
  MP3,
  MP4,
  OGG,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';
import { concatenateSamples } from './concatenateSamples.ts';
import { createPacketDecoder, type PacketDecoder } from './packetDecoders.ts';
import type { PcmAudio } from './transcriber.ts';

/** A recorder stops slightly after the app's timer reaches the limit. */
const DURATION_TOLERANCE_SECONDS = 0.9;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 48_000;

export type AudioErrorCode = 'audio_invalid' | 'audio_too_short' | 'audio_too_long';

/** A failure is a value because an error loses its class between threads. */
export type DecodingResult = PcmAudio | AudioErrorCode;

/** The duration is counted in decoded samples: a header can omit it (streamed WebM) or understate it. */
async function decodeTrack(track: InputAudioTrack, decoder: PacketDecoder): Promise<DecodingResult> {
  const chunks: Float32Array[] = [];
  let sampleCount = 0;
  let sampleRate = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const decodedPacket = decoder.decode(packet.data);
    if (decodedPacket.errors?.length) return 'audio_invalid';
    const [left, right] = decodedPacket.channelData;
    if (!left?.length) continue;
    sampleRate = decodedPacket.sampleRate;
    sampleCount += left.length;
    if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) return 'audio_invalid';
    if (sampleCount / sampleRate > MAX_RECORDING_SECONDS + DURATION_TOLERANCE_SECONDS)
      return 'audio_too_long';
    chunks.push(right ? left.map((sample, index) => (sample + right[index]!) / 2) : left);
  }
  if (sampleCount === 0) return 'audio_invalid';
  if (sampleCount / sampleRate < MIN_RECORDING_SECONDS) return 'audio_too_short';
  return { samples: concatenateSamples(chunks), sampleRate };
}

/** Detects the format from the content. The file name and media type of an upload are not used. */
export default async function decodeAudio(content: Uint8Array): Promise<DecodingResult> {
  using input = new Input({ source: new BufferSource(content), formats: [MP4, WEBM, OGG, WAVE, MP3] });
  const track = (await input.canRead()) ? await input.getPrimaryAudioTrack() : null;
  const decoder = track && (await createPacketDecoder(track));
  if (!decoder) return 'audio_invalid';
  try {
    return await decodeTrack(track, decoder);
  } finally {
    decoder.free?.();
  }
}
