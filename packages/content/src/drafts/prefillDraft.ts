import type { DocumentFacts } from '@legal-rights/contracts/documents';
import { formatNumericDate } from '../dates/index.ts';
import type { Draft, DraftValues } from './draft.ts';

/** Returns the form values that a document analysis supplies, as a person would type them. */
export function prefillDraft(draft: Draft, facts: DocumentFacts): DraftValues {
  return Object.fromEntries(
    draft.fields.flatMap(({ id, type, fact }) => {
      const value = fact && facts[fact]?.toString();
      return value ? [[id, type === 'date' ? formatNumericDate(value) : value]] : [];
    }),
  );
}
