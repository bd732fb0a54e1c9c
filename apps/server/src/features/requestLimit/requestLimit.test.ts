import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';

const server = await setUpTestServer({
  environment: { RATE_LIMIT_MULTIPLIER: '1', TRUSTED_PROXY_COUNT: '1' },
});

it.each([
  ['GET', '/health/live', 1200, undefined, '192.0.2.1'],
  ['POST', '/provisions/changes', 120, { provisions: [] }, '192.0.2.2'],
])('limits %s %s to %i requests a minute per address', async (method, path, limit, body, address) => {
  const sendFrom = (clientAddress) =>
    server.request(method, path, body, { 'X-Forwarded-For': clientAddress });
  for (let count = 0; count < limit; count++) expect((await sendFrom(address)).status).toBe(200);

  const { status, headers } = await sendFrom(address);
  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await sendFrom('192.0.2.3')).status).toBe(200);
});
