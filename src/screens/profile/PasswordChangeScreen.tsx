import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from '../../components/inputs/input-presets';
import { useUpdatePassword } from '../../hooks/useAccount';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { showToast } from '../../services/toast/toast';
import { AccountFormScreen } from '../auth/AccountFormScreen';
import { PasswordHints } from '../auth/PasswordHints';
import { passwordUpdateSchema } from '../auth/account-schemas';
import { useAccountForm } from '../auth/useAccountForm';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useAccountForm({
    schema: passwordUpdateSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    mutation: useUpdatePassword(),
    onSuccess() {
      showToast('success', t('profile.passwordChange.success'));
      closeScreen();
    },
  });
  const newPassword = useWatch({ control: form.control, name: 'newPassword' });

  return (
    <AccountFormScreen
      form={form}
      title={t('profile.passwordChange.title')}
      icon={KeyRound}
      heading={t('profile.passwordChange.heading')}
      description={t('profile.passwordChange.description')}
      submitLabel={t('profile.passwordChange.submit')}
    >
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="currentPassword"
        label={t('profile.passwordChange.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="newPassword"
        label={t('profile.passwordChange.newPassword')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <PasswordHints password={newPassword} />
    </AccountFormScreen>
  );
}
