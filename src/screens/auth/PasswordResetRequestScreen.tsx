import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useRequestPasswordReset } from '../../hooks/useAccount';
import { AccountFormScreen } from './AccountFormScreen';
import { WORK_EMAIL_INPUT } from './account-inputs';
import { emailRequestSchema } from './account-schemas';
import { useAccountForm } from './useAccountForm';

export function PasswordResetRequestScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAccountForm({
    schema: emailRequestSchema,
    defaultValues: route.params,
    mutation: useRequestPasswordReset(),
    onSuccess: values => navigation.navigate('PasswordResetSent', values),
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('account.passwordReset.title')}
      icon={KeyRound}
      heading={t('account.passwordReset.heading')}
      description={t('account.passwordReset.description')}
      submitLabel={t('account.passwordReset.submit')}
    >
      <FormTextField
        {...WORK_EMAIL_INPUT}
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormScreen>
  );
}
