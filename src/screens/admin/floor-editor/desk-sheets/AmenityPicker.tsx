import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../../components/buttons/Chip';
import { AMENITIES, AMENITY_ICONS } from '../../../../constants/amenities';
import { spacing } from '../../../../themes/dimensions';
import type { Schema } from '../../../../types/api';
import { toggleItem } from '../../../../utils/toggle-item';

interface AmenityPickerProps {
  amenities: Schema<'Amenity'>[];
  isDisabled: boolean;
  onChange(amenities: Schema<'Amenity'>[]): void;
}

export function AmenityPicker({
  amenities,
  isDisabled,
  onChange,
}: AmenityPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {AMENITIES.map(amenity => (
        <Chip
          key={amenity}
          role="checkbox"
          label={t(`floorPlan.amenities.${amenity}`)}
          leadingIcon={AMENITY_ICONS[amenity]}
          isSelected={amenities.includes(amenity)}
          isDisabled={isDisabled}
          onPress={() => onChange(toggleItem(amenities, amenity))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm },
});
