import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { RecognizedWord } from '../../features/documents/reading/textRecognizer.ts';
import { encodePgm, type GreyImage } from './greyImage.ts';

const executeFile = promisify(execFile);

/** The `ukr` model has no `%` and reads «0,5%» as «0,596». Debian installs this one without the `script/` prefix. */
const MODEL_NAME_PATTERN = /^(?:script\/)?Cyrillic$/m;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

const SEGMENTATION_MODES = { page: '3', block: '6' };

export interface TesseractOptions {
  modelName: string;
  signal: AbortSignal;
}

/** Returns undefined when Tesseract or its Cyrillic model is not installed. */
export function findTesseractModel(): Promise<string | undefined> {
  return executeFile('tesseract', ['--list-langs']).then(
    ({ stdout }) => MODEL_NAME_PATTERN.exec(stdout)?.[0],
    () => undefined,
  );
}

function parseTsv(tsv: string): RecognizedWord[][] {
  const rows = tsv
    .split('\n')
    .slice(1)
    .map((row) => row.split('\t'))
    .filter((cells) => cells[11]?.trim());
  // Columns 2 to 4 are the block, paragraph and line numbers.
  return Array.from(Map.groupBy(rows, (cells) => cells.slice(2, 5).join()).values(), (line) =>
    line.map((cells) => {
      const [left = 0, top = 0, width = 0, height = 0, confidence = 0] = cells.slice(6, 11).map(Number);
      return {
        text: cells[11]?.trim() ?? '',
        confidence,
        left,
        top,
        right: left + width,
        bottom: top + height,
      };
    }),
  );
}

export async function runTesseract(
  image: GreyImage,
  layout: keyof typeof SEGMENTATION_MODES,
  { modelName, signal }: TesseractOptions,
): Promise<RecognizedWord[][]> {
  const execution = executeFile(
    'tesseract',
    [
      'stdin',
      'stdout',
      '-l',
      modelName,
      '--psm',
      SEGMENTATION_MODES[layout],
      '--dpi',
      '200',
      '-c',
      'tessedit_do_invert=0',
      'tsv',
    ],
    // OpenMP threads spin while they wait, so parallel pages would slow each other down many times over.
    { env: { ...process.env, OMP_THREAD_LIMIT: '1' }, maxBuffer: MAX_OUTPUT_BYTES, signal },
  );
  // An early exit breaks the pipe, and `execution` rejects with its cause.
  execution.child.stdin?.on('error', () => undefined).end(encodePgm(image));
  return parseTsv((await execution).stdout);
}
