import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { radius, spacing } from '../../../themes/dimensions';

export function ReportSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton style={styles.caption} />
      <View style={styles.tiles}>
        <Skeleton style={styles.tile} />
        <Skeleton style={styles.tile} />
        <Skeleton style={styles.tile} />
      </View>
      <Skeleton style={styles.chart} />
      <Skeleton style={styles.ranking} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  caption: { width: '55%', height: 16 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, height: 66, borderRadius: radius.card },
  chart: { height: 194, borderRadius: radius.card },
  ranking: { height: 420, borderRadius: radius.card },
});
