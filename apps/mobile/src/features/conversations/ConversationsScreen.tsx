import type { Conversation } from '@legal-rights/contracts/conversations';
import { LegendList } from '@legendapp/list/react-native';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { PageStatus } from '../../api/PageStatus';
import { RequestFallback } from '../../api/RequestFallback';
import { useShowNotice, useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { EmptyState, LIST_CONTENT_STYLE, Screen, SheetSegment } from '../../ui';
import { ConversationListStore } from './ConversationListStore';
import { ConversationMenu } from './ConversationMenu';
import { ConversationRow } from './ConversationRow';
import { HistoryStore } from './HistoryStore';

export const ConversationsScreen = observer(function ConversationsScreen(): ReactElement {
  const navigation = useNavigation();
  const showNotice = useShowNotice();
  const history = useStore(HistoryStore);
  const { conversations, isLoaded, isLoadingMore, failure, refresh, loadMore } =
    useStore(ConversationListStore);
  const [menuConversation, setMenuConversation] = useState<Conversation>();
  useScreenRefresh(refresh);

  function deleteConversation({ id }: Conversation): void {
    setMenuConversation(undefined);
    void history.deleteConversation(id);
    showNotice(t`Розмову видалено`);
  }

  if (conversations.length === 0) {
    return (
      <Screen>
        {isLoaded ? (
          <EmptyState
            icon="chat-question-outline"
            title={t`Поставте своє перше запитання`}
            message={t`Відповіді зберігатимуться тут. Їх можна читати навіть без інтернету.`}
            action={{ label: t`Поставити запитання`, onPress: () => navigation.navigate('Chat') }}
          />
        ) : (
          <RequestFallback failure={failure.get()} onRetry={refresh} />
        )}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <LegendList
        data={conversations}
        extraData={conversations}
        keyExtractor={({ id }) => id}
        estimatedItemSize={84}
        // A recycled row would inherit the swipe position of another conversation.
        recycleItems={false}
        contentContainerStyle={LIST_CONTENT_STYLE}
        onEndReached={() => void loadMore()}
        ListFooterComponent={
          <PageStatus
            isLoading={isLoadingMore.get()}
            failure={failure.get()}
            onRetry={() => refresh().then(loadMore)}
          />
        }
        renderItem={({ item, index }) => (
          <SheetSegment isFirst={index === 0} isLast={index === conversations.length - 1}>
            <ConversationRow
              conversation={item}
              onOpenMenu={setMenuConversation}
              onDelete={deleteConversation}
            />
          </SheetSegment>
        )}
      />
      {menuConversation && (
        <ConversationMenu
          conversation={menuConversation}
          onDelete={deleteConversation}
          onDismiss={() => setMenuConversation(undefined)}
        />
      )}
    </Screen>
  );
});
