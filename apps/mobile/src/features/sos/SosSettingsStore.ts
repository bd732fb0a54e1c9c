import { trimText } from '@legal-rights/contracts/fields';
import { t } from '@lingui/core/macro';
import { DeviceStore } from '../../runtime/Store';
import { MAX_CONTACT_COUNT, templateSchema, type ContactFields } from './sosSchemas';

export interface TrustedContact extends ContactFields {
  id: string;
  isPrimary: boolean;
}

export function getDefaultTemplate(): string {
  return t`SOS! Мені потрібна допомога. Подзвони мені, а якщо не відповім — на 102.`;
}

export class SosSettingsStore extends DeviceStore {
  private readonly storedContacts = this.context.storage.openValue<TrustedContact[]>({
    name: 'sosContacts',
    defaultValue: [],
  });
  private readonly storedTemplate = this.context.storage.openValue({ name: 'sosTemplate', defaultValue: '' });

  /** The primary contact is first. */
  get contacts(): readonly TrustedContact[] {
    return this.storedContacts.get();
  }

  get canAddContact(): boolean {
    return this.contacts.length < MAX_CONTACT_COUNT;
  }

  get template(): string {
    return this.storedTemplate.get() || getDefaultTemplate();
  }

  findContact(phone: string): TrustedContact | undefined {
    return this.contacts.find((contact) => contact.phone === phone);
  }

  addContact(fields: ContactFields): void {
    if (!this.canAddContact || this.findContact(fields.phone)) return;
    this.setContacts([...this.contacts, { ...fields, id: this.context.services.createUuid() }]);
  }

  updateContact(contactId: string, fields: ContactFields): void {
    this.setContacts(
      this.contacts.map((contact) => (contact.id === contactId ? { ...contact, ...fields } : contact)),
    );
  }

  removeContact(contactId: string): void {
    this.setContacts(this.contacts.filter(({ id }) => id !== contactId));
  }

  setPrimaryContact(contactId: string): void {
    this.setContacts(
      [...this.contacts].sort(
        (first, second) => Number(second.id === contactId) - Number(first.id === contactId),
      ),
    );
  }

  /** An empty `text` restores the default, and one that is too long is not stored. */
  setTemplate(text: string): void {
    if (templateSchema.isValidSync(text)) void this.storedTemplate.set(trimText(text));
  }

  private setContacts(contacts: Omit<TrustedContact, 'isPrimary'>[]): void {
    void this.storedContacts.set(contacts.map((contact, index) => ({ ...contact, isPrimary: index === 0 })));
  }
}
