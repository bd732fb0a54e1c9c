import { findMatchingGuides } from '@legal-rights/content/guides';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, type ReactElement } from 'react';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { Sheet } from '../../ui';
import { getDraftKey, type ChatParams } from '../chat/chatParams';
import { QuestionDraftStore } from '../chat/QuestionDraftStore';
import { GuideRows } from './GuideRows';
import { GuideSuggestions } from './GuideSuggestions';

interface Props {
  chat: ChatParams;
  /** Shows only the best guide, in one row that fits above a composer. */
  isCompact?: boolean;
}

/** Guides for the question that is being typed while it cannot be sent. */
export const OfflineSuggestions = observer(function OfflineSuggestions({
  chat,
  isCompact,
}: Props): ReactElement | null {
  const question = useDeferredValue(useStore(QuestionDraftStore).getDraft(getDraftKey(chat)).text.trim());
  if (useIsOnline() || question === '') return null;
  if (!isCompact) return <GuideSuggestions question={question} />;
  return (
    <Sheet isFullBleed>
      <GuideRows isLabelled guides={findMatchingGuides(question).slice(0, 1)} />
    </Sheet>
  );
});
