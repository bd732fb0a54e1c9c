import type { Draft, DraftValues } from '@legal-rights/content/drafts';
import { DeviceStore } from '../../runtime/Store';

/** Forms as typed, by draft id. They are in the device scope, so that signing in keeps a form begun before it. */
export class DraftFormStore extends DeviceStore {
  private readonly forms = this.context.storage.openValue<Partial<Record<string, DraftValues>>>({
    name: 'draftForms',
    defaultValue: {},
  });

  get isEmpty(): boolean {
    return !Object.keys(this.forms.get()).some((draftId) => this.hasValues(draftId));
  }

  hasValues(draftId: string): boolean {
    return Object.values(this.forms.get()[draftId] ?? {}).some(Boolean);
  }

  /** A new form starts with the personal details of the other forms. */
  getValues(draft: Draft): DraftValues {
    return this.forms.get()[draft.id] ?? this.getPersonalValues(draft);
  }

  /** Reads one form only, the latest edited, because another may describe a relative. */
  getPersonalValues(draft: Draft): DraftValues {
    const latestValues = Object.values(this.forms.get()).find((values) => values?.fullName);
    return Object.fromEntries(
      draft.fields.filter(({ isPersonal }) => isPersonal).map(({ id }) => [id, latestValues?.[id]]),
    );
  }

  setValues(draftId: string, values: DraftValues): void {
    const otherForms = Object.entries(this.forms.get()).filter(([id]) => id !== draftId);
    void this.forms.set(Object.fromEntries([[draftId, { ...values }], ...otherForms]));
  }

  async clearForms(): Promise<void> {
    await this.forms.set({});
  }
}
