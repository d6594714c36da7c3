import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAdminLocations } from '../../../hooks/useAdminLocations';
import { listFloorOptions } from '../floor-options';
import { FloorBookingList } from './FloorBookingList';
import { FloorOptionRow } from './FloorOptionRow';

export function DayBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const locations = useAdminLocations();
  const [floorId, setFloorId] = useState<string | null>(null);

  function renderContent(): ReactElement {
    if (!locations.data) {
      return <QueryFallback query={locations} />;
    }
    const floors = locations.data.flatMap(listFloorOptions);
    const floor = floors.find(({ value }) => value === floorId) ?? floors.at(0);
    if (!floor) {
      return (
        <EmptyState
          icon={Layers}
          title={t('adminOffice.dayBookings.noFloorsTitle')}
          description={t('adminOffice.dayBookings.noFloorsDescription')}
        />
      );
    }
    return (
      <FloorBookingList
        floorId={floor.value}
        floorPicker={<FloorOptionRow floors={floors} selectedFloor={floor} onChange={setFloorId} />}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('adminOffice.dayBookings.title')} />
      {renderContent()}
    </Screen>
  );
}
