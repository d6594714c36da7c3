import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepperRow } from '../../../components/inputs/StepperRow';
import { formatDays, formatMinutes, SETTING_STEPS } from './setting-steps';
import type { SettingsControl } from './useSettingsForm';

const VALUE_FORMATTERS = {
  horizonDays: formatDays,
  maxDesksPerBooking: String,
  minBookingMinutes: formatMinutes,
  checkInBeforeMin: formatMinutes,
  checkInAfterMin: formatMinutes,
};

interface NumberSettingRowProps {
  control: SettingsControl;
  name: keyof typeof VALUE_FORMATTERS;
}

export function NumberSettingRow({ control, name }: NumberSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  return (
    <StepperRow
      title={t(`adminOffice.settings.fields.${name}`)}
      steps={SETTING_STEPS[name]}
      value={field.value}
      formatValue={VALUE_FORMATTERS[name]}
      onChange={field.onChange}
    />
  );
}
