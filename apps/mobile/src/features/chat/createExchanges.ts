import type { Message } from '@legal-rights/contracts/messages';
import type { OutgoingQuestion } from './OutboxStore';

/** A question with its answer: one item of the chat's list. */
export interface Exchange {
  key: string;
  questionText: string;
  answer?: Message;
  outgoingQuestion?: OutgoingQuestion;
}

export function createExchanges(
  messages: readonly Message[],
  outgoingQuestion: OutgoingQuestion | undefined,
): Exchange[] {
  const exchanges = messages.flatMap((message, index): Exchange[] => {
    if (message.role === 'user') {
      return messages[index + 1]?.role === 'assistant'
        ? []
        : [{ key: message.id, questionText: message.text }];
    }
    const question = messages[index - 1];
    return [
      {
        key: message.idempotencyKey ?? message.id,
        questionText: question?.role === 'user' ? question.text : '',
        answer: message,
      },
    ];
  });
  if (!outgoingQuestion) return exchanges;

  // A refresh can bring the server's copy of a question that is still in the outbox.
  const { id, request } = outgoingQuestion;
  return [
    ...exchanges.filter(({ key }) => key !== id),
    { key: id, questionText: request.text, outgoingQuestion },
  ];
}
