import { DRAFTS } from '@legal-rights/content/drafts';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Screen, Text } from '../../ui';
import { TopicList } from '../actions/TopicList';
import { ClearButton } from './ClearButton';
import { DraftFormStore } from './DraftFormStore';
import { DraftRow } from './DraftRow';

export const DraftsScreen = observer(function DraftsScreen(): ReactElement {
  const forms = useStore(DraftFormStore);
  return (
    <Screen>
      <Text color="secondaryText">{t`Заповніть форму й безоплатно отримайте документ із поясненням, куди його подати.`}</Text>
      <TopicList items={DRAFTS} renderItem={(draft) => <DraftRow key={draft.id} draft={draft} />} />
      {!forms.isEmpty && <ClearButton label={t`Стерти всі чернетки`} onConfirm={() => forms.clearForms()} />}
    </Screen>
  );
});
