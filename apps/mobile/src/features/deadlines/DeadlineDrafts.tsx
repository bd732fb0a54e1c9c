import { formatNumericDate, type CalendarDate } from '@legal-rights/content/dates';
import { getStartDate, type Deadline } from '@legal-rights/content/deadlines';
import { DRAFTS } from '@legal-rights/content/drafts';
import type { DocumentFacts } from '@legal-rights/contracts/documents';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Section, Sheet } from '../../ui';
import { DraftRow } from '../drafts/DraftRow';

interface Props {
  deadline: Deadline;
  startDate: CalendarDate | undefined;
  facts: DocumentFacts | undefined;
}

export function DeadlineDrafts({ deadline, startDate, facts }: Props): ReactElement | null {
  const drafts = DRAFTS.filter(({ id }) => deadline.draftIds?.includes(id));
  if (drafts.length === 0) return null;
  // A document's date may only stand in for an unknown delivery date, which a filing must not state as fact.
  const typedDate = startDate === getStartDate(deadline, facts) ? undefined : startDate;
  return (
    <Section title={t`Підготувати документ`}>
      <Sheet>
        {drafts.map((draft) => {
          const fieldId = draft.deadlines.find(({ deadlineId }) => deadlineId === deadline.id)?.startFieldId;
          const values = fieldId && typedDate ? { [fieldId]: formatNumericDate(typedDate) } : undefined;
          return <DraftRow key={draft.id} draft={draft} prefill={{ facts, values }} />;
        })}
      </Sheet>
    </Section>
  );
}
