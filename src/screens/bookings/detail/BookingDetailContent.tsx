import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useServerClock } from '../../../hooks/useServerClock';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { getCheckInPhase, type CheckInPhase } from '../../../utils/check-in-phase';
import { BookingHeading } from '../BookingHeading';
import { DeskOnPlan } from '../DeskOnPlan';
import { OpenScannerButton } from '../OpenScannerButton';
import { BookingFields } from './BookingFields';
import { BookingNotice } from './BookingNotice';
import { EndBookingButton } from './EndBookingButton';
import { RebookButton } from './RebookButton';
import { RescheduleButton } from './RescheduleButton';
import { TransferButton } from './TransferButton';

const ACTIVE_PHASES: CheckInPhase[] = ['notYetOpen', 'open', 'checkedIn'];

interface BookingDetailContentProps {
  booking: Schema<'Booking'>;
}

export function BookingDetailContent({ booking }: BookingDetailContentProps): ReactElement {
  const now = useServerClock();
  const phase = getCheckInPhase(booking, now);
  const isActive = ACTIVE_PHASES.includes(phase);
  const endAction = phase === 'checkedIn' ? 'release' : 'cancel';
  const { deskLabel: label, deskX: x, deskY: y } = booking;

  return (
    <ScrollContent
      footer={
        isActive ? (
          <>
            {phase === 'open' && <OpenScannerButton bookingId={booking.id} size="large" />}
            <EndBookingButton key={endAction} booking={booking} action={endAction} />
          </>
        ) : (
          <RebookButton booking={booking} />
        )
      }
    >
      <DeskOnPlan
        floorId={booking.floorId}
        pin={{ label, x, y, variant: isActive ? 'mine' : 'booked' }}
      />
      <BookingHeading booking={booking} variant="display" />
      <BookingFields booking={booking} today={now.date} />
      <BookingNotice booking={booking} phase={phase} />
      {isActive && (
        <View style={styles.changes}>
          <RescheduleButton booking={booking} now={now} style={styles.changeButton} />
          <TransferButton booking={booking} style={styles.changeButton} />
        </View>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  changeButton: { flexGrow: 1 },
});
