import { ANSWER_TIMEOUT_MS, type Answer } from '@legal-rights/contracts/questions';
import { normalizeText } from '@legal-rights/content/text';
import type { AnswerEngine, AnswerRequest } from '../../apps/server/src/features/answers/answerEngine.ts';
import { ApiError } from '../../apps/server/src/http/ApiError.ts';
import type { EvaluationContext } from '../evaluationContext.ts';
import { getQuestionFilePath, readQuestionRows, type QuestionRow } from '../readQuestionRows.ts';

export interface AnswerRow extends QuestionRow {
  /** Per figure that a correct answer states, its accepted spellings. */
  facts?: string[][];
  urgent?: boolean;
  kind?: 'off_topic' | 'not_covered' | 'false_reference' | 'follow_up';
}

/** `answer` is absent when the engine timed out or failed verification twice. */
export type AnsweredRow = AnswerRow & { answer?: Answer };

export function readAnswerRows(
  { evaluationDirectory }: EvaluationContext,
  fileName: string,
): Promise<AnswerRow[]> {
  return readQuestionRows(getQuestionFilePath(evaluationDirectory, fileName));
}

export function createAnswerRequest(
  { question, previousQuestion }: Pick<QuestionRow, 'question' | 'previousQuestion'>,
  timeoutMs = ANSWER_TIMEOUT_MS,
): AnswerRequest {
  const texts = previousQuestion ? [previousQuestion, question] : [question];
  return {
    messages: texts.map((text) => ({ role: 'user', text })),
    category: 'general',
    signal: AbortSignal.timeout(timeoutMs),
  };
}

/** Rethrows a fault of the model server, which would otherwise read as a poor score. */
export async function answerRows(
  engine: AnswerEngine,
  rows: readonly AnswerRow[],
  timeoutMs?: number,
): Promise<AnsweredRow[]> {
  const answeredRows: AnsweredRow[] = [];
  for (const row of rows) {
    const request = createAnswerRequest(row, timeoutMs);
    try {
      answeredRows.push({ ...row, answer: await engine.generateAnswer(request) });
    } catch (error) {
      if (!request.signal.aborted && !(error instanceof ApiError && error.code === 'answer_failed'))
        throw error;
      answeredRows.push(row);
    }
  }
  return answeredRows;
}

export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => unknown): number {
  return items.filter(predicate).length / items.length;
}

export function citesExpectedProvision({ expected, answer }: AnsweredRow): boolean {
  return expected.some(({ actId, article }) =>
    answer?.citations.some((citation) => citation.actId === actId && citation.article === article),
  );
}

/** Returns, per fact of the row, whether `text` states it. */
export function matchFacts({ facts = [] }: AnswerRow, text = ''): boolean[] {
  const normalizedText = normalizeText(text).toLowerCase();
  return facts.map((spellings) =>
    spellings.some((spelling) => normalizedText.includes(normalizeText(spelling).toLowerCase())),
  );
}
