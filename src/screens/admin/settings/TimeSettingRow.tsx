import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '../../../components/inputs/DateTimeRow';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import type { SettingsControl } from './useSettingsForm';

interface TimeSettingRowProps {
  control: SettingsControl;
  name: 'openTime' | 'closeTime';
}

export function TimeSettingRow({ control, name }: TimeSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormats();
  const { field } = useController({
    control,
    name,
    rules: { deps: ['closeTime', 'minBookingMinutes'] },
  });

  return (
    <DateTimeRow
      title={t(`adminOffice.settings.fields.${name}`)}
      mode="time"
      value={field.value}
      formattedValue={formatTime(field.value)}
      onChange={field.onChange}
    />
  );
}
