import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { useFirstBookingPage } from '../../hooks/useOwnBookings';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../themes/dimensions';
import type { Schema } from '../../types/api';
import { BookingList } from './list/BookingList';

const SEGMENTS: Schema<'BookingSegment'>[] = ['upcoming', 'past', 'cancelled'];

export function MyBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Schema<'BookingSegment'>>('upcoming');
  const isTabSelected = useNavigationState(
    state => state.routes[state.index]?.name === 'MyBookings',
  );
  const firstPage = useFirstBookingPage(segment);
  useRefetchOnFocus(firstPage.refetch);

  // Book leads here after a confirmation, and the new booking must then be in view.
  if (!isTabSelected && segment !== 'upcoming') {
    setSegment('upcoming');
  }

  return (
    <Screen>
      <ScreenTitle title={t('tabs.myBookings')} />
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`bookings.segments.${value}`) }))}
          value={segment}
          onChange={value => setSegment(value)}
        />
      </View>
      {firstPage.data ? (
        <BookingList
          key={segment}
          segment={segment}
          firstPage={firstPage.data}
          onRefresh={firstPage.refetch}
        />
      ) : (
        <QueryFallback query={firstPage} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
