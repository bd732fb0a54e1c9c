import sharp from 'sharp';
import type { ChatModel } from '../../../adapters/chatModel/chatModel.ts';
import { describeObject } from './analysisOutput.ts';

const COLOR_SCHEMA = { type: 'string', enum: ['red', 'blue', 'white', 'green', 'black', 'yellow'] };
const STRIPE_COLORS = { left: 'yellow', middle: 'black', right: 'green' };
const STRIPE_WIDTH = 150;

export type ImageSupport = 'supported' | 'rejected' | 'ignored';

function renderStripes(): Promise<Buffer> {
  const stripes = Object.values(STRIPE_COLORS).map(
    (color, index) =>
      `<rect x="${index * STRIPE_WIDTH}" width="${STRIPE_WIDTH}" height="100%" fill="${color}"/>`,
  );
  const size = stripes.length * STRIPE_WIDTH;
  return sharp(Buffer.from(`<svg width="${size}" height="${size}">${stripes.join('')}</svg>`))
    .jpeg()
    .toBuffer();
}

/** Asks for the colours of a test image. No status reveals a text-only model on Ollama, which drops images silently. */
export async function checkImageSupport(chatModel: ChatModel, signal: AbortSignal): Promise<ImageSupport> {
  const request = {
    instructions: 'Answer in JSON.',
    prompt: 'Name the colours of the three vertical stripes in the image.',
    outputSchema: describeObject({ left: COLOR_SCHEMA, middle: COLOR_SCHEMA, right: COLOR_SCHEMA }),
    maxOutputTokens: 60,
    signal,
  };
  try {
    const output = (await chatModel.generateJson({ ...request, images: [await renderStripes()] })) as Record<
      string,
      unknown
    > | null;
    return Object.entries(STRIPE_COLORS).every(([position, color]) => output?.[position] === color)
      ? 'supported'
      : 'ignored';
  } catch {
    // Throws when the server fails without an image too, which says nothing about images.
    await chatModel.generateJson(request);
    return 'rejected';
  }
}
