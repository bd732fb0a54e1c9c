import type { QuestionRequest, QuestionResponse } from '@legal-rights/contracts/questions';
import type { Queryable, Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { createConversation } from '../conversations/createConversation.ts';
import { getConversation } from '../conversations/getConversation.ts';
import { createPendingAnswer } from '../messages/pendingAnswers.ts';
import { assertProPlan } from '../quota/plan.ts';
import { reserveQuestion } from '../quota/reservations.ts';
import type { QuestionContext } from './questionContext.ts';
import { retryAnswer } from './retryAnswer.ts';
import { runAnswerAttempt } from './runAnswerAttempt.ts';
import { waitForAnswer } from './waitForAnswer.ts';

type Question = QuestionRequest & { idempotencyKey?: string };

/** Returns the id of the answer that an earlier request with the same `idempotencyKey` created. */
async function findAnswerId(
  db: Queryable,
  userId: string,
  { idempotencyKey, text }: Question,
): Promise<string | undefined> {
  const { Message } = db.orm.public;
  const answer =
    idempotencyKey &&
    (await Message.where({ userId, idempotencyKey }).select('id', 'conversationId', 'position').first());
  if (!answer) return undefined;
  const question = await Message.where({
    conversationId: answer.conversationId,
    position: answer.position - 1,
  }).first();
  if (question?.text !== text)
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key was used with a different text');
  return answer.id;
}

export async function askQuestion(
  context: QuestionContext,
  user: Row<'User'>,
  question: Question,
): Promise<QuestionResponse> {
  const answerId = await findAnswerId(context.db, user.id, question);
  if (answerId) return retryAnswer(context, user, answerId);

  const { conversationId, text, category = null, inputMode = 'text', idempotencyKey } = question;
  if (inputMode === 'voice') assertProPlan(user, context.clock.now(), 'voice_locked');
  const attempt = await runAnswerAttempt(context, user.id, async (scope) => {
    if (await findAnswerId(scope.transaction, user.id, question)) return undefined;
    const conversation = conversationId
      ? await getConversation(scope.transaction, user.id, conversationId)
      : await createConversation(scope, { title: text, category, kind: 'chat' });
    const reservation = await reserveQuestion(scope, context.reservationTtlMs);
    return createPendingAnswer(scope, reservation, conversation, { text, inputMode, idempotencyKey });
  });
  // Without an attempt, a concurrent request stored the same key first, and the repeated call finds it.
  return attempt ? waitForAnswer(context, user, attempt.messageId) : askQuestion(context, user, question);
}
