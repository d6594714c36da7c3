import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { EmailCorrectionScreen } from '../screens/auth/EmailCorrectionScreen';
import { EmailVerificationScreen } from '../screens/auth/EmailVerificationScreen';
import { MobileCorrectionScreen } from '../screens/auth/MobileCorrectionScreen';
import { SmsCodeScreen } from '../screens/auth/SmsCodeScreen';

function useIsMobileVerified(): boolean {
  return useCurrentUser().mobileVerified;
}

function useIsMobileUnverified(): boolean {
  return !useIsMobileVerified();
}

/** Registration steps 2 and 3. The step follows from the user, so a restart resumes it. */
export const pendingStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    MobileStep: {
      if: useIsMobileUnverified,
      screens: { SmsCode: SmsCodeScreen, MobileCorrection: MobileCorrectionScreen },
    },
    EmailStep: {
      if: useIsMobileVerified,
      screens: {
        EmailVerification: EmailVerificationScreen,
        EmailCorrection: EmailCorrectionScreen,
      },
    },
  },
});
