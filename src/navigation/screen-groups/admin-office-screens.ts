import { useIsAdmin } from '../../hooks/useCurrentUser';
import { ClosuresScreen } from '../../screens/admin/closures/ClosuresScreen';
import { NewClosureScreen } from '../../screens/admin/closures/NewClosureScreen';
import { DayBookingsScreen } from '../../screens/admin/day-bookings/DayBookingsScreen';
import { FailedEmailsScreen } from '../../screens/admin/failed-emails/FailedEmailsScreen';
import { PeopleScreen } from '../../screens/admin/people/PeopleScreen';
import { SettingsScreen } from '../../screens/admin/settings/SettingsScreen';

export const adminOfficeScreens = {
  Settings: { if: useIsAdmin, screen: SettingsScreen },
  People: { if: useIsAdmin, screen: PeopleScreen },
  DayBookings: { if: useIsAdmin, screen: DayBookingsScreen },
  Closures: { if: useIsAdmin, screen: ClosuresScreen },
  NewClosure: { if: useIsAdmin, screen: NewClosureScreen },
  FailedEmails: { if: useIsAdmin, screen: FailedEmailsScreen },
};
