import { join } from 'node:path';
import { ADMIN_PATH } from '@legal-rights/contracts/admin/session';
import { build, type Rolldown } from 'vite';
import type { RunningServer } from '../apps/server/src/startServer.ts';
import { DEV_OPERATOR } from './seed/seedFeature.ts';

/** Rebuilds the back office on every change. The API serves the output, as in production. */
export async function watchBackOffice({
  context,
  port,
}: Pick<RunningServer, 'context' | 'port'>): Promise<void> {
  const watcher = (await build({
    root: join(import.meta.dirname, '../apps/admin'),
    logLevel: 'warn',
    clearScreen: false,
    build: { watch: {} },
  })) as Rolldown.RolldownWatcher;
  context.resources.defer(() => watcher.close());
  await new Promise<void>((resolve) => {
    watcher.on('event', ({ code }) => {
      if (code === 'END') resolve();
    });
  });
  const { email, password } = DEV_OPERATOR;
  console.log(`Back office: http://localhost:${port}${ADMIN_PATH}/ (email: ${email}, password: ${password})`);
}
