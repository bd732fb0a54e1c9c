import sharp from 'sharp';
import { expect, it } from 'vitest';
import { SAMPLE_LAWYER_PROFILE, signInOperator } from '../../../../../test/support/operators.ts';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer.ts';

const server = await setUpTestServer();
const { request, addLawyer, fullName: operatorName } = await signInOperator(server);

function postLawyer(fields = {}) {
  return request('POST', '/lawyers', { ...SAMPLE_LAWYER_PROFILE, ...fields });
}

/** Black on the left as stored, which EXIF orientation 6 turns into the top. */
async function createRotatedPhoto() {
  const image = await sharp({ create: { width: 300, height: 600, channels: 3, background: 'black' } })
    .extend({ right: 300, background: 'white' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return image.toString('base64');
}

it('normalises pasted contacts and the city, and ignores verification fields', async () => {
  const { status, body } = await postLawyer({
    city: 'г. киев',
    telegram: 'https://t.me/example__1_',
    viber: '(099) 000-00-01',
    whatsapp: 'wa.me/380990000002',
    phone: ' ',
    verified: true,
    certificateNumber: '1',
  });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    city: 'Київ',
    telegram: 'example__1_',
    viber: '+380990000001',
    whatsapp: '+380990000002',
    phone: null,
    status: 'unverified',
    verification: null,
  });
});

it.each([
  [{ phone: '12' }, 'phone_invalid'],
  [{ phone: null }, 'invalid_request'],
  [{ phone: { length: 1 } }, 'invalid_request'],
  [{ telegram: 'javascript:alert(1)' }, 'invalid_request'],
  [{ fullName: ' ' }, 'text_empty'],
  [{ city: '123' }, 'invalid_request'],
  [{ categories: [] }, 'invalid_request'],
  [{ yearsPractice: 2005 }, 'invalid_request'],
  [{ photo: '' }, 'image_invalid'],
  [{ photo: btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') }, 'image_invalid'],
])('rejects %j with %s and stores nothing', async (fields, expectedCode) => {
  const { total } = (await request('GET', '/lawyers')).body;
  expect((await postLawyer(fields)).body.error.code).toBe(expectedCode);
  expect((await request('GET', '/lawyers')).body.total).toBe(total);
});

it('records the certificate, the operator and the time, and logs every change', async () => {
  const { body: record } = await postLawyer();
  const path = `/lawyers/${record.id}`;
  await request('PUT', path, record);
  await request('PUT', path, { ...record, city: 'Lviv' });
  const { body } = await request('PUT', `${path}/verification`, { certificateNumber: ' кв № 000123' });
  expect(body).toMatchObject({
    status: 'listed',
    verification: { certificateNumber: 'КВ 000123', operatorName },
  });
  await request('PUT', `${path}/visibility`, { active: false });
  await request('PUT', `${path}/visibility`, { active: true });
  expect((await server.request('GET', '/lawyers?city=Львов')).body.lawyers).toHaveLength(1);
  expect((await request('DELETE', `${path}/verification`)).body.status).toBe('unverified');

  const { data } = (await request('GET', `/audit?order=ASC&resourceId=${record.id}`)).body;
  expect(data).toMatchObject([
    { action: 'lawyer_created', operatorName, lawyerName: record.fullName },
    { action: 'lawyer_updated' },
    { action: 'lawyer_verified', createdAt: body.verification.verifiedAt },
    { action: 'lawyer_hidden' },
    { action: 'lawyer_restored' },
    {
      action: 'lawyer_verification_revoked',
      changes: { certificateNumber: { from: 'КВ 000123', to: null } },
    },
  ]);
  expect(data[1].changes).toEqual({ city: { from: 'Київ', to: 'Львів' } });
});

it('returns 409 for an edit of an outdated version', async () => {
  const { body: record } = await postLawyer();
  await request('PUT', `/lawyers/${record.id}`, { ...record, feeNote: '500 грн' });
  expect((await request('PUT', `/lawyers/${record.id}`, { ...record, yearsPractice: 11 })).status).toBe(409);
  expect((await request('GET', `/lawyers/${record.id}`)).body.feeNote).toBe('500 грн');
});

it('stores a photo upright and without metadata, keeps it across edits, and removes it', async () => {
  const path = `/lawyers/${await addLawyer({ photo: await createRotatedPhoto() })}`;
  const { body: record } = await request('PUT', path, {
    ...(await request('GET', path)).body,
    bio: 'Інший текст.',
  });
  const { photoUrl } = (await server.request('GET', path)).body;
  const image = sharp(await (await fetch(photoUrl)).bytes());

  const { format, width, height, exif } = await image.metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 480, height: 480 });
  const pixels = await image.greyscale().raw().toBuffer();
  expect([pixels[479] < 20, pixels.at(-480) > 235]).toEqual([true, true]);

  expect((await request('PUT', path, { ...record, photo: null })).body.photoUrl).toBeNull();
  expect((await fetch(photoUrl)).status).toBe(404);
});

it('searches names regardless of case, word order and apostrophe, and filters by status', async () => {
  const id = await addLawyer({ fullName: 'Мар’яна Пошукова' }, 'hidden');
  expect((await request('GET', "/lawyers?name=ПОШУК мар'яна (")).body).toMatchObject({
    total: 1,
    data: [{ id }],
  });
  expect((await request('GET', '/lawyers?name=марʼяна&status=hidden&sort=city')).body.total).toBe(1);
  expect((await request('GET', '/lawyers?name=пошук&status=listed')).body.total).toBe(0);
});
