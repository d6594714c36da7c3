import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAdminLocations } from '../../../hooks/useAdminLocations';
import { DeletedState } from '../DeletedState';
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
      return <DeletedState recordType="location" />;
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
