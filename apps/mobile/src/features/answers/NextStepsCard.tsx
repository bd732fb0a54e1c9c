import { findMatchingActions } from '@legal-rights/content/actions';
import { findGuides } from '@legal-rights/content/guides';
import type { Category } from '@legal-rights/contracts/category';
import type { Message } from '@legal-rights/contracts/messages';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FolderCard, Sheet } from '../../ui';
import { ActionRows } from '../actions/ActionRows';
import { GuideRows } from '../guides/GuideRows';
import { HotlineRow } from '../hotlines/HotlineRow';
import { FindLawyerRow } from '../lawyers/FindLawyerRow';

interface Props {
  answer: Message;
  category: Category | undefined;
}

/** Every link that follows an answer or a document analysis, from self-help to a paid lawyer. */
export function NextStepsCard({ answer, category }: Props): ReactElement {
  const { analysis, citations, guideIds, immediateSteps, outcome } = answer;
  const offersLegalAid = Boolean(analysis) || immediateSteps.length > 0 || outcome === 'not_covered';
  return (
    <FolderCard label={t`Що далі`} isPadded={false}>
      <Sheet>
        <GuideRows isLabelled guides={findGuides(guideIds)} />
        <ActionRows
          actions={findMatchingActions(analysis ? { document: analysis } : { citations })}
          prefill={analysis ? { facts: analysis.facts } : undefined}
        />
        {offersLegalAid && <HotlineRow hotlineId="legal_aid" />}
        <FindLawyerRow category={category} />
      </Sheet>
    </FolderCard>
  );
}
