import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ColleaguesScreen } from '../screens/colleagues/ColleaguesScreen';
import { mainTabs } from './main-tabs';
import { accountScreens } from './screen-groups/account-screens';
import { adminScreens } from './screen-groups/admin-screens';
import { bookingScreens } from './screen-groups/booking-screens';

// No screen uses a modal presentation: on iOS it would cover the sheets and toasts.
export const signedInStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: mainTabs,
    Colleagues: ColleaguesScreen,
    ...accountScreens,
    ...bookingScreens,
    ...adminScreens,
  },
});
