import { runMain } from '../../apps/server/src/process.ts';
import { dropStaleTestDatabases } from './testDatabases.ts';

/** Also reports an unreachable database once, in one line, instead of in every test. */
export function setup(): Promise<void> {
  return runMain(dropStaleTestDatabases);
}
