import { createTestServices } from '../../test/createTestServices';
import { AppRuntime } from './AppRuntime';
import { AccountStore, DeviceStore } from './Store';

class NoteStore extends AccountStore {
  note = this.context.storage.openValue({ name: 'note', defaultValue: '' });
}

class ContactStore extends DeviceStore {
  contact = this.context.storage.openValue({ name: 'contact', defaultValue: '' });
}

let services;
let runtime;

beforeEach(async () => {
  services = createTestServices();
  runtime = await AppRuntime.create(services);
  await runtime.getStore(NoteStore).note.set('Нотатка');
  await runtime.getStore(ContactStore).contact.set('Олена');
});

it('clears only the account scope at sign-out and ignores late writes of its stores', async () => {
  const previousStore = runtime.getStore(NoteStore);
  await runtime.clearAccountScope();

  expect(await previousStore.note.set('Запізніла відповідь')).toBe(false);
  expect(runtime.getStore(NoteStore).note.get()).toBe('');
  expect([...services.storedItems.keys()]).toEqual(['device/values/contact']);
});

it('resets the values of device stores when the device scope is cleared', async () => {
  await runtime.clearDeviceScope();

  expect(runtime.getStore(ContactStore).contact.get()).toBe('');
  expect(services.storedItems.has('device/values/contact')).toBe(false);
});

it('applies each later migration once to a stored value', async () => {
  class MigratedStore extends DeviceStore {
    contacts = this.context.storage.openValue({
      name: 'contact',
      defaultValue: [],
      migrations: [(name) => ({ name }), (contact) => [contact]],
    });
  }
  const { contacts } = (await AppRuntime.create(services)).getStore(MigratedStore);
  await contacts.set(contacts.get());

  expect((await AppRuntime.create(services)).getStore(MigratedStore).contacts.get()).toEqual([
    { name: 'Олена' },
  ]);
});

it('reports a corrupt record and still opens the others', async () => {
  services.storedItems.set('account/values/note', '{"vers');
  runtime = await AppRuntime.create(services);

  expect(runtime.getStore(NoteStore).note.get()).toBe('');
  expect(runtime.getStore(ContactStore).contact.get()).toBe('Олена');
  expect(services.monitoring.reportError).toHaveBeenCalledTimes(1);
});

it('tells the user when a write fails and keeps the value in memory', async () => {
  const storage = {
    ...(await services.openStorage()),
    writeItem: () => Promise.reject(new Error('Disk is full')),
  };
  runtime = await AppRuntime.create({ ...services, openStorage: async () => storage });
  const { note } = runtime.getStore(NoteStore);

  expect(await note.set('Нова нотатка')).toBe(false);
  expect(note.get()).toBe('Нова нотатка');
  expect(runtime.notice.get()).toContain('Не вдалося зберегти');
});
