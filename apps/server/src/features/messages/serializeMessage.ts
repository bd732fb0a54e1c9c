import type { ErrorCode } from '@legal-rights/contracts/errors';
import type { Citation } from '@legal-rights/contracts/legislation';
import type { Message } from '@legal-rights/contracts/messages';
import type { Row } from '../../database/database.ts';

export type MessageRecord = Row<'Message'> & { report: Row<'Report'> | null };

/** A message that a crashed server left pending reads as failed, even before the job has updated it. */
export function getMessageState(
  message: Pick<Row<'Message'>, 'status' | 'errorCode' | 'pendingUntil'>,
  now: Date,
): Pick<Message, 'status' | 'errorCode'> {
  return message.pendingUntil && message.pendingUntil <= now
    ? { status: 'failed', errorCode: 'answer_timeout' }
    : { status: message.status, errorCode: message.errorCode as ErrorCode | null };
}

export function serializeMessage(message: MessageRecord, now: Date): Message {
  const { report } = message;
  return {
    id: message.id,
    conversationId: message.conversationId,
    role: message.role,
    ...getMessageState(message, now),
    text: message.text,
    inputMode: message.inputMode,
    outcome: message.outcome,
    idempotencyKey: message.idempotencyKey,
    citations: message.citations as Citation[],
    immediateSteps: [...message.immediateSteps],
    guideIds: [...message.guideIds],
    rating: message.rating,
    reported: report !== null,
    correction:
      report?.correction && report.reviewedAt
        ? { text: report.correction, createdAt: report.reviewedAt.toISOString() }
        : null,
    createdAt: message.createdAt.toISOString(),
  };
}
