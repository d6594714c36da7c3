import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/buttons/Chip';
import { Sheet } from '../../../components/sheets/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { desksCleared, deskToggled } from '../../../redux/booking-draft-slice';
import { spacing } from '../../../themes/dimensions';
import type { FloorDesk } from '../../../types/floor-desk';
import { isUnavailable } from '../../../utils/desk-filters';
import { FavoriteDeskButton } from '../desks/FavoriteDeskButton';
import type { BookingCriteria } from '../useBookingSchedule';
import { SelectionSummary } from './SelectionSummary';

// The sheet's handle and bottom padding.
const SHEET_FRAME_HEIGHT = spacing.xl + spacing.md;

interface SelectionTrayProps {
  isOpen: boolean;
  criteria: BookingCriteria;
  desks: FloorDesk[];
  onBook(): void;
  onHeightChange(height: number): void;
}

export function SelectionTray({
  isOpen,
  criteria,
  desks,
  onBook,
  onHeightChange,
}: SelectionTrayProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const frameHeight = SHEET_FRAME_HEIGHT + useSafeAreaInsets().bottom;
  const onlyDesk = desks.length === 1 ? desks[0] : undefined;

  function clearDesks(): void {
    dispatch(desksCleared());
  }

  return (
    <Sheet isOpen={isOpen} isModal={false} isScrollable={false} onClose={clearDesks}>
      <View
        onLayout={event => onHeightChange(event.nativeEvent.layout.height + frameHeight)}
        style={styles.tray}
      >
        <View style={styles.row}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.row}
          >
            {desks.map(desk => (
              <Chip
                key={desk.id}
                label={desk.label}
                accessibilityLabel={t('deskSelection.tray.remove', { label: desk.label })}
                isSelected={!isUnavailable(desk)}
                leadingIcon={isUnavailable(desk) ? TriangleAlert : undefined}
                trailingIcon={X}
                onPress={() => dispatch(deskToggled(desk.id))}
              />
            ))}
          </ScrollView>
          {onlyDesk && <FavoriteDeskButton desk={onlyDesk} />}
          <Button
            variant="link"
            size="small"
            label={t('deskSelection.tray.clear')}
            onPress={clearDesks}
          />
        </View>
        <View style={styles.row}>
          <SelectionSummary schedule={criteria} desks={desks} />
          <Button
            label={t('deskSelection.book')}
            isDisabled={!isOnline}
            onPress={onBook}
            style={styles.button}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tray: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { minWidth: '32%' },
});
