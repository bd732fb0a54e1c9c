import { MAX_PAGE_PIXELS } from '@legal-rights/contracts/documents';
import { getPageWidth } from '@legal-rights/contracts/pageWidth';
import sharp from 'sharp';
import { ApiError } from '../../../http/ApiError.ts';

/** JPEG, PNG and WebP. The signature is checked first, so that no other decoder of libvips sees an upload. */
const SIGNATURE = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;
const MIN_SIDE_PIXELS = 64;
/** Half of Tesseract's limit, because a small image is enlarged twofold. */
const MAX_SIDE_PIXELS = 16_000;
const JPEG_QUALITY = 92;

/** Validates an uploaded page and returns it as a JPEG of reading size, with its EXIF rotation applied and no metadata. */
export async function normalizePageImage(file: Uint8Array, pageNumber: number): Promise<Uint8Array> {
  const rejectImage = (): never => {
    throw new ApiError(
      'image_invalid',
      `Page ${pageNumber} must be a complete JPEG, PNG or WebP image of at least ${MIN_SIDE_PIXELS} pixels a side`,
    );
  };
  if (!SIGNATURE.test(Buffer.from(file.subarray(0, 12)).toString('hex'))) rejectImage();
  // Phone cameras write files that cause decoder warnings. The pixel count is checked below, from the header.
  const pipeline = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = (await pipeline.metadata().catch(rejectImage)).autoOrient;
  if (width * height > MAX_PAGE_PIXELS || Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `Page ${pageNumber} must have at most ${MAX_PAGE_PIXELS} pixels and ${MAX_SIDE_PIXELS} a side, received ${width}x${height}`,
    );
  }
  if (Math.min(width, height) < MIN_SIDE_PIXELS) rejectImage();
  return pipeline
    .resize(getPageWidth({ width, height }, 1))
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectImage);
}
