import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useRequestPasswordReset } from '../../hooks/useAccount';
import { showToast } from '../../services/toast/toast';
import { ResendButton } from './ResendButton';
import { ScreenIntro } from './ScreenIntro';
import { showRefusalToast } from './refusal-messages';

const RESEND_INTERVAL_MS = 60_000;

export function PasswordResetSentScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestReset = useRequestPasswordReset();
  const [sentAtMs, setSentAtMs] = useState(Date.now);

  function confirmResend(): void {
    setSentAtMs(Date.now());
    showToast('success', t('account.passwordReset.resent'));
  }

  const footer = (
    <View>
      <Button
        label={t('account.passwordReset.backToSignIn')}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
      <ResendButton
        availableAtMs={sentAtMs + RESEND_INTERVAL_MS}
        variant="link"
        isLoading={requestReset.isPending}
        onPress={() =>
          requestReset.mutate(route.params, {
            onSuccess: confirmResend,
            onRefusal: showRefusalToast,
          })
        }
      />
    </View>
  );

  return (
    <Screen hasOfflineBanner={false}>
      <ScreenHeader title={t('account.passwordReset.title')} />
      <ScrollContent footer={footer}>
        <ScreenIntro
          icon={MailCheck}
          title={t('account.checkInbox')}
          description={t('account.passwordReset.sentDescription')}
          email={route.params.email}
        />
        <ListGroup>
          <ListRow icon={Clock} title={t('account.passwordReset.lifetimeHint')} />
          <ListRow icon={Search} title={t('account.passwordReset.spamHint')} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
