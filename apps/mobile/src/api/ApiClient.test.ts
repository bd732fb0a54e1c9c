import { createTestRuntime } from '../../test/createTestRuntime';
import { createErrorResponse, TEST_SESSION } from '../../test/createTestServices';
import { getFailureMessage } from './errorMessages';

const NEW_TOKENS = { token: 'token-2', refreshToken: 'refresh-2' };

function requireNewToken(request) {
  return request.headers.get('Authorization') === 'Bearer token-2'
    ? Response.json({ plan: 'free' })
    : createErrorResponse(401, 'unauthorized');
}

it('shares one token refresh between concurrent requests', async () => {
  const { runtime, services } = await createTestRuntime();
  services.routes['GET /me'] = requireNewToken;
  services.routes['POST /auth/refresh'] = jest.fn(() => Response.json(NEW_TOKENS));

  const results = await Promise.all([1, 2, 3].map(() => runtime.api.request('GET /me')));

  expect(results).toEqual(Array(3).fill({ ok: true, data: { plan: 'free' } }));
  expect(services.routes['POST /auth/refresh']).toHaveBeenCalledTimes(1);
});

it.each([
  ['a lost connection', undefined, TEST_SESSION.tokens],
  ['a server error', () => createErrorResponse(500, 'internal_error'), TEST_SESSION.tokens],
  ['a 401 page of a proxy', () => new Response('Sign in to Wi-Fi', { status: 401 }), TEST_SESSION.tokens],
  ['a refusal', () => createErrorResponse(401, 'unauthorized'), null],
])('ends the session only when the refresh is refused: %s', async (_cause, handleRefresh, expectedTokens) => {
  const { runtime, services } = await createTestRuntime();
  services.routes['GET /me'] = requireNewToken;
  services.routes['POST /auth/refresh'] = handleRefresh;

  expect((await runtime.api.request('GET /me')).ok).toBe(false);
  expect(runtime.session.get().tokens).toEqual(expectedTokens);
});

it('does not repeat a request with the token of the next user', async () => {
  const { runtime, services } = await createTestRuntime();
  services.routes['POST /questions'] = jest.fn(async () => {
    await runtime.session.set({ phone: '+380990000002', tokens: NEW_TOKENS });
    return createErrorResponse(401, 'unauthorized');
  });

  await runtime.api.request('POST /questions');

  expect(services.routes['POST /questions']).toHaveBeenCalledTimes(1);
});

it.each([
  ['offline', undefined],
  ['timeout', () => new Promise(() => {})],
  ['unexpected', () => new Response('<html>Captive portal</html>')],
  ['rejected', () => createErrorResponse(404, 'not_found')],
])('classifies a failure as %s', async (kind, handleRequest) => {
  const { runtime, services } = await createTestRuntime();
  services.routes['GET /acts'] = handleRequest;

  const result = await runtime.api.requestPublic('GET /acts', {
    timeoutMs: kind === 'timeout' ? 20 : undefined,
  });

  expect(result.failure.kind).toBe(kind);
  expect(runtime.api.isOnline.get()).toBe(kind !== 'offline');
});

it('reports the route template of a failed call, without its id or body', async () => {
  const { runtime, services } = await createTestRuntime();
  services.routes['PATCH /conversations/42'] = () => createErrorResponse(500, 'internal_error');

  await runtime.api.request('PATCH /conversations/:id', { id: '42', json: { title: 'Назва' } });

  expect(services.monitoring.reportFailedCall.mock.calls).toEqual([
    [{ route: 'PATCH /conversations/:id', reason: 'internal_error', status: 500 }],
  ]);
});

it.each([
  [{ code: 'rate_limited', retryAfterSeconds: 20 }, 'за 1 хвилину'],
  [{ code: 'rate_limited', retryAfterSeconds: 180 }, 'за 3 хвилини'],
  [{ code: 'rate_limited', retryAfterSeconds: 5 * 3600 }, 'за 5 годин'],
  [{ code: 'code_of_a_newer_server' }, 'У нас стався збій'],
])('translates %j', (details, expectedText) => {
  expect(getFailureMessage({ kind: 'rejected', status: 429, ...details })).toContain(expectedText);
});
