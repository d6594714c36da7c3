import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Typography } from '../../../components/typography/Typography';
import { radius, spacing } from '../../../themes/dimensions';
import { createThemedStyles } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import { toggleItem } from '../../../utils/toggle-item';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MAX_CIRCLE_SIZE = 40;
/** A narrower window has no room for seven touch targets side by side. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;

interface WeekdayPickerProps {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fitsSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WINDOW_WIDTH;

  return (
    <View role="group" aria-label={t('adminOffice.settings.hours.weekdays')} style={styles.row}>
      {ISO_WEEKDAYS.map(weekday => {
        const name = moment.utc(0).isoWeekday(weekday).format('dddd');
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(weekdays, weekday).sort())}
            style={[styles.cell, fitsSingleRow ? styles.singleRowCell : styles.wrappedCell]}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Typography
                variant="labelStrong"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {name.charAt(0)}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The cells extend into the card's padding, which widens the touch targets on a small phone.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  cell: { alignItems: 'center', paddingVertical: spacing.xs },
  singleRowCell: { flex: 1 },
  wrappedCell: { width: '25%' },
  circle: {
    width: '90%',
    maxWidth: MAX_CIRCLE_SIZE,
    maxHeight: MAX_CIRCLE_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  selectedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
