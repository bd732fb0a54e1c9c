import type { BaseContext } from '../../../apps/server/src/context.ts';
import { storeCode } from '../../../apps/server/src/features/auth/verificationCodes.ts';
import { generatePhone, signInCitizen } from './routeFixture.ts';
import type { RouteSamples, SampleRequest } from './sampleRequest.ts';

const CODE = '204816';
const EMAIL = 'citizen@example.com';

async function createSignInCode(context: BaseContext, phone: string): Promise<Record<string, string>> {
  await storeCode(context, { subject: phone, target: phone, code: CODE });
  return { phone, code: CODE };
}

async function createRefreshRequest({ context }: { context: BaseContext }): Promise<SampleRequest> {
  return { body: { refreshToken: (await signInCitizen(context)).refreshToken } };
}

export const ACCOUNT_SAMPLES: RouteSamples = {
  'POST /auth/code': () => ({ body: { phone: generatePhone() } }),
  'POST /auth/verify': async ({ context }) => ({ body: await createSignInCode(context, generatePhone()) }),
  'POST /auth/refresh': createRefreshRequest,
  'POST /auth/sign-out': createRefreshRequest,
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { displayName: 'Олена' } }),
  'DELETE /me': async ({ context }) => ({ credentials: (await signInCitizen(context)).headers }),
  'POST /me/email/code': () => ({ body: { email: EMAIL } }),
  'PUT /me/email': async ({ context, citizen }) => {
    await storeCode(context, { subject: citizen.userId, target: EMAIL, code: CODE });
    return { body: { email: EMAIL, code: CODE } };
  },
  'DELETE /me/email': () => ({}),
  'POST /delete-account': async ({ context, url }) => ({
    body: new URLSearchParams(await createSignInCode(context, (await signInCitizen(context)).phone)),
    headers: { Origin: url },
  }),
  'POST /subscriptions': ({ citizen }) => ({
    body: { store: 'google', productId: 'pro_yearly', receipt: `dev:${citizen.userId}` },
  }),
  'GET /subscriptions/current': () => ({}),
  // The development store signs no notification.
  'POST /subscriptions/notifications/:store': () => ({
    parameter: 'apple',
    body: { signedPayload: 'unsigned' },
    expectedStatus: 401,
  }),
};
