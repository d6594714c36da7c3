import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/feedback/Badge';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useResendVerificationEmail } from '../../hooks/useRegistration';
import type { VerificationStatus } from '../../services/auth/registration-api';
import { showToast } from '../../services/toast/toast';
import { ResendButton } from './ResendButton';
import { ScreenIntro } from './ScreenIntro';
import { showRefusalToast } from './refusal-messages';

interface EmailVerificationContentProps {
  status: VerificationStatus;
}

export function EmailVerificationContent({ status }: EmailVerificationContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const resendEmail = useResendVerificationEmail();

  function requestNewLink(): void {
    resendEmail.mutate(undefined, {
      onSuccess: () => showToast('success', t('account.emailVerification.resent')),
      onRefusal: showRefusalToast,
    });
  }

  const footer = (
    <View>
      <ResendButton
        availableAtMs={status.emailResendAtMs}
        variant="primary"
        isLoading={resendEmail.isPending}
        onPress={requestNewLink}
      />
      <Button
        variant="link"
        label={t('account.emailCorrection.open')}
        onPress={() => navigation.navigate('EmailCorrection')}
      />
    </View>
  );

  return (
    <ScrollContent footer={footer}>
      <ScreenIntro
        icon={MailCheck}
        title={t('account.checkInbox')}
        description={t('account.emailVerification.description')}
        email={email}
      />
      <ListGroup>
        <ListRow
          icon={Smartphone}
          title={t('account.mobile')}
          trailing={<Badge tone="success" label={t('account.emailVerification.statusVerified')} />}
        />
        <ListRow
          icon={Mail}
          title={t('account.email')}
          trailing={<Badge tone="warning" label={t('account.emailVerification.statusWaiting')} />}
        />
      </ListGroup>
    </ScrollContent>
  );
}
