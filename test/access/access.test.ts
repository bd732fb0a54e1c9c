import { expect, it } from 'vitest';
import {
  assertExpectedStatus,
  createOperatorHeaders,
  SAMPLE_QUESTION,
  sendSample,
  signInCitizen,
} from '../support/routes/index.ts';
import { PUBLIC_SAMPLES } from '../support/routes/publicSamples.ts';
import { setUpRoutes } from './setUpRoutes.ts';

/** Middleware, and the back office's files, which exist only after a build. */
const UNSAMPLED_ROUTE = /^(ALL .*|GET \/assets\/\*|GET \/admin(\/|\/assets\/\*)?)$/;
/** They check a code, a password, a refresh token or a signature in the request itself. */
const SELF_AUTHENTICATING_ROUTE =
  /^POST \/(auth\/.*|delete-account|admin\/api\/session|subscriptions\/notifications\/.*)$/;

const { server, fixture, routes } = await setUpRoutes();
const protectedRoutes = routes.filter(
  ({ name }) => !PUBLIC_SAMPLES[name] && !SELF_AUTHENTICATING_ROUTE.test(name),
);
const { operatorRoutes, citizenRoutes } = Object.groupBy(protectedRoutes, ({ name }) =>
  name.includes(' /admin/') ? 'operatorRoutes' : 'citizenRoutes',
);

server.clock.advanceTime(-13 * 3_600_000);
const expiredCitizen = await signInCitizen(server.context);
server.clock.reset();
const otherCitizen = await signInCitizen(server.context);
const deletedCitizen = await signInCitizen(server.context);
await sendSample(fixture, 'DELETE /me', { credentials: deletedCitizen.headers });

async function expectUnauthorized({ name, createSample }, credentialsByCaller) {
  const sample = await createSample();
  for (const [caller, credentials] of Object.entries({ anonymous: {}, ...credentialsByCaller }))
    expect((await sendSample(fixture, name, { ...sample, credentials })).status, caller).toBe(401);
}

it('has a sample for every registered route', () => {
  const registeredNames = server.app.routes.map(({ method, path }) => `${method} ${path}`);
  expect(new Set(routes.map(({ name }) => name))).toEqual(
    new Set(registeredNames.filter((name) => !UNSAMPLED_ROUTE.test(name))),
  );
});

it.each(routes)('accepts the sample of $name', async ({ name, createSample }) => {
  const sample = await createSample();
  assertExpectedStatus(name, sample, await sendSample(fixture, name, sample));
});

it.each(citizenRoutes)('requires a valid citizen token on $name', (route) =>
  expectUnauthorized(route, {
    malformedToken: { Authorization: 'Bearer malformed' },
    refreshToken: { Authorization: `Bearer ${fixture.citizen.refreshToken}` },
    expiredToken: expiredCitizen.headers,
    deletedCitizen: deletedCitizen.headers,
    operator: fixture.operator.headers,
  }),
);

it.each(operatorRoutes)('refuses a citizen on $name', (route) =>
  expectUnauthorized(route, {
    citizen: fixture.citizen.headers,
    citizenTokenAsCookie: { Cookie: `operator_session=${fixture.citizen.token}` },
  }),
);

it('refuses an expired operator session on every operator route', async () => {
  server.clock.advanceTime(-13 * 3_600_000);
  const credentials = await createOperatorHeaders(server.context, fixture.operator);
  server.clock.reset();
  for (const { name } of operatorRoutes)
    expect((await sendSample(fixture, name, { parameter: fixture.lawyerId, credentials })).status, name).toBe(
      401,
    );
});

it.each([
  ...citizenRoutes.filter(({ name }) => name.includes(':id')),
  {
    name: 'POST /questions',
    createSample: () => ({ body: { text: SAMPLE_QUESTION, conversationId: fixture.conversationId } }),
  },
])('returns 404 for another user’s resource on $name', async ({ name, createSample }) => {
  const sample = await createSample();
  expect((await sendSample(fixture, name, { ...sample, credentials: otherCitizen.headers })).status).toBe(
    404,
  );
  assertExpectedStatus(name, sample, await sendSample(fixture, name, sample));
});

it.each(['GET /assets/files/*', 'GET /admin/assets/*'])(
  'serves no file outside the directory of %s',
  async (name) => {
    for (const parameter of ['..%2fpackage.json', '..%2f..%2fpackage.json', '..%5c..%5cpackage.json', '%00'])
      expect((await sendSample(fixture, name, { parameter })).status, parameter).toBe(404);
  },
);
