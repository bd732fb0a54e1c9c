import type { BoundingBox, RecognizedWord } from '../../features/documents/reading/textRecognizer.ts';
import { createPipeline, readGreyImage, WHITE, type GreyImage } from './greyImage.ts';
import { runTesseract, type TesseractOptions } from './runTesseract.ts';

const REGION_PADDING = 3;
const MARGIN = 12;
/** Tesseract's limit. Regions beyond it get an empty reading. */
const MAX_IMAGE_HEIGHT = 32_000;

/** A horizontal distortion, which makes Tesseract's errors differ from those of the first reading. */
export interface Distortion {
  stretch: number;
  shear: number;
}

/** Reads each region again. They are stacked in one image, because a Tesseract process is slow to start. */
export async function rereadRegions(
  image: GreyImage,
  regions: BoundingBox[],
  { stretch, shear }: Distortion,
  options: TesseractOptions,
): Promise<RecognizedWord[][]> {
  if (regions.length === 0) return [];
  let height = MARGIN;
  const rows = regions.map((region) => {
    const left = Math.max(0, region.left - REGION_PADDING);
    const top = Math.max(0, region.top - REGION_PADDING);
    const row = {
      sourceIndex: top * image.width + left,
      width: Math.min(image.width, region.right + REGION_PADDING) - left,
      height: Math.min(image.height, region.bottom + REGION_PADDING) - top,
      top: height,
    };
    if (height + row.height > MAX_IMAGE_HEIGHT) return { ...row, height: 0 };
    height += row.height + MARGIN;
    return row;
  });
  const width = Math.max(...rows.map((row) => row.width + Math.ceil(row.height * shear))) + 2 * MARGIN;
  const pixels = new Uint8Array(width * height).fill(WHITE);
  for (const row of rows) {
    for (let y = 0; y < row.height; y++) {
      const sourceIndex = row.sourceIndex + y * image.width;
      pixels.set(
        image.pixels.subarray(sourceIndex, sourceIndex + row.width),
        (row.top + y) * width + MARGIN + Math.round(y * shear),
      );
    }
  }
  const stackedImage = await readGreyImage(
    createPipeline({ pixels, width, height }).resize(Math.round(width * stretch), height, { fit: 'fill' }),
  );
  const words = (await runTesseract(stackedImage, 'block', options)).flat();
  return rows.map((row) =>
    words.filter(
      ({ top, bottom }) => (top + bottom) / 2 > row.top && (top + bottom) / 2 < row.top + row.height,
    ),
  );
}
