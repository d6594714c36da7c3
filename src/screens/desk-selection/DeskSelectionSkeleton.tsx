import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../components/feedback/SkeletonGroup';
import { radius, sizes } from '../../themes/dimensions';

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
          <Skeleton style={styles.row} />
        </>
      )}
      <Skeleton style={styles.plan} />
      <Skeleton style={styles.row} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  title: { width: '55%', height: sizes.touchTarget },
  row: { height: sizes.row, borderRadius: radius.card },
  plan: { flex: 1, borderRadius: radius.card },
});
