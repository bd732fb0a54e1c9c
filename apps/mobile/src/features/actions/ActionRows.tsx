import type { MatchingActions } from '@legal-rights/content/actions';
import type { ReactElement } from 'react';
import { DeadlineRow } from '../deadlines/DeadlineRow';
import { DraftRow } from '../drafts/DraftRow';
import type { Prefill } from './PrefillStore';

export function hasActions({ deadlines, drafts }: MatchingActions): boolean {
  return deadlines.length + drafts.length > 0;
}

/** The deadlines and drafts that match an answer, a guide or a document analysis. */
export function ActionRows({
  actions,
  prefill,
}: {
  actions: MatchingActions;
  prefill?: Prefill;
}): ReactElement {
  return (
    <>
      {actions.deadlines.map((deadline) => (
        <DeadlineRow key={deadline.id} deadline={deadline} prefill={prefill} />
      ))}
      {actions.drafts.map((draft) => (
        <DraftRow key={draft.id} isLabelled draft={draft} prefill={prefill} />
      ))}
    </>
  );
}
