import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SettingsSection } from './SettingsSection';
import { TimeSettingRow } from './TimeSettingRow';
import { TimezoneRow } from './TimezoneRow';
import { WeekdayPicker } from './WeekdayPicker';
import type { SettingsControl } from './useSettingsForm';

interface HoursSectionProps {
  control: SettingsControl;
}

export function HoursSection({ control }: HoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const { field: timezone } = useController({ control, name: 'timezone' });
  const { field: weekdays } = useController({ control, name: 'bookableWeekdays' });

  return (
    <SettingsSection
      title={t('adminOffice.settings.hours.title')}
      errorMessage={errors.closeTime?.message ?? errors.bookableWeekdays?.message}
    >
      <ListGroup>
        <TimeSettingRow control={control} name="openTime" />
        <TimeSettingRow control={control} name="closeTime" />
        <TimezoneRow value={timezone.value} onChange={timezone.onChange} />
        <WeekdayPicker weekdays={weekdays.value} onChange={weekdays.onChange} />
      </ListGroup>
    </SettingsSection>
  );
}
