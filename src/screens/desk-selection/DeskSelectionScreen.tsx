import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { useLocations } from '../../hooks/useLocations';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSelectedLocation } from '../../hooks/useSelectedLocation';
import { settingsQuery } from '../../hooks/useSettings';
import { DeskSelectionSkeleton } from './DeskSelectionSkeleton';
import { LocationContent } from './LocationContent';
import { SetupPrompt } from './SetupPrompt';

export function DeskSelectionScreen(): ReactElement {
  const locations = useLocations();
  const location = useSelectedLocation();
  useRefetchOnFocus(locations.refetch);
  useRefetchOnFocus(useQuery(settingsQuery).refetch);

  return (
    <Screen>
      {!locations.data && (
        <QueryFallback query={locations} skeleton={<DeskSelectionSkeleton hasHeader />} />
      )}
      {locations.data?.length === 0 && <SetupPrompt missing="locations" />}
      {location && <LocationContent location={location} />}
    </Screen>
  );
}
