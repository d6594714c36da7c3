import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AdminMenu } from './AdminMenu';
import { LocationsSection } from './locations/LocationsSection';

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenTitle title={t('tabs.admin')} />
      <ScrollContent>
        <AdminMenu />
        <LocationsSection />
      </ScrollContent>
    </Screen>
  );
}
