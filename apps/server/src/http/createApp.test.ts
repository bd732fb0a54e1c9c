import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer.ts';
import { FEATURES } from '../features/index.ts';
import { publicAccess } from './access.ts';

const MARKER = 'private-marker';
const health = { isReady: true, details: { itemCount: 7 } };
const failingRoute = {
  method: 'GET',
  path: '/failure/:value',
  access: publicAccess,
  handleRequest() {
    throw new Error(`${MARKER}\n    at ${MARKER}`, { cause: new TypeError(MARKER) });
  },
};
const server = await setUpTestServer({
  features: [{ name: 'Test', createRoutes: () => [failingRoute], getHealth: () => health }],
});
const routes = FEATURES.flatMap((feature) => feature.createRoutes?.(server.context) ?? []);

it('keeps URLs and error messages out of the response and the log', async () => {
  const { status, body } = await server.request('GET', `/failure/${MARKER}?text=${MARKER}`);
  server.context.logger.error(new Error(MARKER));
  expect([status, body.error.code]).toEqual([500, 'internal_error']);
  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      route: '/failure/:value',
      err: expect.objectContaining({ stack: expect.stringContaining('handleRequest') }),
    }),
  );
  expect(JSON.stringify([body, server.logLines])).not.toContain(MARKER);
});

it('sets security headers, also on errors', async () => {
  const { status, headers } = await server.request('GET', '/unknown');
  expect(status).toBe(404);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

it('describes every route in the OpenAPI document', async () => {
  const { paths } = (await server.request('GET', '/openapi.json')).body;
  for (const { method, path, summary } of routes.filter((route) => !route.openApi?.hide)) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary).toBe(summary);
  }
  expect(
    paths['/questions'].post.requestBody.content['application/json'].schema.properties.text.maxLength,
  ).toBe(2000);
});

it('is alive but not ready while a feature is not ready', async () => {
  expect(await server.request('GET', '/health')).toMatchObject({ status: 200, body: { itemCount: 7 } });
  health.isReady = false;
  expect((await server.request('GET', '/health/ready')).status).toBe(503);
  expect((await server.request('GET', '/health/live')).status).toBe(200);
});
