import { createTestRuntime } from '../../../test/createTestRuntime';
import { contactSchema } from './sosSchemas';
import { getDefaultTemplate, SosSettingsStore } from './SosSettingsStore';

let runtime;
let settings;

beforeEach(async () => {
  ({ runtime } = await createTestRuntime());
  settings = runtime.getStore(SosSettingsStore);
  for (const digit of [1, 1, 2, 3, 4])
    settings.addContact({ name: `Контакт ${digit}`, phone: `+38099000001${digit}` });
});

it('keeps at most three distinct contacts, of which exactly the first is primary', () => {
  const getContacts = () => settings.contacts.map(({ name, isPrimary }) => [name, isPrimary]);
  settings.setPrimaryContact(settings.contacts[2].id);
  expect(getContacts()).toEqual([
    ['Контакт 3', true],
    ['Контакт 1', false],
    ['Контакт 2', false],
  ]);

  settings.removeContact(settings.contacts[0].id);
  expect(getContacts()).toEqual([
    ['Контакт 1', true],
    ['Контакт 2', false],
  ]);
});

it('keeps the contacts at sign-out and erases them with the account', async () => {
  await runtime.clearAccountScope();
  expect(runtime.getStore(SosSettingsStore).contacts).toHaveLength(3);

  await runtime.clearDeviceScope();
  expect(runtime.getStore(SosSettingsStore).contacts).toEqual([]);
});

it('stores a template of up to 300 characters and uses the default for a blank one', () => {
  settings.setTemplate('а'.repeat(300));
  settings.setTemplate('б'.repeat(301));
  expect(settings.template).toBe('а'.repeat(300));

  settings.setTemplate(' \n');
  expect(settings.template).toBe(getDefaultTemplate());
});

it.each([
  ['(099) 000-00-11', '+380990000011'],
  ['380990000011', '+380990000011'],
  ['\u202a+380 99 000 00 11\u202c', '+380990000011'],
  ['+48 512 345 678', '+48512345678'],
  ['0048512345678', '+48512345678'],
])('converts the phone «%s» to %s', (phone, expectedPhone) => {
  expect(contactSchema.validateSync({ name: ' Олена ', phone })).toEqual({
    name: 'Олена',
    phone: expectedPhone,
  });
});
