import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { createContactLinks, normalizePhoneContact, normalizeTelegramContact } from './lawyerContacts.ts';

const PHONE = '+380990000001';
const USERNAME = 'example__1_';

it.each([
  '%',
  ' @% ',
  't.me/%',
  'T.me/@%',
  'https://t.me/%/',
  'http://telegram.me/%?start=1',
  'tg://resolve?domain=%',
  'https://%.t.me',
])('extracts the Telegram username from %s', (template) => {
  expect(normalizeTelegramContact(template.replace('%', USERNAME))).toBe(USERNAME);
});

it.each([
  '@ab',
  '@юрист',
  't.me/+AbCdEfGh',
  't.me/joinchat/AbCdEfGh',
  'https://example.com/t.me/name',
  'name/../x',
])('rejects %s as a Telegram contact', (input) => {
  expect(normalizeTelegramContact(input)).toBeUndefined();
});

it.each([
  '099 000 00 01',
  '(099) 000-00-01',
  '380990000001',
  '80990000001',
  'wa.me/0990000001',
  'https://api.whatsapp.com/send?phone=380990000001&text=x',
])('normalises the phone contact %s', (input) => {
  expect(normalizePhoneContact(input)).toBe(PHONE);
});

it('creates a link for each existing contact', () => {
  expect(
    createContactLinks({ telegram: USERNAME, viber: PHONE, whatsapp: PHONE, phone: PHONE }).map(
      ({ url }) => url,
    ),
  ).toEqual([
    'https://t.me/example__1_',
    'viber://chat?number=%2B380990000001',
    'https://wa.me/380990000001',
    'tel:+380990000001',
  ]);
  expect(createContactLinks({ viber: PHONE })).toMatchObject([{ messenger: 'viber' }]);
});

it('parses every link that it creates', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^\+38099\d{7}$/), (phone) => {
      const [telegram, ...others] = createContactLinks({
        telegram: phone,
        viber: phone,
        whatsapp: phone,
        phone,
      });
      expect([
        normalizeTelegramContact(telegram.url),
        ...others.map(({ url }) => normalizePhoneContact(url)),
      ]).toEqual(Array(4).fill(phone));
    }),
    { seed: 1 },
  );
});
