import { POLICIES } from '@legal-rights/content/policies';
import { describe, expect, it } from 'vitest';
import { drawPortrait } from '../../../../../dev/seed/drawPortrait.ts';
import { signInOperator } from '../../../../../test/support/operators.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';

const FINGERPRINTS = ['AB', '01'].map((byte) => Array(32).fill(byte).join(':'));

const server = await setUpTestServer({
  environment: {
    TRUSTED_PROXY_COUNT: '1',
    APPLE_TEAM_ID: 'ABCDE12345',
    APP_STORE_BUNDLE_ID: 'com.example.ios',
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.android',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
  },
});

it('renders a share page with an absolute preview, escaped text and only the existing contacts', async () => {
  const photo = (await drawPortrait({ hairstyle: 'short', hairColor: 'black' }, 0)).toString('base64');
  const { addLawyer } = await signInOperator(server);
  const id = await addLawyer({
    fullName: 'Іван "><script>',
    bio: '<script>',
    phone: null,
    telegram: '@example__1_',
    photo,
  });
  const { body, headers } = await server.request('GET', `/lawyer/${id}`);

  expect(body).toContain('<meta property="og:title" content="Адвокат Іван &quot;&gt;&lt;script&gt;"');
  expect(body).toContain(
    `<meta property="og:image" content="https://127.0.0.1:${server.port}/lawyers/${id}/photo?`,
  );
  expect(body).toContain(`href="moiprava://lawyer/${id}"`);
  expect(body).toContain('href="https://t.me/example__1_"');
  expect(body).not.toMatch(/<script|viber:|wa\.me|tel:/);
  expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
});

it('renders a page, not JSON, for a truncated share link', async () => {
  expect(await server.request('GET', '/lawyer/0199')).toMatchObject({
    status: 404,
    body: expect.stringContaining('Профіль недоступний'),
  });
});

it.each(['privacy', 'terms'])('renders every paragraph of /%s', async (policyId) => {
  const { body } = await server.request('GET', `/${policyId}`);
  for (const paragraph of POLICIES[policyId].sections.flatMap(({ paragraphs }) => paragraphs))
    expect(body).toContain(paragraph);
});

it('associates share links with both apps', async () => {
  expect((await server.request('GET', '/.well-known/apple-app-site-association')).body).toEqual({
    applinks: { details: [{ appIDs: ['ABCDE12345.com.example.ios'], components: [{ '/': '/lawyer/*' }] }] },
  });
  expect((await server.request('GET', '/.well-known/assetlinks.json')).body).toMatchObject([
    { target: { package_name: 'com.example.android', sha256_cert_fingerprints: FINGERPRINTS } },
  ]);
});

describe('/delete-account', () => {
  function submitForm(fields, origin = `https://127.0.0.1:${server.port}`) {
    const body = new Blob([new URLSearchParams(fields).toString()], {
      type: 'application/x-www-form-urlencoded',
    });
    return server.request('POST', '/delete-account', body, { Origin: origin });
  }

  it('deletes the account only with the right code', async () => {
    const { phone, request } = await server.signIn({ phone: '+380990001122' });
    await submitForm({ phone: '099 000-11-22' });
    const code = server.mailer.getLastCode(phone);

    const wrongCode = code === '000000' ? '000001' : '000000';
    expect(await submitForm({ phone, code: wrongCode })).toMatchObject({
      status: 400,
      body: expect.stringContaining('Код не підходить'),
    });
    expect((await request('GET', '/me')).status).toBe(200);

    expect((await submitForm({ phone, code })).body).toMatch(
      /Обліковий запис видалено[^]*не скасовує підписки/,
    );
    expect((await request('GET', '/me')).status).toBe(401);
    expect(await server.context.db.orm.public.User.where({ phone }).first()).toBeNull();
  });

  it('reveals that there is no account only after the code, and creates none', async () => {
    const phone = '+380990003344';
    const { body } = await submitForm({ phone });
    expect((await submitForm({ phone, code: server.mailer.getLastCode(phone) })).body).toContain(
      'Облікового запису немає',
    );
    expect(await server.context.db.orm.public.User.where({ phone }).first()).toBeNull();
    await server.signIn({ phone });
    expect((await submitForm({ phone })).body).toBe(body);
  });

  it('sends no code for an invalid number, an oversized form or another origin', async () => {
    expect((await submitForm({ phone: '"><b>' })).body).toMatch(
      /value="&quot;&gt;&lt;b&gt;"[^]*Перевірте номер/,
    );
    expect((await submitForm({ phone: '0'.repeat(3000) })).status).toBe(413);
    expect((await submitForm({ phone: '0990005566' }, 'https://example.com')).status).toBe(403);
    expect(server.mailer.messages).toEqual([]);
  });
});
