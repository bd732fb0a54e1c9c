import type { GreyImage } from './greyImage.ts';

const BLOCK_SIZE = 32;
/** Shares of each side that are left out, because they show the page's edge and the desk. */
const HORIZONTAL_MARGIN = 0.2;
const VERTICAL_MARGIN = 0.12;
const MAX_INK_BRIGHTNESS = 100;
const MAX_SMUDGE_BRIGHTNESS = 253;
const MIN_SMUDGE_PIXEL_COUNT = 200;

function classifyBlock(
  { pixels, width }: GreyImage,
  left: number,
  top: number,
): 'sharp' | 'blurred' | 'blank' {
  let smudgePixelCount = 0;
  for (let y = top; y < top + BLOCK_SIZE; y++) {
    for (const brightness of pixels.subarray(y * width + left, y * width + left + BLOCK_SIZE)) {
      if (brightness < MAX_INK_BRIGHTNESS) return 'sharp';
      if (brightness < MAX_SMUDGE_BRIGHTNESS) smudgePixelCount++;
    }
  }
  return smudgePixelCount >= MIN_SMUDGE_PIXEL_COUNT ? 'blurred' : 'blank';
}

/** Returns the share of the printed area that is out of focus. Tesseract skips such text with no drop in confidence. */
export function measureBlurredShare(image: GreyImage): number {
  const { width, height } = image;
  const blockCounts = { sharp: 0, blurred: 0, blank: 0 };
  for (
    let top = Math.floor(height * VERTICAL_MARGIN);
    top < height * (1 - VERTICAL_MARGIN);
    top += BLOCK_SIZE
  ) {
    for (
      let left = Math.floor(width * HORIZONTAL_MARGIN);
      left < width * (1 - HORIZONTAL_MARGIN);
      left += BLOCK_SIZE
    ) {
      blockCounts[classifyBlock(image, left, top)]++;
    }
  }
  // The floor keeps a fold or a stain on a nearly empty page from counting as most of its text.
  return blockCounts.blurred / Math.max(1, blockCounts.sharp + blockCounts.blurred, blockCounts.blank / 4);
}
