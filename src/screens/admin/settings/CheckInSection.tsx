import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { NumberSettingRow } from './NumberSettingRow';
import { SettingsSection } from './SettingsSection';
import type { SettingsControl } from './useSettingsForm';

export function CheckInSection({ control }: { control: SettingsControl }): ReactElement {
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
