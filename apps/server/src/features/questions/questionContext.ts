import { ANSWER_TIMEOUT_MS } from '@legal-rights/contracts/questions';
import { number, object } from 'yup';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import type { ServerContext } from '../../context.ts';
import { ConcurrencyLimiter } from './ConcurrencyLimiter.ts';

/** Time to store an answer that arrived just before the timeout. */
const STORAGE_MARGIN_MS = 10_000;

export const questionsConfigurationSchema = object({
  ANSWER_CONCURRENCY: number().integer().min(1).default(32),
  ANSWER_TIMEOUT_MS: number().integer().min(1).default(ANSWER_TIMEOUT_MS),
});

export interface QuestionContext extends ServerContext {
  concurrencyLimiter: ConcurrencyLimiter;
  answerTimeoutMs: number;
  reservationTtlMs: number;
}

export function createQuestionContext(context: ServerContext): QuestionContext {
  const configuration = parseConfiguration(questionsConfigurationSchema, context.environment);
  return {
    ...context,
    concurrencyLimiter: new ConcurrencyLimiter(configuration.ANSWER_CONCURRENCY),
    answerTimeoutMs: configuration.ANSWER_TIMEOUT_MS,
    reservationTtlMs: configuration.ANSWER_TIMEOUT_MS + STORAGE_MARGIN_MS,
  };
}
