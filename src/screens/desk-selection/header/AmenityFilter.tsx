import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/buttons/Chip';
import { IconButton } from '../../../components/buttons/IconButton';
import { Sheet } from '../../../components/sheets/Sheet';
import { AMENITIES, AMENITY_ICONS } from '../../../constants/amenities';
import { amenitiesCleared, amenityToggled } from '../../../redux/booking-draft-slice';
import { useClientState } from '../../../redux/store';
import { spacing } from '../../../themes/dimensions';
import type { FloorDesk } from '../../../types/floor-desk';
import { hasKnownAvailability, listFreeDesks } from '../../../utils/desk-filters';
import { listAmenityLabels } from '../amenity-labels';

interface AmenityFilterProps {
  desks: FloorDesk[];
}

export function AmenityFilter({ desks }: AmenityFilterProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const amenities = useClientState(state => state.bookingDraft.amenities);
  const [isOpen, setIsOpen] = useState(false);
  const isActive = amenities.length > 0;
  const activeLabel = t('deskSelection.filters.activeButton', {
    amenities: listAmenityLabels(amenities).join(', '),
  });
  const submitLabel = hasKnownAvailability(desks)
    ? t('deskSelection.filters.submit', { count: listFreeDesks(desks, amenities).length })
    : t('common.done');

  return (
    <>
      <IconButton
        variant={isActive ? 'active' : 'filled'}
        icon={SlidersHorizontal}
        accessibilityLabel={isActive ? activeLabel : t('deskSelection.filters.button')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('deskSelection.filters.title')}
        subtitle={t('deskSelection.filters.subtitle')}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button label={submitLabel} onPress={() => setIsOpen(false)} />
            <Button
              variant="link"
              label={t('deskSelection.filters.clear')}
              isDisabled={!isActive}
              onPress={() => dispatch(amenitiesCleared())}
            />
          </>
        }
      >
        <View style={styles.chips}>
          {AMENITIES.map(amenity => (
            <Chip
              key={amenity}
              role="checkbox"
              label={t(`floorPlan.amenities.${amenity}`)}
              leadingIcon={AMENITY_ICONS[amenity]}
              isSelected={amenities.includes(amenity)}
              onPress={() => dispatch(amenityToggled(amenity))}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
