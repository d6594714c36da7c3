import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Touchable } from '../../../components/buttons/Touchable';
import { PlanThumbnail } from '../../../components/floor-plan/PlanThumbnail';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useLocations } from '../../../hooks/useLocations';
import { locationSelected } from '../../../redux/booking-defaults-slice';
import { radius, sizes, spacing } from '../../../themes/dimensions';
import { createThemedStyles, useColors } from '../../../themes/theme';

const THUMBNAIL_SIZE = 60;

interface LocationSheetProps {
  isOpen: boolean;
  selectedId: string;
  onClose(): void;
}

export function LocationSheet({ isOpen, selectedId, onClose }: LocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useDispatch();
  const { data: locations = [] } = useLocations();

  function selectLocation(locationId: string): void {
    onClose();
    if (locationId !== selectedId) {
      dispatch(locationSelected(locationId));
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t('deskSelection.location.title')} onClose={onClose}>
      {locations.map(({ id, name, city, floors }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => selectLocation(id)}
          style={[styles.card, id === selectedId && styles.selectedCard]}
        >
          <ListRow
            title={name}
            titleVariant="bodyStrong"
            subtitle={`${city} · ${t('deskSelection.location.floorCount', { count: floors.length })}`}
            leading={<PlanThumbnail url={floors[0]?.planThumbnailUrl} size={THUMBNAIL_SIZE} />}
            trailing={
              id === selectedId && <CircleCheck size={sizes.iconLarge} color={colors.primaryText} />
            }
            hasChevron={id !== selectedId}
          />
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
}));
