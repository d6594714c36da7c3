import { useIsAdmin } from '../../hooks/useCurrentUser';
import { ClosuresScreen } from '../../screens/admin/closures/ClosuresScreen';
import { NewClosureScreen } from '../../screens/admin/closures/NewClosureScreen';
import { DayBookingsScreen } from '../../screens/admin/day-bookings/DayBookingsScreen';
import { FailedEmailsScreen } from '../../screens/admin/failed-emails/FailedEmailsScreen';
import { FloorEditorScreen } from '../../screens/admin/floor-editor/FloorEditorScreen';
import { HeatMapScreen } from '../../screens/admin/insights/HeatMapScreen';
import { InsightsScreen } from '../../screens/admin/insights/InsightsScreen';
import { PeopleScreen } from '../../screens/admin/people/PeopleScreen';
import { SettingsScreen } from '../../screens/admin/settings/SettingsScreen';

// From iOS 26, a swipe anywhere goes back by default, which would interrupt a drag on the plan.
const PLAN_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const adminScreens = {
  FloorEditor: { if: useIsAdmin, screen: FloorEditorScreen, options: PLAN_SCREEN_OPTIONS },
  Settings: { if: useIsAdmin, screen: SettingsScreen },
  People: { if: useIsAdmin, screen: PeopleScreen },
  DayBookings: { if: useIsAdmin, screen: DayBookingsScreen },
  Closures: { if: useIsAdmin, screen: ClosuresScreen },
  NewClosure: { if: useIsAdmin, screen: NewClosureScreen },
  FailedEmails: { if: useIsAdmin, screen: FailedEmailsScreen },
  Insights: { if: useIsAdmin, screen: InsightsScreen },
  HeatMap: { if: useIsAdmin, screen: HeatMapScreen, options: PLAN_SCREEN_OPTIONS },
};
