import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { TextFieldProps } from './TextField';

type InputPreset = Omit<TextFieldProps, 'label'>;

export const EMAIL_INPUT: InputPreset = {
  icon: Mail,
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  textContentType: 'username',
};

export const CURRENT_PASSWORD_INPUT: InputPreset = {
  icon: Lock,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
  secureTextEntry: true,
};

export const NEW_PASSWORD_INPUT: InputPreset = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
};
