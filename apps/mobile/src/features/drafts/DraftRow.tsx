import type { Draft } from '@legal-rights/content/drafts';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { SheetRow } from '../../ui';
import { PrefillStore, type Prefill } from '../actions/PrefillStore';
import { DraftFormStore } from './DraftFormStore';

export const DraftRow = observer(function DraftRow({
  draft,
  prefill,
}: {
  draft: Draft;
  prefill?: Prefill;
}): ReactElement {
  const navigation = useNavigation();
  const prefills = useStore(PrefillStore);
  return (
    <SheetRow
      icon="file-document-edit-outline"
      title={draft.title}
      description={draft.summary}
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
