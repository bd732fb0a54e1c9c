import { findMatchingActions, type ActionContext } from '@legal-rights/content/actions';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FolderCard, Sheet } from '../../ui';
import { DeadlineRow } from '../deadlines/DeadlineRow';
import { DraftRow } from '../drafts/DraftRow';

/** The deadlines and drafts for an answer's citations, a guide or a document analysis. */
export function MatchingActions(context: ActionContext): ReactElement | null {
  const { deadlines, drafts } = findMatchingActions(context);
  if (deadlines.length + drafts.length === 0) return null;
  const prefill = 'document' in context ? { facts: context.document.facts } : undefined;
  return (
    <FolderCard label={t`Строки й заяви`} tone="caution" isPadded={false}>
      <Sheet>
        {deadlines.map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} prefill={prefill} />
        ))}
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} prefill={prefill} />
        ))}
      </Sheet>
    </FolderCard>
  );
}
