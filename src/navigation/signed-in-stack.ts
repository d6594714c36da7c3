import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ColleaguesScreen } from '../screens/colleagues/ColleaguesScreen';
import { mainTabs } from './main-tabs';
import { accountScreens } from './screen-groups/account-screens';
import { adminLocationScreens } from './screen-groups/admin-location-screens';
import { adminOfficeScreens } from './screen-groups/admin-office-screens';
import { bookingScreens } from './screen-groups/booking-screens';
import { insightsScreens } from './screen-groups/insights-screens';

// No screen uses a modal presentation: on iOS it would cover the sheets and toasts.
export const signedInStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: mainTabs,
    Colleagues: ColleaguesScreen,
    ...accountScreens,
    ...bookingScreens,
    ...adminLocationScreens,
    ...adminOfficeScreens,
    ...insightsScreens,
  },
});
