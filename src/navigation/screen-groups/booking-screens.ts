import { DeskScanScreen } from '../../screens/check-in/DeskScanScreen';

export const bookingScreens = {
  DeskScan: { screen: DeskScanScreen, options: { animation: 'slide_from_bottom' } },
} as const;
