import { setTimeout } from 'node:timers/promises';
import type { QuestionResponse } from '@legal-rights/contracts/questions';
import type { Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getAnswerMessage } from '../messages/getAnswerMessage.ts';
import { serializeMessage } from '../messages/serializeMessage.ts';
import { getQuota } from '../quota/getQuota.ts';
import { RETRY_AFTER_SECONDS } from './ConcurrencyLimiter.ts';
import type { QuestionContext } from './questionContext.ts';

const POLLING_INTERVAL_MS = 500;

/** Returns the stored answer or throws its error. It polls, because another replica may be generating it. */
export async function waitForAnswer(
  context: QuestionContext,
  user: Row<'User'>,
  messageId: string,
): Promise<QuestionResponse> {
  const deadline = performance.now() + context.answerTimeoutMs;
  for (;;) {
    const record = await getAnswerMessage(context.db, user.id, messageId);
    const now = context.clock.now();
    const { conversationId, errorCode, outcome, text, citations, immediateSteps, guideIds } =
      serializeMessage(record, now);
    if (outcome) {
      const category = record.conversation.category ?? 'general';
      const quota = await getQuota(context.db, user, now);
      return {
        messageId,
        conversationId,
        outcome,
        text,
        citations,
        immediateSteps,
        guideIds,
        category,
        quota,
      };
    }
    if (errorCode) {
      const retryAfterSeconds = errorCode === 'model_busy' ? RETRY_AFTER_SECONDS : undefined;
      throw new ApiError(errorCode, 'The answer failed and used no quota', {
        messageId,
        conversationId,
        retryAfterSeconds,
      });
    }
    if (performance.now() >= deadline) {
      throw new ApiError('answer_pending', 'The answer is still pending', { messageId, conversationId });
    }
    await setTimeout(POLLING_INTERVAL_MS);
  }
}
