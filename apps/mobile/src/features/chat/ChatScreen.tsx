import { CATEGORY_CONTENT } from '@legal-rights/content/categories';
import { t } from '@lingui/core/macro';
import {
  useIsFocused,
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { getErrorCode } from '../../api/apiResult';
import { RequestFallback } from '../../api/RequestFallback';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { useInterval } from '../../runtime/useInterval';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { EmptyState, LoadingState, Screen } from '../../ui';
import { ConversationListStore } from '../conversations/ConversationListStore';
import { OfflineSuggestions } from '../guides/OfflineSuggestions';
import { ProfileStore } from '../profile/ProfileStore';
import type { ChatParams } from './chatParams';
import { Composer } from './Composer';
import { createExchanges } from './createExchanges';
import { ExchangeList } from './ExchangeList';
import { OutboxStore } from './OutboxStore';
import { ThreadStore } from './ThreadStore';

const PENDING_POLL_INTERVAL_MS = 2000;

export const ChatScreen = observer(function ChatScreen({
  route: { params = {} },
}: StaticScreenProps<ChatParams | undefined>): ReactElement {
  const navigation = useNavigation<NavigationProp<{ Chat: ChatParams }>>();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const outbox = useStore(OutboxStore);
  const threads = useStore(ThreadStore);
  const profileStore = useStore(ProfileStore);

  const conversationId = params.conversationId ?? outbox.findConversationId(params.questionId);
  const conversation = useStore(ConversationListStore).findConversation(conversationId);
  const thread = conversationId === undefined ? undefined : threads.getThread(conversationId);
  const outgoingQuestion = outbox.findQuestion({ ...params, conversationId });
  const exchanges = createExchanges(thread?.messages.get() ?? [], outgoingQuestion);
  const hasPendingAnswer = thread?.hasPendingAnswer ?? false;

  // The title of a chat would repeat its first question.
  useScreenTitle(
    conversation?.kind === 'chat' ? CATEGORY_CONTENT[conversation.category].title : conversation?.title,
  );
  useScreenRefresh(thread?.refresh);
  useInterval(() => thread?.refresh(), PENDING_POLL_INTERVAL_MS, hasPendingAnswer && isFocused && isOnline);
  // A pending answer holds a reservation, which its failure releases.
  useScreenRefresh(hasPendingAnswer ? undefined : profileStore.refresh);
  useEffect(() => {
    if (conversationId !== params.conversationId) navigation.replaceParams({ conversationId });
  }, [navigation, conversationId, params.conversationId]);

  if (thread && exchanges.length === 0) {
    const failure = thread.failure.get();
    if (!thread.messages.get()) return <LoadingState />;
    return (
      <Screen>
        {getErrorCode(failure) === 'not_found' ? (
          <EmptyState
            icon="trash-can-outline"
            title={t`Цю розмову видалено`}
            message={t`Поверніться назад, щоб поставити нове запитання.`}
          />
        ) : (
          <RequestFallback failure={failure} onRetry={thread.refresh} />
        )}
      </Screen>
    );
  }

  const chat = { ...params, conversationId, questionId: outgoingQuestion?.id };
  return (
    <Screen
      isScrollable={exchanges.length === 0}
      footer={
        <>
          {exchanges.length > 0 && <OfflineSuggestions isCompact chat={chat} />}
          <Composer chat={chat} onSent={(questionId) => navigation.setParams({ questionId })} />
        </>
      }
    >
      {exchanges.length === 0 && <OfflineSuggestions chat={chat} />}
      {exchanges.length === 0 ? (
        <EmptyState
          icon="chat-question-outline"
          title={t`Опишіть свою ситуацію`}
          message={t`Що сталося, коли й чого від вас вимагають. Імена й адреси не потрібні. Відповідь підготує ШІ за текстом закону.`}
        />
      ) : (
        <ExchangeList exchanges={exchanges} thread={thread} conversation={conversation} />
      )}
    </Screen>
  );
});
