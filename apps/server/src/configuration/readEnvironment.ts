import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from './parseConfiguration.ts';

const ENV_FILE_URL = new URL('../../../../.env', import.meta.url);

/** The process environment over the repository's `.env`. An empty variable counts as unset. */
export function readEnvironment(): Environment {
  const fileVariables = existsSync(ENV_FILE_URL) ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8')) : {};
  return Object.fromEntries(
    Object.entries({ ...fileVariables, ...process.env }).filter(([, value]) => value),
  );
}
