import { spawn } from 'node:child_process';
import { runMain } from '../apps/server/src/process.ts';
import { startDevServer } from './server/startDevServer.ts';
import { watchBackOffice } from './watchBackOffice.ts';

await runMain(async () => {
  const { context, port } = await startDevServer();
  const appPort = context.environment.APP_PORT ?? '8081';
  const metro = spawn('npm', ['start', '--silent', '--workspace', 'dev/app', '--', '--port', appPort], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: `http://localhost:${port}` },
    stdio: ['ignore', 'inherit', 'inherit'],
    // In a process group of its own, one signal reaches npm, its shell and Metro's workers.
    detached: true,
  });
  process.on('exit', () => {
    if (metro.pid && metro.exitCode === null && metro.signalCode === null) process.kill(-metro.pid);
  });
  process.on('SIGHUP', () => process.exit(1));
  metro.on('exit', (exitCode) => {
    console.error(`Metro exited with code ${exitCode}. If port ${appPort} is in use, set APP_PORT.`);
    process.exit(1);
  });
  console.log(`App: http://localhost:${appPort}`);
  // Started after Metro, which must not inherit the NODE_ENV that Vite sets.
  await watchBackOffice({ context, port });
});
