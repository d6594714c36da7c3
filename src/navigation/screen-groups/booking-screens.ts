import { BookingDetailScreen } from '../../screens/bookings/BookingDetailScreen';
import { BookingTransferScreen } from '../../screens/bookings/BookingTransferScreen';
import { DeskScanScreen } from '../../screens/check-in/DeskScanScreen';

export const bookingScreens = {
  BookingDetail: BookingDetailScreen,
  BookingTransfer: BookingTransferScreen,
  DeskScan: { screen: DeskScanScreen, options: { animation: 'slide_from_bottom' } },
} as const;
