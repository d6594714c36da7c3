import { AccountDeletionScreen } from '../../screens/profile/AccountDeletionScreen';
import { PasswordChangeScreen } from '../../screens/profile/PasswordChangeScreen';

export const accountScreens = {
  AccountDeletion: AccountDeletionScreen,
  PasswordChange: PasswordChangeScreen,
};
