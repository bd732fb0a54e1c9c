import type { AppServices } from '../src/runtime/services';
import { createTestBilling, createTestMicrophone } from './createTestDevices';
import { createTestLocation } from './createTestLocation';

type RouteHandler = (request: Request) => Response | Promise<Response>;

export interface TestServices extends AppServices {
  /** Handlers by method and path, such as `GET /me`. Any other request fails as a lost connection does. */
  routes: Record<string, RouteHandler>;
  storedItems: Map<string, string>;
}

export const TEST_SESSION = {
  phone: '+380990000001',
  tokens: { token: 'token-1', refreshToken: 'refresh-1' },
};

export function createErrorResponse(status: number, code: string, details = {}): Response {
  return Response.json({ error: { code, message: 'Server message', ...details } }, { status });
}

/** In-memory services. A second `AppRuntime.create` with the same services is a restart of the app. */
export function createTestServices(overrides: Partial<AppServices> = {}): TestServices {
  const routes: TestServices['routes'] = {};
  const storedItems = new Map<string, string>();
  let uuidCount = 0;
  return {
    routes,
    storedItems,
    apiUrl: 'https://api.example.com',
    async fetch(request) {
      const handleRequest = routes[`${request.method} ${new URL(request.url).pathname}`];
      if (!handleRequest) throw new Error('Network request failed');
      return handleRequest(request);
    },
    getCurrentTime: () => new Date('2027-01-08T10:00:00Z'),
    createUuid: () => `uuid-${++uuidCount}`,
    copyText: jest.fn(async () => true),
    openUrl: jest.fn(async () => true),
    openStorage: async () => ({
      listKeys: async () => [...storedItems.keys()],
      readItem: async (key) => storedItems.get(key) ?? null,
      writeItem: async (key, value) => void storedItems.set(key, value),
      removeItems: async (keys) => keys.forEach((key) => storedItems.delete(key)),
    }),
    network: { subscribe: jest.fn() },
    notifications: {
      hasPermission: jest.fn(() => Promise.resolve(true)),
      requestPermission: jest.fn(),
      replaceNotifications: jest.fn(),
      subscribeToTaps: jest.fn(),
    },
    monitoring: { setUserId: jest.fn(), reportError: jest.fn(), reportFailedCall: jest.fn() },
    billing: createTestBilling(),
    microphone: createTestMicrophone(),
    pageImages: { saveImage: jest.fn(), listImageUris: () => [] },
    temporaryFiles: { readFile: jest.fn(async () => new Blob(['content'])), deleteFile: jest.fn() },
    openSettings: jest.fn(async () => {}),
    location: createTestLocation(),
    smsComposer: { composeMessage: jest.fn(async () => 'sent') },
    vibrate: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    ...overrides,
  } as TestServices;
}
