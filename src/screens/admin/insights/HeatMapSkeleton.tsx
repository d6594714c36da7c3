import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { radius, spacing } from '../../../themes/dimensions';

export function HeatMapSkeleton(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.heatMap, { paddingBottom }]}
    >
      <Skeleton style={styles.plan} />
      <Skeleton style={styles.summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  heatMap: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  plan: { flex: 1, borderRadius: radius.card },
  summary: { height: 122, borderRadius: radius.card },
});
