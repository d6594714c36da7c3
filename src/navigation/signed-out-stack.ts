import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasswordResetRequestScreen } from '../screens/auth/PasswordResetRequestScreen';
import { PasswordResetSentScreen } from '../screens/auth/PasswordResetSentScreen';
import { RegistrationScreen } from '../screens/auth/RegistrationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

export const signedOutStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    SignIn: SignInScreen,
    Registration: RegistrationScreen,
    PasswordResetRequest: PasswordResetRequestScreen,
    PasswordResetSent: PasswordResetSentScreen,
  },
});
