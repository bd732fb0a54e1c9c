import { getPageWidth } from '@legal-rights/contracts/pageWidth';
import sharp from 'sharp';
import { correctSkew } from './correctSkew.ts';
import { estimateSkew } from './estimateSkew.ts';
import { readGreyImage, type GreyImage } from './greyImage.ts';
import { measureBlurredShare } from './measureBlurredShare.ts';
import { removeShadows } from './removeShadows.ts';

/** Tesseract misreads the small letters of a low-resolution image unless it is enlarged. */
const MAX_SCALE = 2;

export interface PreprocessedPage {
  /** Horizontal dark text on white, either upright or upside down. */
  image: GreyImage;
  /** The clockwise rotation that was applied, to the nearest quarter turn. */
  rotationDegrees: number;
  blurredShare: number;
}

export default async function preprocessPage(file: Uint8Array): Promise<PreprocessedPage> {
  const pipeline = sharp(file);
  const width = getPageWidth(await pipeline.metadata(), MAX_SCALE);
  const image = await removeShadows(await readGreyImage(pipeline.resize(width)));
  const skew = estimateSkew(image);
  return {
    image: correctSkew(image, skew),
    rotationDegrees: skew.angleDegrees > 45 ? 270 : 0,
    blurredShare: measureBlurredShare(image),
  };
}
