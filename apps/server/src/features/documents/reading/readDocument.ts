import { assembleDocument, type DocumentText } from './assembleDocument.ts';
import type { TextRecognizer } from './textRecognizer.ts';

export interface PageImage {
  image: Uint8Array;
  /** The clockwise rotation that makes the image upright. */
  rotationDegrees: number;
}

export interface ReadableDocument extends DocumentText {
  pages: PageImage[];
}

export async function readDocument(
  recognizer: TextRecognizer,
  images: Uint8Array[],
  signal: AbortSignal,
): Promise<ReadableDocument | { unclearPageNumbers: number[] }> {
  const results = await Promise.all(
    images.map(async (image) => ({ image, page: await recognizer.recognizePage(image, signal) })),
  );
  const unclearPageNumbers = results.flatMap(({ page }, index) => (page ? [] : index + 1));
  if (unclearPageNumbers.length > 0) return { unclearPageNumbers };
  const pages = results.flatMap(({ image, page }) => (page ? { ...page, image } : []));
  return { ...assembleDocument(pages), pages };
}
