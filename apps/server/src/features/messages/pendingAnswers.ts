import type { ErrorCode } from '@legal-rights/contracts/errors';
import type { InputMode } from '@legal-rights/contracts/messages';
import type { Answer } from '@legal-rights/contracts/questions';
import type { ServerContext } from '../../context.ts';
import type { Row } from '../../database/database.ts';
import type { UserTransaction } from '../../database/runUserTransaction.ts';
import { commitReservation, releaseReservation } from '../quota/reservations.ts';

/** One attempt to fill an assistant message. Settling an attempt twice, or a superseded one, has no effect. */
export interface PendingAnswer {
  messageId: string;
  reservationId: string;
}

const SETTLED_COLUMNS = { reservationId: null, pendingUntil: null };

/** Appends a question and its pending answer to `conversation`, which must be read in the same transaction. */
export async function createPendingAnswer(
  { transaction, user, now }: UserTransaction,
  reservation: Row<'QuotaReservation'>,
  conversation: Row<'Conversation'>,
  question: { text: string; inputMode: InputMode; idempotencyKey?: string },
): Promise<PendingAnswer> {
  const { Conversation, Message } = transaction.orm.public;
  const position = conversation.messageCount;
  const columns = {
    conversationId: conversation.id,
    userId: user.id,
    inputMode: question.inputMode,
    createdAt: now,
  };
  await Conversation.where({ id: conversation.id }).updateAndCount({
    messageCount: position + 2,
    updatedAt: now,
  });
  await Message.select('id').create({
    ...columns,
    position,
    role: 'user',
    status: 'done',
    text: question.text,
  });
  const message = await Message.select('id').create({
    ...columns,
    position: position + 1,
    role: 'assistant',
    status: 'pending',
    text: '',
    idempotencyKey: question.idempotencyKey ?? null,
    reservationId: reservation.id,
    pendingUntil: reservation.expiresAt,
  });
  return { messageId: message.id, reservationId: reservation.id };
}

/** Makes a failed answer pending again. */
export async function restartAnswer(
  { transaction }: UserTransaction,
  reservation: Row<'QuotaReservation'>,
  messageId: string,
): Promise<PendingAnswer> {
  await transaction.orm.public.Message.where({ id: messageId }).updateAndCount({
    status: 'pending',
    errorCode: null,
    reservationId: reservation.id,
    pendingUntil: reservation.expiresAt,
  });
  return { messageId, reservationId: reservation.id };
}

export async function failAnswer(
  scope: UserTransaction,
  { messageId, reservationId }: PendingAnswer,
  errorCode: ErrorCode,
): Promise<void> {
  await releaseReservation(scope, reservationId);
  await scope.transaction.orm.public.Message.where({ id: messageId, reservationId }).updateAndCount({
    ...SETTLED_COLUMNS,
    status: 'failed',
    errorCode,
  });
}

/** Stores the answer and charges quota for the outcome `answered`. Returns false when the attempt has expired. */
export async function completeAnswer(
  scope: UserTransaction,
  pendingAnswer: PendingAnswer,
  answer: Answer,
  latencyMs: number,
): Promise<boolean> {
  const { Conversation, Message } = scope.transaction.orm.public;
  const { messageId, reservationId } = pendingAnswer;
  const { text, citations, immediateSteps, guideIds, outcome, category } = answer;
  const [message] = await Message.where({ id: messageId, reservationId })
    // After this time, another question may have used the reserved quota.
    .where((row) => row.pendingUntil.gt(scope.now))
    .select('conversationId')
    .updateAll({
      ...SETTLED_COLUMNS,
      status: 'done',
      text,
      citations,
      immediateSteps,
      guideIds,
      outcome,
      latencyMs,
    });
  if (message && outcome === 'answered') {
    await commitReservation(scope, reservationId);
    await Conversation.where({ id: message.conversationId, category: null }).updateAndCount({ category });
  } else {
    await releaseReservation(scope, reservationId);
  }
  return message !== undefined;
}

/** Records the failures of crashed servers. Reads already treat these rows as expired. */
export async function failExpiredAnswers(context: ServerContext): Promise<void> {
  const { Message, QuotaReservation } = context.db.orm.public;
  const now = context.clock.now();
  await Message.where((message) => message.pendingUntil.lte(now)).updateAndCount({
    ...SETTLED_COLUMNS,
    status: 'failed',
    errorCode: 'answer_timeout' satisfies ErrorCode,
  });
  await QuotaReservation.where((reservation) => reservation.expiresAt.lte(now)).deleteAndCount();
}
