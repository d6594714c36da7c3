import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePlatform } from '../../platform/platform-context';
import { remindersToggled } from '../../redux/preferences-slice';
import { useClientState } from '../../redux/store';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const dispatch = useDispatch();
  const permission = useNotificationPermission();
  const isEnabled = useClientState(state => state.preferences.areRemindersEnabled);
  const isDenied = permission.status === 'denied';

  function toggleReminders(isOn: boolean): void {
    dispatch(remindersToggled(isOn));
    if (isDenied) {
      platform.openSystemSettings();
    }
  }

  return (
    <SwitchRow
      title={t('reminders.setting')}
      subtitle={isDenied ? t('reminders.permissionDenied') : undefined}
      icon={isDenied ? BellOff : Bell}
      isOn={isEnabled && !isDenied}
      onChange={toggleReminders}
    />
  );
}
