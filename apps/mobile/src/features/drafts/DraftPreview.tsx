import { getFormState, renderDraft, type Draft, type DraftValues } from '@legal-rights/content/drafts';
import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import { useServices, useShowNotice } from '../../runtime/hooks';
import { Banner, Button, FolderCard, Screen, Text } from '../../ui';
import { ChangedLawBanner } from '../actions/ChangedLawBanner';
import { collectCitations } from '../provisions/collectCitations';
import { RuleCard } from '../actions/RuleCard';
import { useToday } from '../actions/useToday';
import { DeadlineResult } from '../deadlines/DeadlineResult';
import { DraftPage } from './DraftPage';
import { FilingRules } from './FilingRules';
import { ShareDraftButton } from './ShareDraftButton';

export function DraftPreview({ draft, values }: { draft: Draft; values: DraftValues }): ReactElement {
  const { copyText } = useServices();
  const showNotice = useShowNotice();
  const today = useToday();
  const citations = useMemo(
    () => collectCitations([...Object.values(draft.filing), draft.caution, draft], draft.sources),
    [draft],
  );
  const { filingDeadline } = getFormState(draft, values, today);
  const { paragraphs, blankFields } = renderDraft(draft, values, today);

  async function copyDraft(): Promise<void> {
    await copyText(paragraphs.map(({ label, text }) => (label ? `${label} ${text}` : text)).join('\n'));
    showNotice(t`Текст скопійовано`);
  }

  return (
    <Screen footer={<ShareDraftButton draftId={draft.id} values={values} />}>
      <Text color="secondaryText">{t`Перевірте, чи все в тексті правда. Документ треба підписати й подати самостійно: куди й коли — пояснюємо під текстом.`}</Text>
      <ChangedLawBanner citations={citations} />
      {blankFields.length > 0 && (
        <Banner
          tone="caution"
          icon="pencil-outline"
          title={t`Допишіть від руки`}
          message={blankFields.map(({ label }) => label).join('\n')}
        />
      )}
      <FolderCard label={t`Ваш документ`}>
        <DraftPage paragraphs={paragraphs} />
        <Button variant="text" icon="content-copy" label={t`Скопіювати текст`} onPress={copyDraft} />
      </FolderCard>
      {filingDeadline && (
        <DeadlineResult deadline={filingDeadline.deadline} startDate={filingDeadline.startDate} />
      )}
      <RuleCard label={t`Як подати`} citations={citations}>
        <FilingRules draft={draft} />
      </RuleCard>
    </Screen>
  );
}
