import type { StaticScreenProps } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAdminLocations } from '../../../hooks/useAdminLocations';
import { ClosureList } from './ClosureList';

type ClosuresScreenProps = StaticScreenProps<{ locationId: string }>;

export function ClosuresScreen({ route }: ClosuresScreenProps): ReactElement {
  const { t } = useTranslation();
  const locations = useAdminLocations();
  const location = locations.data?.find(({ id }) => id === route.params.locationId);

  function renderContent(): ReactElement {
    if (!locations.data) {
      return <QueryFallback query={locations} />;
    }
    if (!location) {
      return (
        <EmptyState
          icon={MapPinOff}
          tone="warning"
          title={t('adminOffice.closures.missingTitle')}
          description={t('adminOffice.closures.missingDescription')}
        />
      );
    }
    return <ClosureList location={location} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('adminOffice.closures.title')} />
      {renderContent()}
    </Screen>
  );
}
