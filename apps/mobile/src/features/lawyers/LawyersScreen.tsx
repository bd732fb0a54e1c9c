import type { Category } from '@legal-rights/contracts/category';
import type { LawyerFilter } from '@legal-rights/contracts/lawyers';
import { LegendList } from '@legendapp/list/react-native';
import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PageStatus } from '../../api/PageStatus';
import { RequestFallback } from '../../api/RequestFallback';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { Column, EmptyState, LIST_CONTENT_STYLE, Screen, Sheet, SheetSegment, SPACING, Text } from '../../ui';
import { HotlineRow } from '../hotlines/HotlineRow';
import { LawyerFilters } from './LawyerFilters';
import { LawyerResults } from './LawyerResults';
import { LawyerRow } from './LawyerRow';
import { LawyerStore } from './LawyerStore';

type Props = StaticScreenProps<{ category?: Category } | undefined>;

export const LawyersScreen = observer(function LawyersScreen({ route }: Props): ReactElement {
  const store = useStore(LawyerStore);
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<LawyerFilter>({ category: route.params?.category });
  const results = useMemo(() => new LawyerResults(store, filter), [store, filter]);
  const { isLoaded, isLoadingMore, failure, refresh, loadMore } = results;
  useScreenRefresh(refresh);

  const lawyers = results.lawyers.get();
  const hasFilter = Object.values(filter).some(Boolean);
  const isFromCache = !isLoaded && !isOnline && store.listCachedLawyers({}).length > 0;

  function renderEmptyState(): ReactElement {
    if (!isLoaded && !isFromCache) return <RequestFallback failure={failure.get()} onRetry={refresh} />;
    if (!hasFilter) {
      return (
        <EmptyState
          icon="account-tie-outline"
          title={t`Каталог поки порожній`}
          message={t`Зверніться по безоплатну правничу допомогу.`}
        />
      );
    }
    return (
      <EmptyState
        icon="account-search-outline"
        title={t`Нікого не знайшли`}
        message={
          isFromCache
            ? t`Без інтернету шукаємо лише серед збережених юристів.`
            : t`Змініть фільтри. Онлайн можна порадитися з юристом з іншого міста.`
        }
        action={{ label: t`Очистити фільтри`, onPress: () => setFilter({}) }}
      />
    );
  }

  return (
    <Screen isScrollable={false}>
      <LegendList
        data={lawyers}
        extraData={lawyers}
        keyExtractor={({ id }) => id}
        estimatedItemSize={124}
        recycleItems
        contentContainerStyle={LIST_CONTENT_STYLE}
        onEndReached={() => void loadMore()}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <LawyerFilters filter={filter} onChange={setFilter} canClear={hasFilter && lawyers.length > 0} />
            <Sheet>
              <HotlineRow hotlineId="legal_aid" />
            </Sheet>
            {lawyers.length > 0 && (
              <Text variant="heading" role="heading" style={styles.heading}>
                {isFromCache ? t`Збережені на телефоні` : t`Перевірені адвокати`}
              </Text>
            )}
          </Column>
        }
        ListFooterComponent={
          lawyers.length === 0 ? (
            renderEmptyState()
          ) : (
            <PageStatus
              isLoading={isLoadingMore.get()}
              failure={failure.get()}
              onRetry={() => refresh().then(loadMore)}
            />
          )
        }
        renderItem={({ item, index }) => (
          <SheetSegment isFirst={index === 0} isLast={index === lawyers.length - 1}>
            <LawyerRow lawyer={item} />
          </SheetSegment>
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  heading: { marginTop: SPACING.md },
});
