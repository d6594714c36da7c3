import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/brand/Logo';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/inputs/FormTextField';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from '../../components/inputs/input-presets';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Typography } from '../../components/typography/Typography';
import { useSignIn } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/http/error-messages';
import { sizes, spacing } from '../../themes/dimensions';
import type { Schema } from '../../types/api';
import { signInSchema } from './account-schemas';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<Schema<'SignInRequest'>>(
    {
      defaultValues: { email: '', password: '' },
      resolver: joiResolver(signInSchema),
    },
  );
  const refusalMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(credentials =>
    signIn.mutate(credentials, {
      onRefusal: error => setError('root', { message: getErrorMessage(error) }),
    }),
  );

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
        <FormTextField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t('account.email')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={control}
          name="password"
          label={t('account.password')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {refusalMessage !== undefined && <Notice tone="danger" message={refusalMessage} />}
        <Button
          label={t('account.signIn.submit')}
          isLoading={signIn.isPending}
          onPress={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingTop: '12%', paddingBottom: spacing.lg },
  name: { marginTop: spacing.lg },
});
