import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/lists/Card';
import { Typography } from '../../../components/typography/Typography';
import { spacing } from '../../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { Schema } from '../../../types/api';
import { HeatLegend } from './HeatLegend';
import { formatRate } from './rates';

// A fixed line count keeps the card's height, and so the plan's layout, as the selection changes.
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

interface HeatMapSummaryProps {
  report: Schema<'OccupancyReport'>;
  floorName: string;
  selectedDeskId?: string;
}

/** The occupied rate of the selected desk, or else of the floor, above the legend. */
export function HeatMapSummary({
  report,
  floorName,
  selectedDeskId,
}: HeatMapSummaryProps): ReactElement {
  const { t } = useTranslation();
  const desk = report.floorDesks.find(({ id }) => id === selectedDeskId);
  const title = desk ? t('common.deskName', { label: desk.label }) : floorName;
  const subtitle = desk
    ? t('insights.heatMap.deskDays', {
        count: desk.availableDayCount,
        occupiedDayCount: desk.occupiedDayCount,
      })
    : t('insights.heatMap.hint');

  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.summary}>
        <View style={styles.titles}>
          <Typography variant="bodyStrong" {...SINGLE_LINE}>
            {title}
          </Typography>
          <Typography variant="caption" color="textMuted" {...SINGLE_LINE}>
            {subtitle}
          </Typography>
        </View>
        <View>
          <Typography variant="bodyStrong" align="right" {...SINGLE_LINE}>
            {formatRate((desk ?? report).occupiedRate)}
          </Typography>
          <Typography variant="caption" color="textMuted" align="right" {...SINGLE_LINE}>
            {t('insights.metrics.occupied.title')}
          </Typography>
        </View>
      </View>
      <HeatLegend desks={report.floorDesks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
