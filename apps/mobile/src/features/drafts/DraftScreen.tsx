import { findDraft, prefillDraft } from '@legal-rights/content/drafts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { PrefillStore } from '../actions/PrefillStore';
import { DraftForm } from './DraftForm';
import { DraftsScreen } from './DraftsScreen';

/** A link with an unknown id shows the list. */
export function DraftScreen({
  route,
}: StaticScreenProps<{ draftId: string; prefillId?: string }>): ReactElement {
  const { facts = {}, values } = useStore(PrefillStore).getPrefill(route.params.prefillId);
  const draft = findDraft(route.params.draftId);
  if (!draft) return <DraftsScreen />;
  return (
    <DraftForm key={draft.id} draft={draft} prefilledValues={{ ...prefillDraft(draft, facts), ...values }} />
  );
}
