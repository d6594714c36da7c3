import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const ICONS = { locations: MapPin, floors: Layers, desks: Armchair };

interface SetupPromptProps {
  missing: keyof typeof ICONS;
}

/** Says what has not been set up yet, and leads an administrator to where it is done. */
export function SetupPrompt({ missing }: SetupPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return (
    <EmptyState
      icon={ICONS[missing]}
      title={t(`deskSelection.setup.${role}.${missing}`)}
      description={t(`deskSelection.setup.${role}.description`)}
      action={
        role === 'admin' && (
          <Button
            label={t('deskSelection.setup.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Admin' })}
          />
        )
      }
    />
  );
}
