import type { Message } from '@legal-rights/contracts/messages';
import type { QuestionRequest, QuestionResponse } from '@legal-rights/contracts/questions';

/** The fields of an assistant message that `response` determines. */
export function getAnswerFields({
  text,
  outcome,
  citations,
  immediateSteps,
  guideIds,
}: QuestionResponse): Partial<Message> {
  return { status: 'done', errorCode: null, text, outcome, citations, immediateSteps, guideIds };
}

/** Builds the pair of messages that the server stored, so that showing the answer needs no second request. */
export function createMessages(
  idempotencyKey: string,
  request: QuestionRequest,
  response: QuestionResponse,
  createdAt: string,
): [Message, Message] {
  const question: Message = {
    // The response omits the id of the question. The next refresh of the thread brings it.
    id: idempotencyKey,
    conversationId: response.conversationId,
    role: 'user',
    status: 'done',
    text: request.text,
    inputMode: request.inputMode ?? 'text',
    outcome: null,
    idempotencyKey: null,
    errorCode: null,
    citations: [],
    immediateSteps: [],
    guideIds: [],
    rating: null,
    reported: false,
    correction: null,
    createdAt,
  };
  return [
    question,
    { ...question, ...getAnswerFields(response), id: response.messageId, role: 'assistant', idempotencyKey },
  ];
}
