import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export const TUNING_QUESTIONS_PATH = join(import.meta.dirname, 'data/tuning-questions.jsonl');

export interface QuestionRow {
  question: string;
  expected: { actId: string; article: string }[];
  category?: string;
  style?: string;
  previousQuestion?: string;
}

export async function readQuestionRows<Row = QuestionRow>(path: string): Promise<Row[]> {
  const lines = (await readFile(path, 'utf8')).trim().split(/\s*\n\s*/);
  return lines.map((line) => JSON.parse(line) as Row);
}

export function getQuestionFilePath(evaluationDirectory: string, fileName: string): string {
  return join(evaluationDirectory, 'questions', `${fileName}.jsonl`);
}
