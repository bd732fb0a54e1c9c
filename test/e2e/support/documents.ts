import type { DocumentType } from '@legal-rights/contracts/documents';
import { expect, type Page } from '@playwright/test';
import {
  IS_TESSERACT_MISSING,
  readFixturePages,
  runQueuedAnalyses,
  TESSERACT_SKIP_REASON,
} from '../../support/documentFixtures.ts';
import { renderPage } from '../../support/renderPage.ts';
import type { TestServer } from '../../support/startTestServer.ts';
import { getButton, getText } from './actions.ts';
import { test } from './fixtures.ts';

export async function pickPages(page: Page, images: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Вибрати з галереї').click();
  await (
    await fileChooser
  ).setFiles(images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** Waits for an upload and analyses it with the real OCR. Skips the test where Tesseract is missing. */
export async function finishAnalysis(server: TestServer): Promise<void> {
  test.skip(IS_TESSERACT_MISSING, TESSERACT_SKIP_REASON);
  await expect.poll(() => runQueuedAnalyses(server), { timeout: 60_000 }).toBeGreaterThan(0);
}

/** Takes a signed-in PRO user from Home to the analysis of a fictional document. */
export async function analyzeDocument(
  page: Page,
  server: TestServer,
  documentType: DocumentType,
): Promise<void> {
  await getButton(page, /Перевірити документ/).click();
  await pickPages(page, await Promise.all(readFixturePages(documentType).map(renderPage)));
  await getButton(page, 'Проаналізувати').click();
  await finishAnalysis(server);
  await expect(getText(page, 'Чи підписувати?')).toBeVisible();
}
