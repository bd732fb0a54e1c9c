import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  IS_TESSERACT_MISSING,
  readFixturePages,
  TESSERACT_SKIP_REASON,
} from '../../../../../test/support/documentFixtures.ts';
import { renderBlurredPage, renderPage } from '../../../../../test/support/renderPage.ts';
import { assembleDocument } from '../../features/documents/reading/assembleDocument.ts';
import { normalizePageImage } from '../../features/documents/reading/normalizePageImage.ts';
import { createTesseractRecognizer } from './tesseractRecognizer.ts';

const SHADOW = Buffer.from(
  '<svg width="1240" height="1500"><path d="M500 0h740v1500H800z" opacity="0.6"/></svg>',
);

const resources = new AsyncDisposableStack();
const recognizer = await createTesseractRecognizer({ environment: { OCR_CONCURRENCY: '1' }, resources });
const cleanPage = await renderPage(readFixturePages('consumer_loan')[0]);
afterAll(() => resources.disposeAsync());

async function recognizeVariant(transformImage) {
  const image = await normalizePageImage(await transformImage(sharp(cleanPage)).toBuffer(), 1);
  return recognizer.recognizePage(image, new AbortController().signal);
}

describe('with Tesseract', () => {
  beforeEach(({ skip }) => skip(IS_TESSERACT_MISSING, TESSERACT_SKIP_REASON));

  it.each([
    ['sideways', 270, (image) => image.rotate(90)],
    ['upside-down', 180, (image) => image.rotate(180)],
    [
      'skewed and shadowed',
      0,
      (image) => image.rotate(-9, { background: 'white' }).composite([{ input: SHADOW }]),
    ],
    ['faded', 0, (image) => image.linear(0.25, 185)],
    ['dark-mode PNG', 0, (image) => image.negate().png()],
  ])('reads a %s page like a clean one', async (_name, rotationDegrees, transformImage) => {
    const page = await recognizeVariant(transformImage);
    expect(page).toMatchObject({ rotationDegrees, isPartlyLegible: false });
    expect(
      assembleDocument([page])
        .paragraphs.slice(-3)
        .map(({ text }) => text),
    ).toEqual(readFixturePages('consumer_loan')[0].split('\n').slice(-3));
  });

  it.each([
    ['blurred', (image) => image.blur(6)],
    ['nearly black', (image) => image.linear(0.01)],
  ])('finds no text on a %s page', async (_name, transformImage) => {
    expect(await recognizeVariant(transformImage)).toBeUndefined();
  });

  it('rejects a page whose first lines are sharp and whose other text is out of focus', async () => {
    const blurredPage = await renderBlurredPage(readFixturePages('traffic_fine')[0].repeat(2));
    const input = await sharp(blurredPage)
      .extract({ left: 0, top: 100, width: 1240, height: 1000 })
      .toBuffer();
    expect(
      await recognizeVariant((image) => image.composite([{ input, left: 0, top: 420 }])),
    ).toBeUndefined();
  });
});

it('is unavailable when tesseract is not on PATH', async () => {
  vi.stubEnv('PATH', '');
  const { isAvailable } = await createTesseractRecognizer({ environment: {}, resources });
  vi.unstubAllEnvs();
  expect(isAvailable).toBe(false);
});
