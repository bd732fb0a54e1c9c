import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { number, object } from 'yup';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import type { DatabaseContext } from '../../context.ts';
import type { RecognizedPage, TextRecognizer } from '../../features/documents/reading/textRecognizer.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assessLegibility } from './assessLegibility.ts';
import { confirmFigures } from './confirmFigures.ts';
import { createPipeline, readGreyImage } from './greyImage.ts';
import type { PreprocessedPage } from './preprocessingWorker.ts';
import { rereadRegions } from './rereadRegions.ts';
import { findTesseractModel, runTesseract, type TesseractOptions } from './runTesseract.ts';

const MAX_DEFAULT_CONCURRENCY = 4;
const MAX_CLEAR_BLURRED_SHARE = 0.15;
const MAX_READABLE_BLURRED_SHARE = 0.5;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

export const ocrConfigurationSchema = object({
  OCR_CONCURRENCY: number()
    .integer()
    .min(1)
    .default(Math.min(availableParallelism(), MAX_DEFAULT_CONCURRENCY)),
});

async function readPage(
  { image, rotationDegrees, blurredShare }: PreprocessedPage,
  options: TesseractOptions,
): Promise<RecognizedPage | undefined> {
  const lines = await runTesseract(image, 'page', options);
  const legibility = assessLegibility(lines);
  if (legibility === 'unreadable') return undefined;
  const isPartlyLegible = legibility === 'partial' || blurredShare > MAX_CLEAR_BLURRED_SHARE;
  return {
    lines: await confirmFigures(lines, isPartlyLegible, (regions, distortion) =>
      rereadRegions(image, regions, distortion, options),
    ),
    rotationDegrees,
    isPartlyLegible,
  };
}

async function rotateHalfTurn(page: PreprocessedPage): Promise<PreprocessedPage> {
  return {
    ...page,
    image: await readGreyImage(createPipeline(page.image).rotate(180)),
    rotationDegrees: (page.rotationDegrees + 180) % 360,
  };
}

/** Preprocesses in worker threads and reads in child processes, `OCR_CONCURRENCY` pages at a time. */
export async function createTesseractRecognizer(
  context: Pick<DatabaseContext, 'environment' | 'resources'>,
): Promise<TextRecognizer> {
  const { OCR_CONCURRENCY } = parseConfiguration(ocrConfigurationSchema, context.environment);
  const modelName = await findTesseractModel();
  const limitConcurrency = pLimit(OCR_CONCURRENCY);
  const pool = new Piscina<Uint8Array, PreprocessedPage>({
    filename: new URL('./preprocessingWorker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: OCR_CONCURRENCY,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  context.resources.defer(() => pool.destroy());
  return {
    isAvailable: modelName !== undefined,
    recognizePage: (image, signal) =>
      limitConcurrency(async () => {
        if (!modelName)
          throw new ApiError('ocr_unavailable', 'Tesseract with the Cyrillic model is not installed');
        const page = await pool.run(image, { signal });
        if (page.blurredShare > MAX_READABLE_BLURRED_SHARE) return undefined;
        const options = { modelName, signal };
        return (await readPage(page, options)) ?? readPage(await rotateHalfTurn(page), options);
      }),
  };
}
