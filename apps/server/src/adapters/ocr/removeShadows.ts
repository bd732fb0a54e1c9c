import { createPipeline, readGreyImage, WHITE, type GreyImage } from './greyImage.ts';

const BACKGROUND_SCALE = 8;
/** In background pixels: wider than a line of text, so the median is the paper. It keeps a shadow's edge sharp. */
const MEDIAN_WINDOW_SIZE = 7;
/** The darkest pixels, as a share of all, define the ink's contrast. Faded print is stretched up to a limit. */
const INK_SHARE = 0.002;
const MIN_INK_CONTRAST = 50;
/** Paper texture stays below this share of the ink's contrast. */
const TEXTURE_SHARE = 0.11;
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

function measureInkContrast(contrasts: Uint8ClampedArray): number {
  const pixelCounts = new Uint32Array(WHITE + 1);
  for (const contrast of contrasts) pixelCounts[contrast] = (pixelCounts[contrast] ?? 0) + 1;
  let remainingCount = contrasts.length * INK_SHARE;
  return Math.max(
    MIN_INK_CONTRAST,
    pixelCounts.findLastIndex((count) => (remainingCount -= count) <= 0),
  );
}

/** Divides by the local background, which gives dark text on white. A dark-mode screenshot is inverted. */
export async function removeShadows(image: GreyImage): Promise<GreyImage> {
  const background = await estimateBackground(image);
  const inversionMask = hasLightText(image, background) ? WHITE : 0;
  const contrasts = new Uint8ClampedArray(image.pixels.length);
  for (let index = 0; index < contrasts.length; index++) {
    const brightness = (image.pixels[index] ?? 0) ^ inversionMask;
    const paperBrightness = (background.pixels[index] ?? 0) ^ inversionMask;
    contrasts[index] = (WHITE * (paperBrightness - brightness)) / Math.max(paperBrightness, MIN_DIVISOR);
  }
  const offset = WHITE / (1 - TEXTURE_SHARE);
  const pipeline = createPipeline({ ...image, pixels: new Uint8Array(contrasts.buffer) });
  return readGreyImage(pipeline.linear(-offset / measureInkContrast(contrasts), offset));
}
