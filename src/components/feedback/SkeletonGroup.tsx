import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../themes/dimensions';

interface SkeletonGroupProps {
  children: ReactNode;
}

/** Fills the rest of a screen with `Skeleton` blocks, which screen readers hear as "Loading". */
export function SkeletonGroup({ children }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
});
