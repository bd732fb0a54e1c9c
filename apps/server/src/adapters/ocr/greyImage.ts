import sharp, { type Sharp } from 'sharp';

export const WHITE = 255;

/** One byte per pixel, row by row. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function readGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function createPipeline({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** PGM is uncompressed, so neither this process nor Tesseract spends time on a codec. */
export function encodePgm({ pixels, width, height }: GreyImage): Uint8Array {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} ${WHITE}\n`), pixels]);
}
