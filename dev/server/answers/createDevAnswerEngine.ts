import { createOpenAiChatModel } from '../../../apps/server/src/adapters/chatModel/openAiChatModel.ts';
import type { DatabaseContext } from '../../../apps/server/src/context.ts';
import type { AnswerEngine } from '../../../apps/server/src/features/answers/answerEngine.ts';
import { ModelAnswerEngine } from '../../../apps/server/src/features/answers/model/ModelAnswerEngine.ts';
import type { IndexProvider } from '../../../apps/server/src/features/answers/runAnswerPipeline.ts';
import { ExtractiveAnswerEngine } from './ExtractiveAnswerEngine.ts';

export function createDevAnswerEngine(
  legislation: IndexProvider,
  { environment, clock }: Pick<DatabaseContext, 'environment' | 'clock'>,
): AnswerEngine {
  return environment.CHAT_MODEL_URL
    ? new ModelAnswerEngine(legislation, createOpenAiChatModel(environment), clock)
    : new ExtractiveAnswerEngine(legislation);
}
