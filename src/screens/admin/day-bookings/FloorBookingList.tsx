import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BookingStatusBadge } from '../../../components/feedback/BookingStatusBadge';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/inputs/SearchField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { PagedList } from '../../../components/lists/PagedList';
import { PersonCard } from '../../../components/lists/PersonCard';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFloorBookings } from '../../../hooks/useFloorBookings';
import { useServerClock } from '../../../hooks/useServerClock';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';
import { AttendanceTiles } from './AttendanceTiles';
import { CancellationFormSheet } from './CancellationFormSheet';
import { DayStepper } from './DayStepper';
import { FloorBookingDetails } from './FloorBookingDetails';
import { getOwnerName } from './owner-name';

interface FloorBookingListProps {
  floorId: string;
  floorPicker: ReactElement;
}

export function FloorBookingList({ floorId, floorPicker }: FloorBookingListProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormats();
  const [date, setDate] = useState(useServerClock().date);
  const [search, setSearch] = useState('');
  const [pressedBooking, setPressedBooking] = useState<Schema<'FloorBooking'>>();
  const [sheet, setSheet] = useState<'details' | 'cancellation' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const debouncedSearch = useDebouncedValue(search.trim());
  const bookings = useFloorBookings(floorId, { date, search: debouncedSearch });
  const pages = bookings.data?.pages ?? [];
  const items = pages.flatMap(page => page.items);
  // A cancelled booking leaves the list before its sheet has closed.
  const selectedBooking = items.find(({ id }) => id === pressedBooking?.id) ?? pressedBooking;
  const hasAttendanceTiles = !search && (pages.length > 0 || bookings.isFetching);
  const emptyReason = debouncedSearch ? 'noMatch' : 'empty';

  const renderBooking = (booking: Schema<'FloorBooking'>): ReactElement => (
    <PersonCard
      name={getOwnerName(booking)}
      detail={`${booking.deskLabel} · ${formatTimeRange(booking)}`}
      badge={<BookingStatusBadge status={booking.status} />}
      onPress={() => {
        Keyboard.dismiss();
        setPressedBooking(booking);
        setSheet('details');
      }}
    />
  );

  return (
    <>
      <PagedList
        query={bookings}
        header={
          <>
            <ListGroup>
              {floorPicker}
              <DayStepper date={date} onChange={setDate} />
            </ListGroup>
            <SearchField
              label={t('adminOffice.dayBookings.search')}
              value={search}
              onChangeText={setSearch}
            />
            {hasAttendanceTiles && <AttendanceTiles attendance={pages.at(0)?.attendance} />}
          </>
        }
        renderItem={renderBooking}
        emptyState={
          <EmptyState
            icon={CalendarSearch}
            title={t('adminOffice.dayBookings.emptyTitle')}
            description={t(`adminOffice.dayBookings.${emptyReason}Description`, {
              date: formatDate(date, 'long'),
            })}
          />
        }
      />
      {selectedBooking && (
        <>
          <Sheet isOpen={sheet === 'details'} onClose={closeSheet}>
            <FloorBookingDetails
              booking={selectedBooking}
              onCheckedIn={closeSheet}
              onPressCancel={() => setSheet('cancellation')}
            />
          </Sheet>
          <CancellationFormSheet
            isOpen={sheet === 'cancellation'}
            booking={selectedBooking}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
