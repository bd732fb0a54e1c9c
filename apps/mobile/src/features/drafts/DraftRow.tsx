import type { Draft } from '@legal-rights/content/drafts';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { SheetRow } from '../../ui';
import { PrefillStore, type Prefill } from '../actions/PrefillStore';
import { DraftFormStore } from './DraftFormStore';

interface Props {
  draft: Draft;
  prefill?: Prefill;
  /** Says that the row is a template instead of summarising it, for lists among other content. */
  isLabelled?: boolean;
}

export const DraftRow = observer(function DraftRow({ draft, prefill, isLabelled }: Props): ReactElement {
  const navigation = useNavigation();
  const prefills = useStore(PrefillStore);
  return (
    <SheetRow
      icon="file-document-edit-outline"
      title={draft.title}
      description={isLabelled ? t`Шаблон документа` : draft.summary}
      detail={useStore(DraftFormStore).hasValues(draft.id) ? t`Є чернетка` : undefined}
      onPress={() =>
        navigation.navigate('Draft', {
          draftId: draft.id,
          prefillId: prefill && prefills.addPrefill(prefill),
        })
      }
    />
  );
});
