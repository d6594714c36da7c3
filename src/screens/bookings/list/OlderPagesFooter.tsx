import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Typography } from '../../../components/typography/Typography';
import { spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';

interface OlderPagesFooterProps {
  query: Pick<UseQueryResult, 'fetchStatus'>;
  onRetry(): void;
}

export function OlderPagesFooter({ query, onRetry }: OlderPagesFooterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  switch (query.fetchStatus) {
    case 'fetching':
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textMuted}
          style={styles.status}
        />
      );
    case 'paused':
      return (
        <Typography variant="detail" color="textMuted" align="center" style={styles.status}>
          {t('bookings.olderOffline')}
        </Typography>
      );
    case 'idle':
      return (
        <Button variant="link" size="small" label={t('bookings.loadOlder')} onPress={onRetry} />
      );
  }
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.md },
});
