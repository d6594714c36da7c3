import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { NumberSettingRow } from './NumberSettingRow';
import { SettingsSection } from './SettingsSection';
import type { SettingsControl } from './useSettingsForm';

interface LimitsSectionProps {
  control: SettingsControl;
}

export function LimitsSection({ control }: LimitsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  return (
    <SettingsSection
      title={t('adminOffice.settings.limits.title')}
      hint={t('adminOffice.settings.limits.hint')}
      errorMessage={errors.minBookingMinutes?.message}
    >
      <ListGroup>
        <NumberSettingRow control={control} name="horizonDays" />
        <NumberSettingRow control={control} name="maxDesksPerBooking" />
        <NumberSettingRow control={control} name="minBookingMinutes" />
      </ListGroup>
    </SettingsSection>
  );
}
