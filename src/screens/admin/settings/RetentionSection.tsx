import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepperRow } from '../../../components/inputs/StepperRow';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SettingsSection } from './SettingsSection';
import { SETTING_STEPS, formatDays } from './setting-steps';
import type { SettingsControl } from './useSettingsForm';

const SUGGESTED_RETENTION_DAYS = 365;

interface RetentionSectionProps {
  control: SettingsControl;
}

export function RetentionSection({ control }: RetentionSectionProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'retentionDays' });

  return (
    <SettingsSection
      title={t('adminOffice.settings.retention.title')}
      hint={t('adminOffice.settings.retention.hint')}
    >
      <ListGroup>
        <SwitchRow
          title={t('adminOffice.settings.retention.toggle')}
          isOn={field.value !== null}
          onChange={isOn => field.onChange(isOn ? SUGGESTED_RETENTION_DAYS : null)}
        />
        {field.value !== null && (
          <StepperRow
            title={t('adminOffice.settings.retention.period')}
            steps={SETTING_STEPS.retentionDays}
            value={field.value}
            formatValue={formatDays}
            onChange={field.onChange}
          />
        )}
      </ListGroup>
    </SettingsSection>
  );
}
