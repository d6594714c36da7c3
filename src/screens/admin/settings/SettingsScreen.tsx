import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAdminSettings } from '../../../hooks/useAdminSettings';
import { SettingsForm } from './SettingsForm';
import { SettingsSkeleton } from './SettingsSkeleton';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useAdminSettings();

  if (!settings.data) {
    return (
      <Screen>
        <ScreenHeader title={t('adminOffice.settings.title')} />
        <QueryFallback query={settings} skeleton={<SettingsSkeleton />} />
      </Screen>
    );
  }
  return <SettingsForm initialSettings={settings.data} />;
}
