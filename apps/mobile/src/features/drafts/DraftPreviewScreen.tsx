import { createDraftSchema, findDraft } from '@legal-rights/content/drafts';
import { t } from '@lingui/core/macro';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { EmptyState, Screen } from '../../ui';
import { useToday } from '../actions/useToday';
import { DraftFormStore } from './DraftFormStore';
import { DraftPreview } from './DraftPreview';
import { DraftsScreen } from './DraftsScreen';

export function DraftPreviewScreen({ route }: StaticScreenProps<{ draftId: string }>): ReactElement {
  const navigation = useNavigation();
  const forms = useStore(DraftFormStore);
  const today = useToday();
  const draft = findDraft(route.params.draftId);
  if (!draft) return <DraftsScreen />;
  const typedValues = forms.getValues(draft);
  const schema = createDraftSchema(draft, typedValues, today);
  if (schema.isValidSync(typedValues))
    return <DraftPreview draft={draft} values={schema.cast(typedValues, { stripUnknown: true })} />;
  // Reached by a link, or when the last day passes while the preview is open and a reason becomes required.
  return (
    <Screen>
      <EmptyState
        icon="file-document-edit-outline"
        title={t`У формі бракує даних`}
        message={t`Доповніть її, щоб переглянути документ.`}
        action={{
          label: t`Відкрити форму`,
          onPress: () => navigation.navigate('Draft', { draftId: draft.id }, { pop: true }),
        }}
      />
    </Screen>
  );
}
