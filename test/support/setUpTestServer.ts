import { afterAll, afterEach } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer.ts';

/** Starts one server for a Vitest file or suite. Fakes are reset after each test; the database is not. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(({ task }) => {
    if (task.result?.state === 'fail')
      console.error(server.logLines.filter((line) => line.includes('"err"')).join(''));
    server.resetFakes();
  });
  afterAll(() => server.close());
  return server;
}
