import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast/toast';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import type { BookingDay } from '../../utils/booking-days';
import { formatDate } from '../../utils/date-formats';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

export const DATE_CELL_SIZE = { width: 46, height: 48 };

interface DateCellProps {
  day: BookingDay;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress(): void;
}

/** A restricted day is a plain button that says why it cannot be selected. */
export function DateCell({ day, role, isSelected, onPress }: DateCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const longDate = formatDate(day.date, 'long');
  const dayName = day.isToday ? t('common.today') : formatDate(day.date, 'weekday');

  const renderText = (
    caption: string,
    color: 'text' | 'textMuted' | 'onPrimary' | 'warning',
  ): ReactElement => (
    <>
      <Typography variant="caption" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {caption}
      </Typography>
      <Typography
        variant={day.restriction ? 'body' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatDate(day.date, 'day')}
      </Typography>
    </>
  );

  if (day.restriction) {
    const isClosed = day.restriction === 'closure';
    const reason = t(`deskSelection.restrictions.${day.restriction}`, {
      date: longDate,
      reason: day.closureReason ?? '',
    });
    return (
      <Touchable
        aria-label={reason}
        onPress={() => showToast('info', reason)}
        style={[styles.cell, isClosed && styles.closed]}
      >
        {isClosed
          ? renderText(t('deskSelection.closed'), 'warning')
          : renderText(dayName, 'textMuted')}
      </Touchable>
    );
  }
  return (
    <Touchable
      role={role}
      aria-label={longDate}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected ? styles.selected : styles.open]}
    >
      {renderText(dayName, isSelected ? 'onPrimary' : 'text')}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DATE_CELL_SIZE.width,
    minHeight: DATE_CELL_SIZE.height,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
  },
  open: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primary },
  closed: { backgroundColor: colors.warningTint },
}));
