import { execFileSync } from 'node:child_process';
import { setup as setUpDatabases } from '../../support/globalSetup.ts';
import { exportWebApp, ROOT_DIRECTORY } from './exportApp.ts';
import { serveWebApp } from './serveWebApp.ts';

export default async function setUpRun(): Promise<() => void> {
  await setUpDatabases();
  execFileSync('npm', ['run', 'build', '-w', 'apps/admin'], { cwd: ROOT_DIRECTORY });
  const webApp = await serveWebApp(await exportWebApp());
  process.env.E2E_APP_URL = webApp.url;
  return webApp.close;
}
