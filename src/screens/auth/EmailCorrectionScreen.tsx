import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useReplacePendingEmail } from '../../hooks/useRegistration';
import { AccountFormScreen } from './AccountFormScreen';
import { WORK_EMAIL_INPUT } from './account-inputs';
import { emailRequestSchema } from './account-schemas';
import { useAccountForm } from './useAccountForm';

export function EmailCorrectionScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { email } = useCurrentUser();
  const form = useAccountForm({
    schema: emailRequestSchema,
    defaultValues: { email },
    mutation: useReplacePendingEmail(),
    onSuccess: closeScreen,
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('account.emailCorrection.title')}
      icon={AtSign}
      heading={t('account.emailCorrection.heading')}
      description={t('account.emailCorrection.description')}
      submitLabel={t('account.emailCorrection.submit')}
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
