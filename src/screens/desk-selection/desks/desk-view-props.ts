import type { ReactElement } from 'react';
import type { FloorDesk } from '../../../types/floor-desk';
import type { BookingCriteria } from '../useBookingSchedule';

/** The props that the plan and the list share. */
export interface DeskViewProps {
  criteria: BookingCriteria;
  desks: FloorDesk[];
  selectedDeskIds: string[];
  suggestedDeskId?: string;
  /** How much of the screen's bottom edge the selection tray covers. */
  trayHeight: number;
  banner: ReactElement;
  onPressDesk(deskId: string): void;
}
