import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../../../test/support/createApiClient.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';

const PHONE = '+380671234567';
const REVIEWER = { phone: '+380500000000', code: '804719' };
const MINUTE_MS = 60_000;

const server = await setUpTestServer({
  environment: {
    RATE_LIMIT_MULTIPLIER: '1',
    TRUSTED_PROXY_COUNT: '1',
    SMS_FOREIGN_DAILY_LIMIT: '2',
    REVIEWER_PHONE: REVIEWER.phone,
    REVIEWER_CODE: REVIEWER.code,
  },
});

const requestCode = (phone = PHONE, headers = {}) => server.request('POST', '/auth/code', { phone }, headers);
const verifyCode = (code = server.mailer.getLastCode(PHONE), phone = PHONE) =>
  server.request('POST', '/auth/verify', { phone, code });
const getWrongCode = () => (server.mailer.getLastCode(PHONE) === '000000' ? '000001' : '000000');
const refreshTokens = ({ refreshToken }) => server.request('POST', '/auth/refresh', { refreshToken });
const getProfile = ({ token }) => createApiClient(server.url, token)('GET', '/me');

beforeEach(() => server.context.pool.query('DELETE FROM "RateLimit"; DELETE FROM "VerificationCode"'));

describe('codes', () => {
  it('signs different spellings of a number in to one account', async () => {
    await requestCode('067 123-45-67');
    const firstProfile = await getProfile((await verifyCode(undefined, '(067)1234567')).body);
    await requestCode('380671234567');
    const secondProfile = await getProfile((await verifyCode(undefined, '+380 67 123 45 67')).body);
    expect(firstProfile.body).toMatchObject({
      phone: PHONE,
      plan: 'free',
      quota: { limit: 3, remaining: 3 },
    });
    expect(secondProfile.body.id).toBe(firstProfile.body.id);
  });

  it('accepts a code once under concurrent requests', async () => {
    await requestCode();
    const responses = await Promise.all([verifyCode(), verifyCode(), verifyCode()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('rejects a code after 5 minutes', async () => {
    await requestCode();
    server.clock.advanceTime(5 * MINUTE_MS);
    expect((await verifyCode()).body.error.code).toBe('code_expired');
  });

  it('allows 5 concurrent guesses and keeps the count across a new code and the cleanup job', async () => {
    await requestCode();
    const responses = await Promise.all(Array.from({ length: 12 }, () => verifyCode(getWrongCode())));
    expect(responses.filter(({ body }) => body.error.code === 'code_invalid')).toHaveLength(5);

    server.clock.advanceTime(30 * MINUTE_MS);
    await server.runJob('delete-expired-credentials');
    await requestCode();
    expect((await verifyCode()).body.error.code).toBe('code_attempts_exceeded');

    server.clock.advanceTime(31 * MINUTE_MS);
    await requestCode();
    expect((await verifyCode()).status).toBe(200);
  });

  it('responds identically for an existing and an unknown account', async () => {
    const user = await server.signIn();
    expect((await requestCode(user.phone)).body).toEqual((await requestCode('+380931112233')).body);
  });

  it.each([
    ['user@example.com', 'phone_invalid'],
    ['+380442345678', 'phone_not_supported'],
    ['+380900312345', 'phone_not_supported'],
    ['+2348021234567', 'phone_not_supported'],
  ])('refuses %s with %s', async (phone, code) => {
    expect(await requestCode(phone)).toMatchObject({ status: 400, body: { error: { code } } });
    expect(server.mailer.messages).toEqual([]);
  });

  it('keeps the previous code and the rate limit when delivery fails', async () => {
    await requestCode();
    server.mailer.error = new Error(`Recipient ${PHONE} rejected`);
    for (let index = 0; index < 4; index++)
      expect((await requestCode()).body.error.code).toBe('code_delivery_failed');
    expect((await verifyCode()).status).toBe(200);
    expect(server.logLines.join()).not.toContain(PHONE.slice(1));
  });

  it('signs the store reviewer in without sending a code', async () => {
    await requestCode(REVIEWER.phone);
    expect((await verifyCode('111111', REVIEWER.phone)).status).toBe(400);
    expect((await verifyCode(REVIEWER.code, REVIEWER.phone)).status).toBe(200);
    expect(server.mailer.messages).toEqual([]);
  });
});

describe('rate limits', () => {
  it('limits codes per number', async () => {
    for (let index = 0; index < 3; index++) await requestCode();
    const response = await requestCode();
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(server.mailer.messages).toHaveLength(3);
  });

  it('limits codes per foreign country without affecting Ukraine', async () => {
    for (const phone of ['+48512345671', '+48512345672']) expect((await requestCode(phone)).status).toBe(200);
    expect((await requestCode('+48512345673')).status).toBe(429);
    expect((await requestCode()).status).toBe(200);
  });

  it('limits codes per IPv6 /64 and ignores hops before the trusted proxy', async () => {
    for (let index = 10; index < 42; index++) {
      await requestCode(`+3806712345${index}`, { 'X-Forwarded-For': `192.0.2.${index}, 2001:db8::${index}` });
    }
    expect(server.mailer.messages).toHaveLength(30);
    expect((await requestCode(PHONE, { 'X-Forwarded-For': '2001:db8:1::1' })).status).toBe(200);
  });
});

describe('sessions', () => {
  it('refreshes an expired access token', async () => {
    const user = await server.signIn();
    server.clock.advanceTime(16 * MINUTE_MS);
    expect((await getProfile(user)).status).toBe(401);
    expect((await getProfile((await refreshTokens(user)).body)).status).toBe(200);
  });

  it('repeats a refresh whose response was lost a day earlier', async () => {
    const user = await server.signIn();
    await refreshTokens(user);
    server.clock.advanceTime(24 * 60 * MINUTE_MS);
    expect((await getProfile((await refreshTokens(user)).body)).status).toBe(200);
  });

  it.each([
    ['access', getProfile],
    ['refresh', refreshTokens],
  ])('revokes the session on reuse after the new %s token was used', async (_kind, sendToken) => {
    const user = await server.signIn();
    const { body: tokens } = await refreshTokens(user);
    expect((await sendToken(tokens)).status).toBe(200);
    expect((await refreshTokens(user)).status).toBe(401);
    expect((await getProfile(tokens)).status).toBe(401);
  });

  it('invalidates only the session that signs out', async () => {
    const user = await server.signIn();
    const otherDevice = await server.signIn({ phone: user.phone });
    expect((await server.request('POST', '/auth/sign-out', { refreshToken: user.refreshToken })).status).toBe(
      204,
    );
    expect((await getProfile(user)).status).toBe(401);
    expect((await refreshTokens(user)).status).toBe(401);
    expect((await getProfile(otherDevice)).status).toBe(200);
  });

  it('rejects each token in the role of the other', async () => {
    const user = await server.signIn();
    expect((await getProfile({ token: user.refreshToken })).status).toBe(401);
    expect((await refreshTokens({ refreshToken: user.token })).status).toBe(401);
  });
});
