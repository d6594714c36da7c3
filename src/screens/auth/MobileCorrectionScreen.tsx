import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useReplacePendingMobile } from '../../hooks/useRegistration';
import { formatMobileNumber } from '../../utils/mobile-numbers';
import { AccountFormScreen } from './AccountFormScreen';
import { MOBILE_INPUT } from './account-inputs';
import { mobileRequestSchema } from './account-schemas';
import { useAccountForm } from './useAccountForm';

export function MobileCorrectionScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { mobile } = useCurrentUser();
  const form = useAccountForm({
    schema: mobileRequestSchema,
    defaultValues: { mobile: formatMobileNumber(mobile) },
    mutation: useReplacePendingMobile(),
    onSuccess: closeScreen,
  });

  return (
    <AccountFormScreen
      form={form}
      title={t('account.mobileCorrection.title')}
      icon={MessageSquareText}
      heading={t('account.mobileCorrection.heading')}
      description={t('account.mobileCorrection.description')}
      submitLabel={t('account.mobileCorrection.submit')}
    >
      <FormTextField
        {...MOBILE_INPUT}
        control={form.control}
        name="mobile"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormScreen>
  );
}
