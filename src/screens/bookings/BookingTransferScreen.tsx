import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Typography } from '../../components/typography/Typography';
import { useBookingTextValues } from '../../hooks/useBookingTextValues';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useBooking } from '../../hooks/useOwnBookings';
import { spacing } from '../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import type { Schema } from '../../types/api';
import { RecipientList } from './transfer/RecipientList';
import { TransferDialog } from './transfer/TransferDialog';

export function BookingTransferScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const { t } = useTranslation();
  const booking = useBooking(route.params.bookingId).data;
  const getTextValues = useBookingTextValues();
  const [search, setSearch] = useState('');
  const [recipient, setRecipient] = useState<Schema<'Colleague'> | null>(null);
  const debouncedSearch = useDebouncedValue(search.trim());

  function selectRecipient(colleague: Schema<'Colleague'>): void {
    Keyboard.dismiss();
    setRecipient(colleague);
  }

  return (
    <Screen>
      <ScreenHeader title={t('bookings.transfer.action')} />
      <View style={styles.search}>
        {booking && (
          <Typography maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} color="textMuted">
            {t('bookings.transfer.prompt', getTextValues(booking))}
          </Typography>
        )}
        <SearchField
          label={t('bookings.transfer.search')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <RecipientList search={debouncedSearch} onSelect={selectRecipient} />
      {booking && (
        <TransferDialog
          booking={booking}
          recipient={recipient}
          onClose={() => setRecipient(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
