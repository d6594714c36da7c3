import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip } from '../../../components/buttons/Chip';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { floorSelected } from '../../../redux/booking-defaults-slice';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { BookingCriteria } from '../useBookingSchedule';

// A long name must leave the time window in view.
const OTHER_CONTROLS_WIDTH = 270;
const SHORT_NAME_WIDTH = 76;

interface FloorSelectorProps {
  criteria: BookingCriteria;
  trailingIcon?: LucideIcon;
}

export function FloorSelector({
  criteria: { location, floor },
  trailingIcon,
}: FloorSelectorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { width, fontScale } = useWindowDimensions();
  const shortNameWidth = SHORT_NAME_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const maxWidth = Math.max(shortNameWidth, width - OTHER_CONTROLS_WIDTH);
  const [isOpen, setIsOpen] = useState(false);

  function selectFloor(floorId: string): void {
    if (floorId !== floor.id) {
      dispatch(floorSelected({ locationId: location.id, floorId }));
    }
  }

  return (
    <View style={{ maxWidth }}>
      <Chip
        label={floor.name}
        accessibilityLabel={t('deskSelection.floor.button', { name: floor.name })}
        trailingIcon={trailingIcon}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('deskSelection.floor.title')}
        options={location.floors.map(({ id, name }) => ({ value: id, label: name, icon: Layers }))}
        value={floor.id}
        onChange={selectFloor}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
