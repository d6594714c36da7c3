import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Logo } from '../../components/brand/Logo';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { sizes, spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';

interface StartupScreenProps {
  query: UseQueryResult;
}

/** Shown until `query`, which every later screen depends on, has data. */
export function StartupScreen({ query }: StartupScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Screen hasOfflineBanner={false}>
      <QueryFallback
        query={query}
        skeleton={
          <View style={styles.loading}>
            <Logo size={sizes.logo} />
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryText} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
