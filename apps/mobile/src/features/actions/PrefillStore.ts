import type { CalendarDate } from '@legal-rights/content/dates';
import type { DraftValues } from '@legal-rights/content/drafts';
import type { DocumentFacts } from '@legal-rights/contracts/documents';
import { AccountStore } from '../../runtime/Store';

export interface Prefill {
  facts?: DocumentFacts;
  /** The start of a deadline that the user has calculated before. */
  startDate?: CalendarDate;
  /** Form values that take precedence over `facts`. */
  values?: DraftValues;
}

/** Passes what is already known to the next screen, because navigation params must not hold user text. */
export class PrefillStore extends AccountStore {
  private readonly prefills = new Map<string | undefined, Prefill>();

  addPrefill(prefill: Prefill): string {
    const prefillId = this.context.services.createUuid();
    this.prefills.set(prefillId, prefill);
    return prefillId;
  }

  getPrefill(prefillId: string | undefined): Prefill {
    return this.prefills.get(prefillId) ?? {};
  }
}
