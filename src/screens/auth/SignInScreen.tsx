import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/brand/Logo';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/inputs/FormTextField';
import { CURRENT_PASSWORD_INPUT } from '../../components/inputs/input-presets';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Typography } from '../../components/typography/Typography';
import { useSignIn } from '../../hooks/useSession';
import { HasQueuedLinkContext } from '../../hooks/useVerificationLink';
import { sizes, spacing } from '../../themes/dimensions';
import { FormActions } from './FormActions';
import { WORK_EMAIL_INPUT } from './account-inputs';
import { signInSchema } from './account-schemas';
import { useAccountForm } from './useAccountForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasQueuedLink = useContext(HasQueuedLinkContext);
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    mutation: useSignIn(),
  });

  return (
    <Screen hasOfflineBanner={false}>
      <ScrollContent>
        <View style={styles.brand}>
          <Logo size={sizes.logo} />
          <Typography role="heading" variant="display" style={styles.name}>
            {t('common.appName')}
          </Typography>
          <Typography color="textMuted" align="center">
            {t('account.signIn.tagline')}
          </Typography>
        </View>
        {hasQueuedLink && (
          <Notice tone="success" icon={MailCheck} message={t('account.signIn.queuedLink')} />
        )}
        <FormTextField
          {...WORK_EMAIL_INPUT}
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('account.password')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <FormActions form={form} label={t('account.signIn.submit')} />
        <Button
          variant="link"
          label={t('account.passwordReset.title')}
          onPress={() =>
            navigation.navigate('PasswordResetRequest', { email: form.getValues('email') })
          }
          style={styles.resetLink}
        />
        <View style={styles.registerPrompt}>
          <Typography color="textMuted">{t('account.signIn.registerPrompt')}</Typography>
          <Button
            variant="link"
            label={t('account.signIn.register')}
            onPress={() => navigation.navigate('Registration')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  name: { marginTop: spacing.md },
  resetLink: { alignSelf: 'center', marginVertical: -spacing.md },
  registerPrompt: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
