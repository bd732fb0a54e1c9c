import { number, object } from 'yup';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import { secretSchema } from '../../configuration/variableSchemas.ts';
import type { ServerContext } from '../../context.ts';
import { FileStorage } from './FileStorage.ts';

export const documentsConfigurationSchema = object({
  FILE_ENCRYPTION_SECRET: secretSchema,
  ANALYSIS_TIMEOUT_MS: number().integer().min(1).default(180_000),
});

export interface DocumentContext extends ServerContext {
  fileStorage: FileStorage;
  analysisTimeoutMs: number;
}

export function createDocumentContext(context: ServerContext): DocumentContext {
  const configuration = parseConfiguration(documentsConfigurationSchema, context.environment);
  return {
    ...context,
    fileStorage: new FileStorage(configuration.FILE_ENCRYPTION_SECRET),
    analysisTimeoutMs: configuration.ANALYSIS_TIMEOUT_MS,
  };
}
