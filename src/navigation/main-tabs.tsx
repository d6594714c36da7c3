import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useIsAdmin } from '../hooks/useCurrentUser';
import { t } from '../i18n/i18n';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { MyBookingsScreen } from '../screens/bookings/MyBookingsScreen';
import { DeskSelectionScreen } from '../screens/desk-selection/DeskSelectionScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TabBar } from './tab-bar/TabBar';

export const mainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    Book: { screen: DeskSelectionScreen, options: buildTabOptions(t('tabs.book'), MapIcon) },
    MyBookings: {
      screen: MyBookingsScreen,
      options: buildTabOptions(t('tabs.myBookings'), CalendarCheck),
    },
    Profile: { screen: ProfileScreen, options: buildTabOptions(t('tabs.profile'), UserRound) },
    Admin: {
      if: useIsAdmin,
      screen: AdminScreen,
      options: buildTabOptions(t('tabs.admin'), ShieldCheck),
    },
  },
});

function buildTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}
