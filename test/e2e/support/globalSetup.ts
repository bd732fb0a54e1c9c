import { setup as setUpDatabases } from '../../support/globalSetup.ts';
import { exportWebApp } from './exportApp.ts';
import { serveWebApp } from './serveWebApp.ts';

export default async function setUpRun(): Promise<() => void> {
  await setUpDatabases();
  const webApp = await serveWebApp(await exportWebApp());
  process.env.E2E_APP_URL = webApp.url;
  return webApp.close;
}
