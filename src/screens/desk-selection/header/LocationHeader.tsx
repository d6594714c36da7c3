import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Typography } from '../../../components/typography/Typography';
import { CONTROL_GAP, sizes, spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { Schema } from '../../../types/api';
import type { FloorDesk } from '../../../types/floor-desk';
import { hasKnownAvailability, listFreeDesks } from '../../../utils/desk-filters';
import { ColleagueAvatars } from './ColleagueAvatars';
import { LocationSheet } from './LocationSheet';

interface LocationHeaderProps {
  location: Schema<'Location'>;
  /** The day whose colleagues are shown. */
  date?: string;
  desks?: FloorDesk[];
}

export function LocationHeader({ location, date, desks = [] }: LocationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const freeCountText = t('deskSelection.freeCount', {
    freeCount: listFreeDesks(desks).length,
    count: desks.length,
  });
  const subtitle = hasKnownAvailability(desks)
    ? `${location.city} · ${freeCountText}`
    : location.city;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('deskSelection.location.button', { name: location.name })}
        accessibilityHint={subtitle}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <View style={styles.titleRow}>
          <Typography
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {location.name}
          </Typography>
          <View>
            <ChevronDown size={sizes.icon} color={colors.text} />
          </View>
        </View>
        <Typography
          variant="detail"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {subtitle}
        </Typography>
      </Touchable>
      {date !== undefined && <ColleagueAvatars locationId={location.id} date={date} />}
      <LocationSheet
        isOpen={isSheetOpen}
        selectedId={location.id}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: CONTROL_GAP,
  },
  button: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
