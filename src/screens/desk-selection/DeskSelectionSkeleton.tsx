import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../components/feedback/SkeletonGroup';
import { CONTROL_GAP, radius, sizes } from '../../themes/dimensions';

const DAY_COUNT = 7;

interface DeskSelectionSkeletonProps {
  hasHeader?: boolean;
}

export function DeskSelectionSkeleton({
  hasHeader = false,
}: DeskSelectionSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasHeader && (
        <>
          <Skeleton style={styles.title} />
          <View style={styles.controls}>
            {Array.from({ length: DAY_COUNT }, (_, index) => (
              <Skeleton key={index} style={styles.day} />
            ))}
          </View>
          <View style={styles.controls}>
            <Skeleton style={styles.chip} />
            <Skeleton style={styles.chip} />
          </View>
        </>
      )}
      <Skeleton style={styles.plan} />
      <Skeleton style={styles.banner} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  title: { width: '55%', height: sizes.touchTarget },
  controls: { flexDirection: 'row', gap: CONTROL_GAP },
  day: { flex: 1, height: sizes.touchTarget, borderRadius: radius.input },
  chip: { width: '30%', height: sizes.touchTarget, borderRadius: radius.pill },
  banner: { height: sizes.row, borderRadius: radius.card },
  plan: { flex: 1, borderRadius: radius.card },
});
