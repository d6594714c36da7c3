import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { radius, sizes, spacing } from '../../../themes/dimensions';

export function FloorEditorSkeleton(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.content, { paddingBottom }]}
    >
      <Skeleton style={styles.hint} />
      <Skeleton style={styles.plan} />
      <Skeleton style={styles.toolbar} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  hint: { alignSelf: 'center', width: '70%', height: spacing.lg },
  plan: { flex: 1, borderRadius: radius.card },
  toolbar: { height: sizes.touchTarget, borderRadius: radius.pill },
});
