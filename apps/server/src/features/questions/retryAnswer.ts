import type { QuestionResponse } from '@legal-rights/contracts/questions';
import type { Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getAnswerMessage } from '../messages/getAnswerMessage.ts';
import { restartAnswer } from '../messages/pendingAnswers.ts';
import { getMessageState } from '../messages/serializeMessage.ts';
import { reserveQuestion } from '../quota/reservations.ts';
import type { QuestionContext } from './questionContext.ts';
import { runAnswerAttempt } from './runAnswerAttempt.ts';
import { waitForAnswer } from './waitForAnswer.ts';

/** Generates a failed answer again. A stored or pending answer is returned regardless of quota and limits. */
export async function retryAnswer(
  context: QuestionContext,
  user: Row<'User'>,
  messageId: string,
): Promise<QuestionResponse> {
  const message = await getAnswerMessage(context.db, user.id, messageId);
  if (message.inputMode === 'document')
    throw new ApiError('conflict', 'A document analysis is retried by a new upload');
  if (getMessageState(message, context.clock.now()).status === 'failed') {
    await runAnswerAttempt(context, user.id, async (scope) => {
      const currentMessage = await getAnswerMessage(scope.transaction, user.id, messageId);
      if (getMessageState(currentMessage, scope.now).status !== 'failed') return undefined;
      return restartAnswer(scope, await reserveQuestion(scope, context.reservationTtlMs), messageId);
    });
  }
  return waitForAnswer(context, user, messageId);
}
