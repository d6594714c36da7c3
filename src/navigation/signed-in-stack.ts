import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ColleaguesScreen } from '../screens/colleagues/ColleaguesScreen';
import { mainTabs } from './main-tabs';
import { accountScreens } from './screen-groups/account-screens';
import { adminScreens } from './screen-groups/admin-screens';
import { bookingScreens } from './screen-groups/booking-screens';

// No screen uses a modal presentation: on iOS it would cover the sheets and toasts.
export const signedInStack = createNativeStackNavigator({
  // iOS 26 goes back on a swipe anywhere, which competes with panning a plan or dragging a desk.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: {
    Tabs: mainTabs,
    Colleagues: ColleaguesScreen,
    ...accountScreens,
    ...bookingScreens,
    ...adminScreens,
  },
});
