import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { TextFieldProps } from '../../components/inputs/TextField';
import { EMAIL_INPUT } from '../../components/inputs/input-presets';
import { t } from '../../i18n/i18n';

export const FULL_NAME_INPUT: TextFieldProps = {
  label: t('account.name'),
  icon: UserRound,
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
};

export const WORK_EMAIL_INPUT: TextFieldProps = { ...EMAIL_INPUT, label: t('account.email') };

export const MOBILE_INPUT: TextFieldProps = {
  label: t('account.mobile'),
  hint: t('account.mobileHint'),
  icon: Smartphone,
  autoComplete: 'tel',
  inputMode: 'tel',
};
