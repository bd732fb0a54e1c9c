import type { Answer } from '@legal-rights/contracts/questions';
import type { ServerContext } from '../../context.ts';
import type { AnswerRequest } from './answerEngine.ts';

/** The entry point of this directory. A rejection fails the message and uses no quota. */
export function answerQuestion(context: ServerContext, request: AnswerRequest): Promise<Answer> {
  return context.answerEngine.generateAnswer(request);
}
