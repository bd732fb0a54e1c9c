import { createPipeline, readGreyImage, WHITE, type GreyImage } from './greyImage.ts';

const BACKGROUND_SCALE = 8;
/** In background pixels: wider than a line of text, so the median is the paper. It keeps a shadow's edge sharp. */
const MEDIAN_WINDOW_SIZE = 7;
/** Shares of the background's brightness. Paper texture lies above `PAPER_LEVEL`. */
const PAPER_LEVEL = 0.92;
const INK_LEVEL = 0.25;
/** Limits the gain, so that the sensor noise of a dark photo does not become ink. */
const MIN_DIVISOR = 48;

async function estimateBackground(image: GreyImage): Promise<GreyImage> {
  const { width, height } = image;
  const thumbnail = await readGreyImage(createPipeline(image).resize(Math.ceil(width / BACKGROUND_SCALE)));
  const background = await readGreyImage(createPipeline(thumbnail).median(MEDIAN_WINDOW_SIZE));
  return readGreyImage(createPipeline(background).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

/** Text deviates far from its background in one direction, so the sign of the third moment gives its polarity. */
function hasLightText(image: GreyImage, background: GreyImage): boolean {
  let thirdMoment = 0;
  for (let index = 0; index < image.pixels.length; index += 7) {
    thirdMoment += ((image.pixels[index] ?? 0) - (background.pixels[index] ?? 0)) ** 3;
  }
  return thirdMoment > 0;
}

/** Divides by the local background, which gives dark text on white. A dark-mode screenshot is inverted. */
export async function removeShadows(image: GreyImage): Promise<GreyImage> {
  const background = await estimateBackground(image);
  const inversionMask = hasLightText(image, background) ? WHITE : 0;
  const pixels = new Uint8ClampedArray(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const brightness = (image.pixels[index] ?? 0) ^ inversionMask;
    const paperBrightness = (background.pixels[index] ?? 0) ^ inversionMask;
    const level = 1 - (paperBrightness - brightness) / Math.max(paperBrightness, MIN_DIVISOR);
    pixels[index] = (WHITE * (level - INK_LEVEL)) / (PAPER_LEVEL - INK_LEVEL);
  }
  return { ...image, pixels: new Uint8Array(pixels.buffer) };
}
