import { useNavigation } from '@react-navigation/native';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useResendSmsCode } from '../../hooks/useRegistration';
import type { VerificationStatus } from '../../services/auth/registration-api';
import { showToast } from '../../services/toast/toast';
import { formatMobileNumber } from '../../utils/mobile-numbers';
import { ResendButton } from './ResendButton';
import { ScreenIntro } from './ScreenIntro';
import { SmsCodeEntry } from './SmsCodeEntry';
import { showRefusalToast } from './refusal-messages';

interface SmsCodeContentProps {
  status: VerificationStatus;
}

export function SmsCodeContent({ status }: SmsCodeContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mobile = formatMobileNumber(useCurrentUser().mobile);
  const resendCode = useResendSmsCode();
  const [resendCount, setResendCount] = useState(0);

  function confirmResend(): void {
    setResendCount(count => count + 1);
    showToast('success', t('account.smsCode.resent'));
  }

  return (
    <ScrollContent>
      {status.otpState === 'notSent' ? (
        <ScreenIntro
          icon={MessageSquareWarning}
          tone="warning"
          title={t('account.smsCode.notSentTitle')}
          description={t('account.smsCode.notSentDescription', { mobile })}
        />
      ) : (
        <>
          <ScreenIntro
            icon={Smartphone}
            title={t('account.smsCode.title')}
            description={t('account.smsCode.description', { mobile })}
          />
          {/* Each new code starts with empty, focused cells. */}
          <SmsCodeEntry key={`${mobile}:${resendCount}`} otpState={status.otpState} />
        </>
      )}
      <View>
        <ResendButton
          availableAtMs={status.smsResendAtMs}
          variant={status.otpState === 'valid' ? 'link' : 'primary'}
          isLoading={resendCode.isPending}
          onPress={() =>
            resendCode.mutate(undefined, { onSuccess: confirmResend, onRefusal: showRefusalToast })
          }
        />
        <Button
          variant="link"
          label={t('account.mobileCorrection.title')}
          onPress={() => navigation.navigate('MobileCorrection')}
        />
      </View>
    </ScrollContent>
  );
}
