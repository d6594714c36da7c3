import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { usePlatform } from '../../platform/platform-context';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();

  // A crash in the first render would otherwise stay hidden behind the splash.
  useEffect(() => {
    platform.hideSplash();
  }, [platform]);

  return (
    <Screen hasOfflineBanner={false}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crashTitle')}
        description={t('common.crashDescription')}
        action={<Button label={t('common.crashAction')} onPress={resetErrorBoundary} />}
      />
    </Screen>
  );
}
