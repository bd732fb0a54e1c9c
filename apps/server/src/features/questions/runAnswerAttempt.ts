import type { Answer } from '@legal-rights/contracts/questions';
import { secondsInHour } from 'date-fns/constants';
import { runUserTransaction, type UserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { adjustRateLimit, checkRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import type { AnswerRequest } from '../answers/answerEngine.ts';
import { completeAnswer, failAnswer, type PendingAnswer } from '../messages/pendingAnswers.ts';
import { loadAnswerRequest } from './loadAnswerRequest.ts';
import type { QuestionContext } from './questionContext.ts';

/** Refusals and failures use the model but no quota. */
const UNBILLED_LIMIT: RateLimit = { name: 'unbilled_answers', points: 20, durationSeconds: secondsInHour };

/** Rejects at the timeout even if the engine ignores its signal. */
function answerWithTimeout(
  context: QuestionContext,
  request: Omit<AnswerRequest, 'signal'>,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new ApiError('answer_timeout', `No answer within ${context.answerTimeoutMs} ms`));
      controller.abort();
    }, context.answerTimeoutMs);
    void context.answerEngine
      .generateAnswer({ ...request, signal: controller.signal })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Leaves the message `done` or `failed`. Returns whether it was charged. */
async function settleAnswer(
  context: QuestionContext,
  userId: string,
  pendingAnswer: PendingAnswer,
): Promise<boolean> {
  try {
    const startTime = performance.now();
    const request = await loadAnswerRequest(context, userId, pendingAnswer.messageId);
    const answer = await answerWithTimeout(context, request);
    const latencyMs = Math.round(performance.now() - startTime);
    const isStored = await runUserTransaction(context, userId, (scope) =>
      completeAnswer(scope, pendingAnswer, answer, latencyMs),
    );
    return isStored && answer.outcome === 'answered';
  } catch (error) {
    context.logger.error({ err: error, userId }, 'Answer failed');
    const errorCode = error instanceof ApiError ? error.code : 'answer_failed';
    await runUserTransaction(context, userId, (scope) => failAnswer(scope, pendingAnswer, errorCode));
    return false;
  }
}

/**
 * Generates and stores one answer. `beginAttempt` reserves quota and makes the message pending, or returns
 * undefined when a concurrent request has done so. A refusal by any limit rolls its changes back.
 */
export async function runAnswerAttempt(
  context: QuestionContext,
  userId: string,
  beginAttempt: (scope: UserTransaction) => Promise<PendingAnswer | undefined>,
): Promise<PendingAnswer | undefined> {
  // Under overload, a refusal must not cost a transaction.
  context.concurrencyLimiter.assertCapacity();
  await checkRateLimit(context, UNBILLED_LIMIT, userId);
  using permits = new DisposableStack();
  const pendingAnswer = await runUserTransaction(context, userId, async (scope) => {
    const attempt = await beginAttempt(scope);
    if (attempt) permits.use(context.concurrencyLimiter.acquirePermit(userId));
    return attempt;
  });
  if (pendingAnswer && !(await settleAnswer(context, userId, pendingAnswer))) {
    await adjustRateLimit(context, UNBILLED_LIMIT, userId, 1);
  }
  return pendingAnswer;
}
