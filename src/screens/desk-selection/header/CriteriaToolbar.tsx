import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/buttons/IconButton';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { viewModeSelected } from '../../../redux/booking-defaults-slice';
import { useClientState } from '../../../redux/store';
import { CONTROL_GAP, spacing } from '../../../themes/dimensions';
import type { FloorDesk } from '../../../types/floor-desk';
import type { BookingCriteria } from '../useBookingSchedule';
import { AmenityFilter } from './AmenityFilter';
import { FloorSelector } from './FloorSelector';
import { TimeSelector } from './TimeSelector';

const MIN_WIDTH_FOR_CHEVRONS = 370;
const MAX_HOURS_LENGTH_FOR_CHEVRONS = 13;

interface CriteriaToolbarProps {
  criteria: BookingCriteria;
  desks: FloorDesk[];
}

export function CriteriaToolbar({ criteria, desks }: CriteriaToolbarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { width, fontScale } = useWindowDimensions();
  const hours = useTimeFormats().formatTimeRange(criteria.timeWindow);
  const hasRoomForChevrons =
    width / fontScale >= MIN_WIDTH_FOR_CHEVRONS && hours.length <= MAX_HOURS_LENGTH_FOR_CHEVRONS;
  const chevron = hasRoomForChevrons ? ChevronDown : undefined;
  const viewMode = useClientState(state => state.bookingDefaults.viewMode);
  const otherViewMode = viewMode === 'plan' ? 'list' : 'plan';

  return (
    <View style={styles.toolbar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <FloorSelector criteria={criteria} trailingIcon={chevron} />
        <TimeSelector schedule={criteria} trailingIcon={chevron} />
      </ScrollView>
      <AmenityFilter desks={desks} />
      <IconButton
        variant="filled"
        icon={otherViewMode === 'list' ? List : MapIcon}
        accessibilityLabel={t(`deskSelection.viewModes.${otherViewMode}`)}
        onPress={() => dispatch(viewModeSelected(otherViewMode))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: CONTROL_GAP,
    paddingRight: spacing.lg,
    paddingTop: CONTROL_GAP,
    paddingBottom: spacing.xs,
  },
  chips: { gap: CONTROL_GAP, paddingLeft: spacing.lg },
});
