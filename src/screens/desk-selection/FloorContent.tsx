import { useState, type ReactElement } from 'react';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { useAvailability } from '../../hooks/useAvailability';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useClientState } from '../../redux/store';
import { DeskSelectionSkeleton } from './DeskSelectionSkeleton';
import { SetupPrompt } from './SetupPrompt';
import { ConfirmationSheet } from './booking/ConfirmationSheet';
import { RefusalSheet } from './booking/RefusalSheet';
import { SelectionTray } from './booking/SelectionTray';
import { useBookingConfirmation } from './booking/useBookingConfirmation';
import { DeskList } from './desks/DeskList';
import { DeskPlan } from './desks/DeskPlan';
import { useDeskSelection } from './desks/useDeskSelection';
import { CriteriaToolbar } from './header/CriteriaToolbar';
import { DateSelector } from './header/DateSelector';
import { LocationHeader } from './header/LocationHeader';
import { AvailabilityBanner } from './suggestion/AvailabilityBanner';
import { useDeskSuggestion } from './suggestion/useDeskSuggestion';
import type { BookingCriteria } from './useBookingSchedule';

interface FloorContentProps {
  criteria: BookingCriteria;
}

export function FloorContent({ criteria }: FloorContentProps): ReactElement {
  const { location, floor, dates, timeWindow } = criteria;
  const viewMode = useClientState(state => state.bookingDefaults.viewMode);
  const { query, desks } = useAvailability(floor.id, { dates, ...timeWindow });
  const { selectedDesks, pressDesk } = useDeskSelection(desks ?? [], timeWindow);
  const suggestionResult = useDeskSuggestion(desks ?? [], criteria);
  const confirmation = useBookingConfirmation(criteria);
  const [trayHeight, setTrayHeight] = useState(0);
  const hasSelection = selectedDesks.length > 0;
  useRefetchOnFocus(query.refetch);

  function renderDesks(): ReactElement {
    if (!desks) {
      return <QueryFallback query={query} skeleton={<DeskSelectionSkeleton />} />;
    }
    if (desks.length === 0) {
      return <SetupPrompt missing="desks" />;
    }
    const DeskView = viewMode === 'plan' ? DeskPlan : DeskList;
    return (
      <DeskView
        criteria={criteria}
        desks={desks}
        selectedDeskIds={selectedDesks.map(desk => desk.id)}
        suggestedDeskId={suggestionResult.suggestion?.desk.id}
        trayHeight={hasSelection ? trayHeight : 0}
        banner={
          <AvailabilityBanner
            query={query}
            {...suggestionResult}
            isTrayOpen={hasSelection}
            onBook={desk => confirmation.open([desk])}
          />
        }
        onPressDesk={pressDesk}
      />
    );
  }

  return (
    <>
      <LocationHeader location={location} date={dates[0]} desks={desks} />
      <DateSelector schedule={criteria} />
      <CriteriaToolbar criteria={criteria} desks={desks ?? []} />
      {renderDesks()}
      <SelectionTray
        isOpen={hasSelection && !confirmation.pendingGroup}
        criteria={criteria}
        desks={selectedDesks}
        onBook={() => confirmation.open(selectedDesks)}
        onHeightChange={setTrayHeight}
      />
      <ConfirmationSheet criteria={criteria} confirmation={confirmation} />
      <RefusalSheet group={confirmation.incompleteGroup} onClose={confirmation.close} />
    </>
  );
}
