import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/lists/Card';
import { Typography } from '../../../components/typography/Typography';
import { spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import type { Schema } from '../../../types/api';
import type { Metric } from './MetricSheet';
import { formatRate } from './rates';

const METRICS = ['booked', 'occupied', 'noShow'] as const;
const ICON_SIZE = 14;
const MIN_TILE_WIDTH = 88;

interface RateTilesProps {
  report: Schema<'OccupancyReport'>;
  onExplain(metric: Metric): void;
}

export function RateTiles({ report, onExplain }: RateTilesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.tiles}>
      {METRICS.map(metric => {
        const title = t(`insights.metrics.${metric}.title`);
        const rate = formatRate(report[`${metric}Rate`]);
        return (
          <Card
            key={metric}
            accessibilityLabel={`${title}: ${rate}`}
            onPress={() => onExplain(metric)}
            style={styles.tile}
          >
            <Typography variant="title">{rate}</Typography>
            <Typography variant="caption" color="textMuted">
              {title}
            </Typography>
            <View style={styles.icon}>
              <Info size={ICON_SIZE} color={colors.textMuted} />
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: MIN_TILE_WIDTH, padding: spacing.md },
  icon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
