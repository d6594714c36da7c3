import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { NumberSettingRow } from './NumberSettingRow';
import { SettingsSection } from './SettingsSection';
import type { SettingsControl } from './useSettingsForm';

interface CheckInSectionProps {
  control: SettingsControl;
}

export function CheckInSection({ control }: CheckInSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection
      title={t('adminOffice.settings.checkIn.title')}
      hint={t('adminOffice.settings.checkIn.hint')}
    >
      <ListGroup>
        <NumberSettingRow control={control} name="checkInBeforeMin" />
        <NumberSettingRow control={control} name="checkInAfterMin" />
      </ListGroup>
    </SettingsSection>
  );
}
