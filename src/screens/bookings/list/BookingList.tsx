import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOlderBookingPages } from '../../../hooks/useOwnBookings';
import { useServerClock } from '../../../hooks/useServerClock';
import { checkReachability } from '../../../services/connectivity/reachability';
import { spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import type { Schema } from '../../../types/api';
import { BookingRow } from './BookingRow';
import { EmptySegment } from './EmptySegment';
import { OlderPagesFooter } from './OlderPagesFooter';
import { TodayCard } from './TodayCard';
import { buildHistoryItems, buildUpcomingItems, type BookingListItem } from './list-items';

interface BookingListProps {
  segment: Schema<'BookingSegment'>;
  firstPage: Schema<'BookingPage'>;
  onRefresh(): Promise<unknown>;
}

export function BookingList({ segment, firstPage, onRefresh }: BookingListProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomInset();
  const isOnline = useIsOnline();
  const today = useServerClock().date;
  const olderPages = useOlderBookingPages(segment, firstPage.nextCursor);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasOlderPage = (olderPages.data?.pages.at(-1) ?? firstPage).nextCursor !== null;

  const items = useMemo(() => {
    const bookings = [firstPage, ...(olderPages.data?.pages ?? [])].flatMap(page => page.items);
    return segment === 'upcoming'
      ? buildUpcomingItems(bookings, today)
      : buildHistoryItems(bookings);
  }, [firstPage, olderPages.data, segment, today]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await (isOnline ? onRefresh() : checkReachability());
    setIsRefreshing(false);
  }

  function loadOlderPage(): void {
    if (hasOlderPage) {
      void olderPages.fetchNextPage({ cancelRefetch: false });
    }
  }

  if (items.length === 0) {
    return <EmptySegment segment={segment} />;
  }
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // By default FlashList holds its position, which would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadOlderPage}
      onEndReachedThreshold={2}
      ListFooterComponent={
        hasOlderPage ? <OlderPagesFooter query={olderPages} onRetry={loadOlderPage} /> : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.textMuted}
        />
      }
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

function renderItem({ item }: ListRenderItemInfo<BookingListItem>): ReactElement {
  switch (item.type) {
    case 'header':
      return <SectionHeader title={item.title} />;
    case 'todayCard':
      return <TodayCard booking={item.booking} />;
    case 'row':
      return <BookingRow booking={item.booking} />;
  }
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
