import type { ServerContext } from '../../context.ts';
import type { AnswerRequest } from '../answers/answerEngine.ts';
import { formatAnalysis } from '../documents/formatAnalysis.ts';
import { parseAnalysis } from '../documents/storedAnalysis.ts';
import { getAnswerMessage } from '../messages/getAnswerMessage.ts';

const MAX_CONTEXT_MESSAGE_COUNT = 10;

/** Reads what precedes the answer `messageId`, so a retry ignores the questions that were asked after it. */
export async function loadAnswerRequest(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<Omit<AnswerRequest, 'signal'>> {
  const { DocumentUpload, Message } = context.db.orm.public;
  const { conversation, conversationId, position } = await getAnswerMessage(context.db, userId, messageId);
  const messages = await Message.where({ conversationId, status: 'done' })
    .where((message) => message.position.lt(position))
    .orderBy((message) => message.position.desc())
    .select('role', 'text')
    .limit(MAX_CONTEXT_MESSAGE_COUNT)
    .all();
  const document =
    conversation.kind === 'document'
      ? await DocumentUpload.where({ conversationId }).select('ocrText', 'analysis').first()
      : null;
  const analysis = parseAnalysis(document?.analysis);
  return {
    // An upload without a question has an empty user message.
    messages: messages.filter(({ text }) => text !== '').toReversed(),
    category: conversation.category ?? 'general',
    documentText: document?.ocrText ?? undefined,
    documentAnalysisText: analysis && formatAnalysis(analysis),
  };
}
