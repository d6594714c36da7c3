import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StepperRow, type StepperRowProps } from '../../../components/inputs/StepperRow';
import { SETTING_STEPS } from './setting-steps';
import type { SettingsControl } from './useSettingsForm';

interface NumberSettingRowProps extends Pick<StepperRowProps, 'title' | 'formatValue'> {
  control: SettingsControl;
  name: Exclude<keyof typeof SETTING_STEPS, 'retentionDays'>;
}

export function NumberSettingRow({
  control,
  name,
  ...rowProps
}: NumberSettingRowProps): ReactElement {
  const { field } = useController({ control, name });

  return (
    <StepperRow
      {...rowProps}
      steps={SETTING_STEPS[name]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
