import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { NumberSettingRow } from './NumberSettingRow';
import { SettingsSection } from './SettingsSection';
import { formatDays, formatMinutes } from './setting-steps';
import type { SettingsControl } from './useSettingsForm';

export function LimitsSection({ control }: { control: SettingsControl }): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  return (
    <SettingsSection
      title={t('adminOffice.settings.limits.title')}
      hint={t('adminOffice.settings.limits.hint')}
      errorMessage={errors.minBookingMinutes?.message}
    >
      <ListGroup>
        <NumberSettingRow
          control={control}
          name="horizonDays"
          title={t('adminOffice.settings.limits.horizonDays')}
          formatValue={formatDays}
        />
        <NumberSettingRow
          control={control}
          name="maxDesksPerBooking"
          title={t('adminOffice.settings.limits.maxDesksPerBooking')}
          formatValue={String}
        />
        <NumberSettingRow
          control={control}
          name="minBookingMinutes"
          title={t('adminOffice.settings.limits.minBookingMinutes')}
          formatValue={formatMinutes}
        />
      </ListGroup>
    </SettingsSection>
  );
}
