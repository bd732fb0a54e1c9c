import type { Message } from '@legal-rights/contracts/messages';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiFailure } from '../../api/apiResult';
import { getErrorMessage, getFailureMessage } from '../../api/errorMessages';
import { useIsOnline, useShowNotice, useStore } from '../../runtime/hooks';
import { Button, Column, Divider, FolderCard, SPACING, Text } from '../../ui';
import { ConversationListStore } from '../conversations/ConversationListStore';
import { GuideSuggestions } from '../guides/GuideSuggestions';
import { useOpenPaywall } from '../paywall/useOpenPaywall';
import { getDraftKey } from './chatParams';
import { OutboxStore, type OutgoingQuestion } from './OutboxStore';
import { ThreadStore } from './ThreadStore';

interface FailureCardProps {
  message: string;
  questionText: string;
  onRetry: () => unknown;
  onEdit?: () => void;
}

function FailureCard({ message, questionText, onRetry, onEdit }: FailureCardProps): ReactElement {
  return (
    <FolderCard tone="danger" label={t`Без відповіді`} isPadded={false}>
      <Column gap="md" style={styles.content}>
        <Text role="alert">{message}</Text>
        <Button icon="refresh" label={t`Повторити`} isDisabled={!useIsOnline()} onPress={onRetry} />
        {onEdit && <Button variant="text" label={t`Змінити запитання`} onPress={onEdit} />}
      </Column>
      <Divider />
      <GuideSuggestions question={questionText} />
    </FolderCard>
  );
}

/** A question that is still in the outbox. */
export function FailedQuestion({
  question,
  failure,
}: {
  question: OutgoingQuestion;
  failure: ApiFailure;
}): ReactElement {
  const outbox = useStore(OutboxStore);
  const openPaywall = useOpenPaywall();
  return (
    <FailureCard
      message={
        failure.kind === 'offline'
          ? t`Зв’язок перервався. Повторимо запит, щойно він відновиться.`
          : getFailureMessage(failure)
      }
      questionText={question.request.text}
      onRetry={async () => openPaywall(await outbox.sendQuestion(question), getDraftKey(question.chat))}
      onEdit={() => outbox.restoreDraft(question)}
    />
  );
}

/** An answer that the server stored as failed. */
export function FailedAnswer({
  answer,
  questionText,
}: {
  answer: Message;
  questionText: string;
}): ReactElement {
  const threads = useStore(ThreadStore);
  const conversationList = useStore(ConversationListStore);
  const openPaywall = useOpenPaywall();
  const showNotice = useShowNotice();

  async function retryAnswer(): Promise<void> {
    const failure = await threads.retryAnswer(answer);
    // The first answer determines the conversation's category.
    if (!failure) await conversationList.refresh();
    else if (!openPaywall(failure)) showNotice(getFailureMessage(failure));
  }

  return (
    <FailureCard
      message={getErrorMessage(answer.errorCode ?? 'answer_failed')}
      questionText={questionText}
      onRetry={retryAnswer}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });
