import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { PinIcon } from '../../../components/floor-plan/PinIcon';
import { Typography } from '../../../components/typography/Typography';
import { radius, sizes, spacing } from '../../../themes/dimensions';
import { createThemedStyles } from '../../../themes/theme';
import type { FloorDesk } from '../../../types/floor-desk';
import type { TimeRange } from '../../../utils/time-ranges';
import { listAmenityLabels } from '../amenity-labels';
import { DeskStateBadge } from './DeskStateBadge';
import { FavoriteDeskButton } from './FavoriteDeskButton';
import { FreeHoursBar } from './FreeHoursBar';

interface DeskRowProps {
  desk: FloorDesk;
  timeWindow: TimeRange;
  isSelected: boolean;
  onPress(): void;
}

export function DeskRow({ desk, timeWindow, isSelected, onPress }: DeskRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelectable = desk.state === 'free' || isSelected;
  const details =
    desk.colleagueNames.length > 0 ? desk.colleagueNames : listAmenityLabels(desk.amenities);

  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelectable ? isSelected : undefined}
        onPress={onPress}
        style={styles.body}
      >
        <View style={styles.summary}>
          <PinIcon variant={isSelected ? 'selected' : desk.state} />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Typography variant="bodyStrong">
                {t('common.deskName', { label: desk.label })}
              </Typography>
              <DeskStateBadge desk={desk} timeWindow={timeWindow} />
            </View>
            {details.length > 0 && (
              <Typography variant="detail" color="textMuted" numberOfLines={1}>
                {details.join(' · ')}
              </Typography>
            )}
          </View>
        </View>
        <FreeHoursBar desk={desk} />
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteDeskButton desk={desk} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginBottom: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  body: { gap: spacing.sm, padding: spacing.md },
  favorite: { position: 'absolute', top: 2, right: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingRight: sizes.touchTarget - spacing.md,
  },
}));
