import type { Message, RatingRequest, ReportRequest } from '@legal-rights/contracts/messages';
import { secondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import { getAnswerMessage } from './getAnswerMessage.ts';
import { serializeMessage, type MessageRecord } from './serializeMessage.ts';

const REPORT_LIMIT: RateLimit = { name: 'reports_per_day', points: 30, durationSeconds: secondsInDay };

async function getCompletedAnswer(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<MessageRecord> {
  const message = await getAnswerMessage(context.db, userId, messageId);
  if (message.status !== 'done')
    throw new ApiError('conflict', `status must be done, but is ${message.status}`);
  return message;
}

export async function rateAnswer(
  context: ServerContext,
  userId: string,
  messageId: string,
  { rating }: RatingRequest,
): Promise<Message> {
  const message = await getCompletedAnswer(context, userId, messageId);
  await context.db.orm.public.Message.where({ id: messageId }).updateAndCount({ rating });
  return serializeMessage({ ...message, rating }, context.clock.now());
}

/** An answer has one report. Repeating the request leaves the first one and its review unchanged. */
export async function reportAnswer(
  context: ServerContext,
  userId: string,
  messageId: string,
  { reason, comment }: ReportRequest,
): Promise<Message> {
  const message = await getCompletedAnswer(context, userId, messageId);
  await consumeRateLimit(context, REPORT_LIMIT, userId);
  const now = context.clock.now();
  const report = await context.db.orm.public.Report.upsert({
    create: { messageId, reason, comment: comment || null, createdAt: now },
    update: { messageId },
    conflictOn: ['messageId'],
  });
  return serializeMessage({ ...message, report }, now);
}
