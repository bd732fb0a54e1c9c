import type { Conversation } from '@legal-rights/contracts/conversations';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PageStatus } from '../../api/PageStatus';
import { LIST_CONTENT_STYLE } from '../../ui';
import type { Exchange } from './createExchanges';
import { ExchangeView } from './ExchangeView';
import type { Thread } from './Thread';

interface Props {
  exchanges: Exchange[];
  thread: Thread | undefined;
  conversation: Conversation | undefined;
}

export const ExchangeList = observer(function ExchangeList({
  exchanges,
  thread,
  conversation,
}: Props): ReactElement {
  const listRef = useRef<LegendListRef>(null);
  const lastIndex = exchanges.length - 1;
  const lastState = [exchanges[lastIndex]?.key, exchanges[lastIndex]?.answer?.status].join();
  const [initial] = useState({ scrollIndex: { index: lastIndex, viewPosition: 0 }, lastState });

  // An answer is read from its first sentence, so the list scrolls to the start of the exchange, not its end.
  const scrollToLastExchange = useEffectEvent(
    () => void listRef.current?.scrollToIndex({ index: lastIndex, viewPosition: 0 }),
  );
  useEffect(() => {
    if (lastState !== initial.lastState) scrollToLastExchange();
  }, [lastState, initial]);

  return (
    <LegendList
      ref={listRef}
      data={exchanges}
      extraData={conversation}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <ExchangeView exchange={item} conversation={conversation} />}
      estimatedItemSize={520}
      recycleItems={false}
      initialScrollIndex={initial.scrollIndex}
      maintainVisibleContentPosition
      onStartReached={() => void thread?.loadOlder()}
      ListHeaderComponent={
        thread && (
          <PageStatus
            isLoading={thread.isLoadingOlder.get()}
            failure={thread.failure.get()}
            onRetry={() => thread.refresh().then(thread.loadOlder)}
          />
        )
      }
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
});
