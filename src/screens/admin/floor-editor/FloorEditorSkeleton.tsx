import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { radius, sizes, spacing } from '../../../themes/dimensions';

export function FloorEditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton style={styles.hint} />
      <Skeleton style={styles.plan} />
      <Skeleton style={styles.toolbar} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', width: '70%', height: spacing.lg },
  plan: { flex: 1, borderRadius: radius.card },
  toolbar: { height: sizes.touchTarget, borderRadius: radius.pill },
});
