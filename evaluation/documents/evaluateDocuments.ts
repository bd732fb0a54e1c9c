import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DOCUMENT_TYPES } from '@legal-rights/contracts/documents';
import { createTesseractRecognizer } from '../../apps/server/src/adapters/ocr/tesseractRecognizer.ts';
import { analyzeDocument } from '../../apps/server/src/features/documents/analyzeDocument.ts';
import { normalizePageImage } from '../../apps/server/src/features/documents/reading/normalizePageImage.ts';
import {
  readDocument,
  type ReadableDocument,
} from '../../apps/server/src/features/documents/reading/readDocument.ts';
import type { TextRecognizer } from '../../apps/server/src/features/documents/reading/textRecognizer.ts';
import { createDevDocumentAnalyzer } from '../../dev/server/documents/createDevDocumentAnalyzer.ts';
import type { EvaluationContext } from '../evaluationContext.ts';
import type { Measure } from '../measure.ts';
import { scoreAnalysis, type AnalysisScore, type ExpectedAnalysis } from './scoreAnalysis.ts';

const { signal } = new AbortController();

async function readExpected<Expected>(directory: string): Promise<Expected> {
  return JSON.parse(await readFile(join(directory, 'expected.json'), 'utf8')) as Expected;
}

async function readPages(recognizer: TextRecognizer, paths: string[]): Promise<ReadableDocument | undefined> {
  const images = await Promise.all(
    paths.map(async (path, index) => normalizePageImage(await readFile(path), index + 1)),
  );
  const document = await readDocument(recognizer, images, signal);
  return 'pages' in document ? document : undefined;
}

function measureShare(name: string, hits: boolean[], target: number): Measure {
  const hitCount = hits.filter(Boolean).length;
  return {
    name: `${name} (${hitCount} of ${hits.length})`,
    value: hitCount / hits.length,
    target,
    regressionLimit: target,
  };
}

/** Runs the server's pipeline from image files to the analysis, with the engine that the environment configures. */
export async function evaluateDocuments(
  context: Pick<EvaluationContext, 'environment' | 'evaluationDirectory' | 'index'>,
): Promise<Measure[]> {
  const { environment, evaluationDirectory } = context;
  await using resources = new AsyncDisposableStack();
  const recognizer = await createTesseractRecognizer({ environment, resources });
  const analyzer = createDevDocumentAnalyzer(context, { environment, logger: console });
  const scores: AnalysisScore[] = [];
  const acceptances: boolean[] = [];
  const rejections: boolean[] = [];
  let maxDurationMs = 0;

  for (const documentType of DOCUMENT_TYPES.filter((type) => type !== 'other')) {
    const directory = join(evaluationDirectory, 'documents', documentType);
    const fileNames = await Array.fromAsync(glob('page-*', { cwd: directory }));
    const startTime = performance.now();
    const document = await readPages(
      recognizer,
      fileNames.sort().map((name) => join(directory, name)),
    );
    const analysis = document && (await analyzeDocument(analyzer, document, new Date(), signal));
    maxDurationMs = Math.max(maxDurationMs, performance.now() - startTime);
    acceptances.push(document !== undefined);
    scores.push(scoreAnalysis(analysis, await readExpected<ExpectedAnalysis>(directory)));
  }

  const photoDirectory = join(evaluationDirectory, 'documents', 'image-quality');
  for (const [name, { readable }] of Object.entries(
    await readExpected<Record<string, { readable: boolean }>>(photoDirectory),
  )) {
    const isAccepted = (await readPages(recognizer, [join(photoDirectory, name)])) !== undefined;
    (readable ? acceptances : rejections).push(isAccepted === readable);
  }

  return [
    measureShare(
      'Document type',
      scores.map((score) => score.isTypeCorrect),
      1,
    ),
    measureShare(
      'Dated deadlines found',
      scores.flatMap((score) => score.deadlineHits),
      0.9,
    ),
    measureShare(
      'Risky clauses found',
      scores.flatMap((score) => score.riskHits),
      0.75,
    ),
    {
      name: 'Other clauses flagged, worst document',
      value: Math.max(...scores.map((score) => score.otherFlaggedCount)),
      target: 2,
      regressionLimit: 2,
      isLowerBetter: true,
    },
    measureShare('Unreadable photos rejected', rejections, 1),
    measureShare('Readable documents and photos accepted', acceptances, 1),
    {
      name: 'Slowest document, images to analysis, s',
      value: maxDurationMs / 1000,
      target: 15,
      isLowerBetter: true,
    },
  ];
}
