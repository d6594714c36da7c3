import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { radius, sizes, spacing } from '../../../themes/dimensions';

export function SettingsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton style={styles.heading} />
      <Skeleton style={styles.hours} />
      <Skeleton style={styles.heading} />
      <Skeleton style={styles.limits} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { width: '30%', height: spacing.lg, marginTop: spacing.sm },
  hours: { height: 4 * sizes.row, borderRadius: radius.card },
  limits: { height: 3 * sizes.row, borderRadius: radius.card },
});
