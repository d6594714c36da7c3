import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { radius, sizes, spacing } from '../../themes/dimensions';

interface DeskSelectionSkeletonProps {
  hasHeader?: boolean;
}

export function DeskSelectionSkeleton({
  hasHeader = false,
}: DeskSelectionSkeletonProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { paddingBottom }]}
    >
      {hasHeader && (
        <>
          <Skeleton style={styles.title} />
          <Skeleton style={styles.row} />
        </>
      )}
      <Skeleton style={styles.plan} />
      <Skeleton style={styles.row} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  title: { width: '55%', height: sizes.touchTarget },
  row: { height: sizes.row, borderRadius: radius.card },
  plan: { flex: 1, borderRadius: radius.card },
});
