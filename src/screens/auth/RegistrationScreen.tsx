import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/inputs/FormTextField';
import { NEW_PASSWORD_INPUT } from '../../components/inputs/input-presets';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DiscardChangesDialog } from '../../components/sheets/DiscardChangesDialog';
import { Typography } from '../../components/typography/Typography';
import { useRegisterUser } from '../../hooks/useRegistration';
import { spacing } from '../../themes/dimensions';
import { FormActions } from './FormActions';
import { PasswordHints } from './PasswordHints';
import { StepHeader } from './StepHeader';
import { FULL_NAME_INPUT, MOBILE_INPUT, WORK_EMAIL_INPUT } from './account-inputs';
import { registrationSchema } from './account-schemas';
import { useAccountForm } from './useAccountForm';

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAccountForm({
    schema: registrationSchema,
    defaultValues: { name: '', email: '', mobile: '', password: '' },
    mutation: useRegisterUser(),
  });
  const password = useWatch({ control: form.control, name: 'password' });

  return (
    <Screen hasOfflineBanner={false}>
      <StepHeader stepNumber={1} />
      <ScrollContent footer={<FormActions form={form} label={t('account.registration.submit')} />}>
        <Typography role="heading" variant="display" style={styles.title}>
          {t('account.registration.title')}
        </Typography>
        <FormTextField
          {...FULL_NAME_INPUT}
          control={form.control}
          name="name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...WORK_EMAIL_INPUT}
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('mobile')}
        />
        <FormTextField
          {...MOBILE_INPUT}
          control={form.control}
          name="mobile"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('account.password')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <PasswordHints password={password} />
      </ScrollContent>
      <DiscardChangesDialog hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.lg },
});
