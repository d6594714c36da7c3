import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { useUpdateVisibility } from '../../hooks/useColleagues';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';

export function ColleagueVisibilityRow(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { visibleToColleagues } = useCurrentUser();
  const { mutate, isPending } = useUpdateVisibility();

  return (
    <SwitchRow
      icon={Eye}
      title={t('colleagues.visibility.row')}
      isOn={visibleToColleagues === true}
      isDisabled={!isOnline || isPending}
      onChange={mutate}
    />
  );
}
