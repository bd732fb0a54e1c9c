import { runMain } from '../../apps/server/src/process.ts';
import { startDevServer } from './startDevServer.ts';

await runMain(async () => {
  await startDevServer();
});
