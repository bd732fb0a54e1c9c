import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';
import { citizenAccess } from './citizenAccess.ts';

const server = await setUpTestServer();

it('returns the same columns of User as Prisma', async () => {
  const { token, userId } = await server.signIn({ plan: 'pro' });
  const http = { req: { header: () => `Bearer ${token}` }, set() {} };
  expect(await citizenAccess.authenticateRequest(server.context, http)).toEqual(
    await server.context.db.orm.public.User.first({ id: userId }),
  );
});

it('refuses a token that expires after its first use', async () => {
  const user = await server.signIn();
  expect((await user.request('GET', '/me')).status).toBe(200);
  server.clock.advanceTime(15 * 60_000);
  expect((await user.request('GET', '/me')).status).toBe(401);
});
