import { test as base, expect } from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '../../support/startTestServer.ts';
import { seedStorage } from './deviceStorage.ts';

interface TestFixtures {
  /** The real API on its own database. Its clock and fakes are reset after each test. */
  server: TestServer;
  /** Starts a session and stores it in the browser. Call it before the first `page.goto`. */
  signIn: TestServer['signIn'];
  freeUser: TestUser;
  proUser: TestUser;
}

interface WorkerFixtures {
  /** Set with `test.use({ serverOptions })` at the top of a file, which then gets a server of its own. */
  serverOptions: TestServerOptions;
  workerServer: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  workerServer: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer(serverOptions);
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, use) => {
    await use(workerServer);
    workerServer.resetFakes();
  },
  baseURL: process.env.E2E_APP_URL,
  context: async ({ context, server }, use) => {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.text().startsWith('[monitoring] error')) errors.push(message.text());
    });
    await context.addInitScript((apiUrl) => Object.assign(window, { API_URL: apiUrl }), server.url);
    await use(context);
    expect(errors, 'uncaught and reported errors of the app').toEqual([]);
  },
  signIn: async ({ context, server }, use) => {
    await use(async (options) => {
      const user = await server.signIn(options);
      const { phone, token, refreshToken } = user;
      await seedStorage(context, 'device/values/session', { phone, tokens: { token, refreshToken } });
      return user;
    });
  },
  freeUser: async ({ signIn }, use) => use(await signIn()),
  proUser: async ({ signIn }, use) => use(await signIn({ plan: 'pro' })),
});

export { expect };
