import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAdminLocations } from '../../../hooks/useAdminLocations';
import { DeletedState } from '../DeletedState';
import { HeatMap } from './HeatMap';
import { HeatMapSkeleton } from './HeatMapSkeleton';
import { ReportFilters } from './ReportFilters';
import type { ReportPeriod } from './report-periods';
import { findFirstFloor, listFloorScopes } from './report-scopes';

type HeatMapScreenProps = StaticScreenProps<{
  floorId: string;
  deskId?: string;
  period: ReportPeriod;
}>;

export function HeatMapScreen({ route: { params } }: HeatMapScreenProps): ReactElement {
  const { t } = useTranslation();
  const locationsQuery = useAdminLocations();
  const [floorId, setFloorId] = useState(params.floorId);
  const [period, setPeriod] = useState(params.period);

  function renderContent(): ReactElement {
    const locations = locationsQuery.data;
    if (!locations) {
      return <QueryFallback query={locationsQuery} skeleton={<HeatMapSkeleton />} />;
    }
    const scopes = locations.flatMap(listFloorScopes);
    const scope = scopes.find(({ value }) => value === floorId);
    const floor = findFirstFloor(locations, { floorId });
    if (!scope || !floor) {
      return <DeletedState recordType="floor" />;
    }
    return (
      <>
        <ReportFilters
          scopeTitle={t('adminLocations.floor.title')}
          scopes={scopes}
          scope={scope}
          period={period}
          onChangeScope={({ value }) => setFloorId(value)}
          onChangePeriod={setPeriod}
        />
        <HeatMap
          floor={floor}
          floorName={scope.fullName}
          period={period}
          initialDeskId={params.deskId}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('insights.heatMap.title')} />
      {renderContent()}
    </Screen>
  );
}
