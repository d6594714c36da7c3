import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { radius } from '../../../themes/dimensions';

export function HeatMapSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton style={styles.plan} />
      <Skeleton style={styles.summary} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1, borderRadius: radius.card },
  summary: { height: 122, borderRadius: radius.card },
});
