import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './interactions';

/** The fake API's codes of two desks on London's Floor 2. */
export const DESK_CODES = { 'A-01': 'A01F0XXXXXXXXXXX', 'A-02': 'A02F0XXXXXXXXXXX' };

export function getScanner() {
  return screen.getByTestId('qr-scanner', { includeHiddenElements: true });
}

/** Reports one camera frame that contains `content`. */
export async function scanCode(content: string) {
  fireEvent(getScanner(), 'scan', content);
  await flushUpdates();
}
