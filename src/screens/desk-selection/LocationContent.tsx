import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useClientState } from '../../redux/store';
import type { Schema } from '../../types/api';
import { FloorContent } from './FloorContent';
import { SetupPrompt } from './SetupPrompt';
import { DateSelector } from './header/DateSelector';
import { LocationHeader } from './header/LocationHeader';
import { useBookingSchedule } from './useBookingSchedule';

interface LocationContentProps {
  location: Schema<'Location'>;
}

export function LocationContent({ location }: LocationContentProps): ReactElement {
  const { t } = useTranslation();
  const schedule = useBookingSchedule(location);
  const floorId = useClientState(state => state.bookingDefaults.floorIdsByLocation[location.id]);
  const floor = location.floors.find(({ id }) => id === floorId) ?? location.floors[0];

  if (!floor) {
    return (
      <>
        <LocationHeader location={location} />
        <SetupPrompt missing="floors" />
      </>
    );
  }
  if (schedule.dates.length === 0) {
    return (
      <>
        <LocationHeader location={location} />
        <DateSelector schedule={schedule} />
        <EmptyState
          icon={CalendarOff}
          tone="warning"
          title={t('deskSelection.noDaysTitle')}
          description={t('deskSelection.noDaysDescription')}
        />
      </>
    );
  }
  return <FloorContent criteria={{ ...schedule, location, floor }} />;
}
