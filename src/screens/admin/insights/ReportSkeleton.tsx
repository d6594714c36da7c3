import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { radius, spacing } from '../../../themes/dimensions';

export function ReportSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.report}>
      <Skeleton style={styles.caption} />
      <View style={styles.tiles}>
        <Skeleton style={styles.tile} />
        <Skeleton style={styles.tile} />
        <Skeleton style={styles.tile} />
      </View>
      <Skeleton style={styles.chart} />
      <Skeleton style={styles.ranking} />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, overflow: 'hidden' },
  caption: { width: '55%', height: 16 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, height: 66, borderRadius: radius.card },
  chart: { height: 194, borderRadius: radius.card },
  ranking: { height: 420, borderRadius: radius.card },
});
