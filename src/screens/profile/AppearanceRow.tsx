import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../components/lists/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { appearanceChanged } from '../../redux/preferences-slice';
import { useClientState } from '../../redux/store';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const appearance = useClientState(state => state.preferences.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Moon}
        title={t('profile.appearance.title')}
        value={t(`profile.appearance.${appearance}`)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('profile.appearance.title')}
        options={[
          { value: 'system', icon: Smartphone, label: t('profile.appearance.system') },
          { value: 'light', icon: Sun, label: t('profile.appearance.light') },
          { value: 'dark', icon: Moon, label: t('profile.appearance.dark') },
        ]}
        value={appearance}
        onChange={value => dispatch(appearanceChanged(value))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
