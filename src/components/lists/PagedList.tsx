import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { Page, PagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { Button } from '../buttons/Button';
import { QueryFallback } from '../feedback/QueryFallback';

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  renderItem(item: Item, index: number, items: Item[]): ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the items, and stays mounted in every state of `query`. */
  header?: ReactElement;
  itemGap?: number;
}

/** A list of cards that loads the next page near its end, and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  itemGap = spacing.sm,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const fallback = query.data ? emptyState : <QueryFallback query={query} />;

  async function refreshPages(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  if (items.length === 0 && !header) {
    return fallback;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={[styles.item, { paddingBottom: itemGap }]}>
          {renderItem(item, index, items)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={fallback}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="link"
            label={t('common.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshPages}
          tintColor={colors.textMuted}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg },
});
