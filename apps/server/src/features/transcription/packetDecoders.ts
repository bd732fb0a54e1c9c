import { decoder as createAacDecoder } from '@audio/decode-aac';
import { decoder as createMp3Decoder } from '@audio/decode-mp3';
import type { InputAudioTrack } from 'mediabunny';
import { OpusDecoder } from 'opus-decoder';

/** Opus decodes to any of its rates, and speech models use this one. */
const OPUS_SAMPLE_RATE = 16_000;
const MAX_CHANNEL_COUNT = 2;

export interface PacketDecoder {
  decode(packet: Uint8Array): { channelData: Float32Array[]; sampleRate: number; errors?: unknown[] };
  free?(): void;
}

async function createOpusDecoder(): Promise<PacketDecoder> {
  const decoder = new OpusDecoder({ sampleRate: OPUS_SAMPLE_RATE, channels: 1 });
  await decoder.ready;
  return { decode: (packet) => decoder.decodeFrame(packet), free: () => decoder.free() };
}

function createPcmDecoder(channelCount: number, sampleRate: number): PacketDecoder {
  return {
    decode(packet) {
      const interleavedSamples = new Int16Array(new Uint8Array(packet).buffer, 0, packet.length >> 1);
      const length = Math.floor(interleavedSamples.length / channelCount);
      const channelData = Array.from({ length: channelCount }, (_channel, channelIndex) =>
        new Float32Array(length).map(
          (_sample, index) => interleavedSamples[index * channelCount + channelIndex]! / 2 ** 15,
        ),
      );
      return { channelData, sampleRate };
    },
  };
}

/** iOS and Android record AAC, and Chromium records Opus. Returns undefined for an unsupported track. */
export async function createPacketDecoder(track: InputAudioTrack): Promise<PacketDecoder | undefined> {
  const configuration = await track.getDecoderConfig();
  if (!configuration || configuration.numberOfChannels > MAX_CHANNEL_COUNT) return undefined;
  switch (await track.getCodec()) {
    case 'aac':
      return createAacDecoder({ asc: configuration.description as Uint8Array | undefined });
    case 'opus':
      return createOpusDecoder();
    case 'mp3':
      return createMp3Decoder();
    case 'pcm-s16':
      return createPcmDecoder(configuration.numberOfChannels, configuration.sampleRate);
    default:
      return undefined;
  }
}
