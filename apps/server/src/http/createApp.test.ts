import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { createApiClient } from '../../../../test/support/createApiClient.ts';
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

it('refuses a missing, malformed, expired or deleted user’s token on every protected route', async () => {
  const expiredUser = await server.signIn();
  server.clock.advanceTime(16 * 60_000);
  const deletedUser = await server.signIn();
  await deletedUser.request('DELETE', '/me');
  for (const { method, path } of routes.filter(
    ({ access }) => Object.keys(access.securitySchemes).length > 0,
  )) {
    for (const token of [undefined, 'malformed', expiredUser.token, deletedUser.token]) {
      const { status } = await createApiClient(server.url, token)(
        method,
        path,
        method === 'GET' ? undefined : {},
      );
      expect([401, 403], `${method} ${path}`).toContain(status);
    }
  }
});

it.each(routes.filter((route) => route.body ?? route.query ?? route.params))(
  'never returns 500 from $method $path',
  async (route) => {
    const user = await server.signIn({ plan: 'pro' });
    const { body: answer } = await user.request('POST', '/questions', { text: 'Запитання' });
    const id = route.path.startsWith('/messages') ? answer.messageId : answer.conversationId;
    const strings = fc.oneof(
      fc.constantFrom('a\0b', '\ud800', '9'.repeat(30), '-1', "'%", id),
      fc.string({ unit: 'binary' }),
    );
    const values = fc.oneof(strings, fc.jsonValue(), fc.constant({ toString: 1, constructor: 1 }));
    const createRecords = (schema, arbitrary) =>
      fc.record(Object.fromEntries(Object.keys(schema?.fields ?? {}).map((key) => [key, arbitrary])), {
        requiredKeys: [],
      });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(id, id, id, '%00', '%ff', '1'),
        createRecords(route.query, strings),
        fc.oneof({ arbitrary: createRecords(route.body, values), weight: 4 }, values),
        async (parameter, query, body) => {
          const path = `${route.path.replace(/:\w+/g, parameter)}?${new URLSearchParams(query)}`;
          expect((await user.request(route.method, path, route.body && body)).status).not.toBe(500);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  },
);

it.each([
  ['malformed', '{"phone":', 400],
  ['deeply nested', `{"phone":${'['.repeat(15_000)}${']'.repeat(15_000)}}`, 400],
  ['oversized', JSON.stringify({ phone: '1'.repeat(40_000) }), 413],
])('refuses a body that is %s', async (_name, json, status) => {
  const response = await server.request('POST', '/auth/code', new Blob([json], { type: 'application/json' }));
  expect(response).toMatchObject({ status, body: { error: { code: expect.any(String) } } });
});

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
