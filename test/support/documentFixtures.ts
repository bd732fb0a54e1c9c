import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DocumentType } from '@legal-rights/contracts/documents';
import { findTesseractModel } from '../../apps/server/src/adapters/ocr/runTesseract.ts';
import { analysisJob } from '../../apps/server/src/features/documents/analysisJob.ts';
import type { ReadableDocument } from '../../apps/server/src/features/documents/reading/readDocument.ts';
import type { TestServer } from './startTestServer.ts';

export const IS_TESSERACT_MISSING = (await findTesseractModel()) === undefined;
export const TESSERACT_SKIP_REASON = 'Tesseract with the Cyrillic model is not installed';

/** Returns the text of each page of a fictional document. Each line is a paragraph. */
export function readFixturePages(documentType: DocumentType): string[] {
  const text = readFileSync(join(import.meta.dirname, `../fixtures/documents/${documentType}.txt`), 'utf8');
  return text.split('\f').map((page) => page.trim());
}

/** The result of flawless OCR. */
export function createReadableDocument(pageTexts: string[]): ReadableDocument {
  return {
    paragraphs: pageTexts.flatMap((page, index) =>
      page.split('\n').map((text) => ({ text, pageNumber: index + 1 })),
    ),
    partlyLegiblePageNumbers: [],
    pages: [],
  };
}

export function createUploadForm(pages: Uint8Array[], question?: string): FormData {
  const form = new FormData();
  for (const page of pages) form.append('pages', new Blob([Buffer.from(page)], { type: 'image/jpeg' }));
  if (question !== undefined) form.append('question', question);
  return form;
}

/** Does the work of the job queue's worker, which a test server does not start. Returns the number of jobs. */
export async function runQueuedAnalyses(server: TestServer): Promise<number> {
  const jobs = await server.context.jobQueue.fetch<object>(analysisJob.name, { batchSize: 100 });
  for (const { data } of jobs) await server.runJob(analysisJob.name, data);
  return jobs.length;
}
