import type { Logger } from 'pino';
import { createOpenAiChatModel } from '../../../apps/server/src/adapters/chatModel/openAiChatModel.ts';
import type { Environment } from '../../../apps/server/src/configuration/parseConfiguration.ts';
import type { IndexProvider } from '../../../apps/server/src/features/answers/runAnswerPipeline.ts';
import type { DocumentAnalyzer } from '../../../apps/server/src/features/documents/documentAnalyzer.ts';
import { ModelDocumentAnalyzer } from '../../../apps/server/src/features/documents/model/ModelDocumentAnalyzer.ts';
import { extractiveDocumentAnalyzer } from './extractiveDocumentAnalyzer.ts';

export function createDevDocumentAnalyzer(
  legislation: IndexProvider,
  { environment, logger }: { environment: Environment; logger: Pick<Logger, 'error'> },
): DocumentAnalyzer {
  return environment.CHAT_MODEL_URL
    ? new ModelDocumentAnalyzer(legislation, createOpenAiChatModel(environment), logger)
    : extractiveDocumentAnalyzer;
}
