import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/typography/Typography';
import { toneColors, type Tone } from '../../../themes/colors';
import { radius, spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { Schema } from '../../../types/api';

type Attendance = Schema<'FloorAttendance'>;

const UNKNOWN_COUNT = '–';
const TILES: { name: keyof Attendance; tone: Tone }[] = [
  { name: 'expectedCount', tone: 'info' },
  { name: 'checkedInCount', tone: 'success' },
  { name: 'noShowCount', tone: 'warning' },
];

interface AttendanceTilesProps {
  attendance: Attendance | undefined;
}

export function AttendanceTiles({ attendance }: AttendanceTilesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.row}>
      {TILES.map(({ name, tone }) => {
        const { foreground, background } = toneColors[tone];
        const count = attendance?.[name] ?? UNKNOWN_COUNT;
        const label = t(`adminOffice.dayBookings.attendance.${name}`);
        return (
          <View
            key={name}
            accessible
            aria-label={`${label}: ${count}`}
            style={[styles.tile, { backgroundColor: colors[background] }]}
          >
            <Typography variant="title" color={foreground}>
              {count}
            </Typography>
            <Typography
              variant="caption"
              color={foreground}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radius.card },
});
