import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeEach, expect, it } from 'vitest';
import { signInOperator } from '../../../../../test/support/operators.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { createOperator, deactivateOperator, resetOperatorPassword } from './operatorAccounts.ts';

const server = await setUpTestServer({
  environment: { TRUSTED_PROXY_COUNT: '1', RATE_LIMIT_MULTIPLIER: '1' },
});
const initialOperators = await server.context.db.orm.public.Operator.all();
const operator = await signInOperator(server);

const protectedRoutes = [...new Set(server.app.routes.map(({ method, path }) => `${method} ${path}`))]
  .filter((route) => route.includes(' /admin/api/') && route !== 'POST /admin/api/session')
  .map((route) => route.replace(':id', randomUUID()).split(' '));

function postSession(email, password) {
  return server.request('POST', '/admin/api/session', { email, password });
}

beforeEach(() => server.context.pool.query('DELETE FROM "RateLimit"'));

it('has no default account', () => {
  expect(initialOperators).toEqual([]);
});

it('signs in with the password that the command printed, and sets a protected cookie', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['apps/server/src/commands/manageOperator.ts', 'create', 'New@Example.com', 'Нова', 'Операторка'],
    { env: { DATABASE_URL: server.context.configuration.DATABASE_URL } },
  );
  const password = /Password: (\S+)/.exec(stdout)[1];
  const { body, headers } = await postSession(' NEW@example.com', `${password} `);

  expect(body.fullName).toBe('Нова Операторка');
  expect(headers.get('Set-Cookie').split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/admin/api']),
  );
  expect(server.logLines.join()).not.toContain(password);
});

it('refuses a second operator with the same email', async () => {
  await expect(createOperator(server.context, operator)).rejects.toThrow('exists');
});

it('gives the same response to a wrong password and an unknown email', async () => {
  const { status, body } = await postSession(operator.email, 'wrong');
  expect([status, body.error.code]).toEqual([401, 'credentials_invalid']);
  expect(await postSession('unknown@example.com', 'wrong')).toMatchObject({ status, body });
});

it('limits sign-in attempts per address', async () => {
  await postSession(operator.email, 'wrong');
  await server.context.pool.query('UPDATE "RateLimit" SET points = 20');
  expect((await postSession(operator.email, operator.password)).status).toBe(429);
});

it("opens no route to a citizen's token, and no citizen route to an operator", async () => {
  const { request, token } = await server.signIn();
  expect(protectedRoutes.length).toBeGreaterThan(10);
  for (const [method, path] of protectedRoutes) {
    const { status } = await request(method, path, undefined, { Cookie: `operator_session=${token}` });
    expect(status, `${method} ${path}`).toBe(401);
  }
  const headers = { Cookie: operator.cookie, Authorization: `Bearer ${operator.cookie.split('=')[1]}` };
  expect((await server.request('GET', '/me', undefined, headers)).status).toBe(401);
});

it("refuses every change without the session's own CSRF token", async () => {
  const { csrfToken } = (await postSession(operator.email, operator.password)).body;
  for (const [method, path] of protectedRoutes.filter(([method]) => method !== 'GET')) {
    for (const headers of [{}, { 'X-CSRF-Token': csrfToken }]) {
      const { status } = await server.request(method, path, {}, { Cookie: operator.cookie, ...headers });
      expect(status, `${method} ${path}`).toBe(403);
    }
  }
});

it.each([
  ['sign-out', ({ request }) => request('DELETE', '/session'), 200],
  ['a password reset', ({ email }) => resetOperatorPassword(server.context, email, 'replacement'), 401],
  ['deactivation', ({ email }) => deactivateOperator(server.context, email), 401],
  ['12 hours', () => server.clock.advanceTime(12 * 3_600_000), 200],
])('ends the session after %s', async (_name, endSession, expectedSignInStatus) => {
  const account = await signInOperator(server);
  expect((await account.request('GET', '/session')).status).toBe(200);
  await endSession(account);
  expect((await account.request('GET', '/session')).status).toBe(401);
  expect((await postSession(account.email, account.password)).status).toBe(expectedSignInStatus);
});
