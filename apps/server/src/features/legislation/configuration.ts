import { homedir } from 'node:os';
import { join } from 'node:path';
import { RADA_API_URL } from '@legal-rights/legislation/sources';
import { number, object, string } from 'yup';

export const legislationConfigurationSchema = object({
  LEGISLATION_SOURCE: string().default(RADA_API_URL),
  EMBEDDING_MODEL_DIRECTORY: string().default(join(homedir(), '.cache', 'legal-rights-assistant', 'models')),
  EMBEDDING_THREAD_COUNT: number().integer().min(1).default(2),
});
