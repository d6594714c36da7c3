import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenTitle } from '../../components/layout/ScreenTitle';

export function DeskScanScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenTitle title={t('tabs.scan')} />
    </Screen>
  );
}
