import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { Notice } from '../../components/feedback/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVerifySmsCode } from '../../hooks/useRegistration';
import { usePlatform } from '../../platform/platform-context';
import type { ApiError } from '../../services/http/http-errors';
import { useColors } from '../../themes/theme';
import type { Schema } from '../../types/api';
import { SmsCodeInput } from './SmsCodeInput';
import { getRefusalMessage } from './refusal-messages';

const STATE_MESSAGE_KEYS = {
  expired: 'errors.otpExpired',
  attemptsExceeded: 'errors.otpAttemptsExceeded',
} as const;

interface SmsCodeEntryProps {
  otpState: Exclude<Schema<'OtpState'>, 'notSent'>;
}

/** Submits the code as soon as its last digit is entered, and shows why it was refused. */
export function SmsCodeEntry({ otpState }: SmsCodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const colors = useColors();
  const isOnline = useIsOnline();
  const verifyCode = useVerifySmsCode();
  const inputRef = useRef<OtpInputRef>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const errorMessage = otpState === 'valid' ? refusalMessage : t(STATE_MESSAGE_KEYS[otpState]);

  function showRefusal(error: ApiError): void {
    haptics.playError();
    inputRef.current?.clear();
    setRefusalMessage(getRefusalMessage(error));
  }

  function submitCode(code: string): void {
    setRefusalMessage(null);
    verifyCode.mutate(code, { onSuccess: () => haptics.playSuccess(), onRefusal: showRefusal });
  }

  return (
    <>
      <SmsCodeInput
        ref={inputRef}
        isDisabled={otpState !== 'valid' || !isOnline}
        onFilled={submitCode}
      />
      {verifyCode.isPending && (
        <ActivityIndicator aria-label={t('account.smsCode.checking')} color={colors.primaryText} />
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
