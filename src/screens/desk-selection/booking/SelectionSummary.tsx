import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/typography/Typography';
import { AMENITIES } from '../../../constants/amenities';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { FloorDesk } from '../../../types/floor-desk';
import { formatDateList } from '../../../utils/date-lists';
import { isUnavailable } from '../../../utils/desk-filters';
import { listAmenityLabels } from '../amenity-labels';
import type { BookingSchedule } from '../useBookingSchedule';

// Three lines, so that the tray keeps its height as the note comes and goes.
const MIN_HEIGHT = 58;

interface SelectionSummaryProps {
  schedule: BookingSchedule;
  desks: FloorDesk[];
}

export function SelectionSummary({
  schedule: { dates, timeWindow },
  desks,
}: SelectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormats();
  const title = `${t('common.deskCount', { count: desks.length })} × ${t('common.dayCount', { count: dates.length })}`;
  const unavailableLabels = desks.filter(isUnavailable).map(desk => desk.label);
  const hasWarning = unavailableLabels.length > 0;
  const sharedAmenities = AMENITIES.filter(amenity =>
    desks.every(desk => desk.amenities.includes(amenity)),
  );
  const note = hasWarning
    ? t('deskSelection.tray.notFree', {
        count: unavailableLabels.length,
        labels: unavailableLabels.join(', '),
      })
    : listAmenityLabels(sharedAmenities).join(' · ');
  useAnnouncement(hasWarning ? note : title);

  return (
    <View style={styles.summary}>
      <Typography maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} variant="bodyStrong">
        {title}
      </Typography>
      <Typography
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="detail"
        color="textMuted"
        numberOfLines={2}
      >
        {formatDateList(dates)} · {formatTimeRange(timeWindow)}
      </Typography>
      {note !== '' && (
        <Typography
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          variant="caption"
          color={hasWarning ? 'danger' : 'textMuted'}
          numberOfLines={hasWarning ? 2 : 1}
        >
          {note}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', minHeight: MIN_HEIGHT },
});
