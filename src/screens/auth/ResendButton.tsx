import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCountdown } from '../../utils/countdowns';

interface ResendButtonProps {
  availableAtMs: number;
  variant: 'primary' | 'link';
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({ availableAtMs, ...buttonProps }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const secondsLeft = useCountdown(availableAtMs);
  const duration = formatCountdown(secondsLeft);

  return (
    <Button
      {...buttonProps}
      label={
        secondsLeft > 0 ? t('account.resend.countdown', { duration }) : t('account.resend.label')
      }
      isDisabled={secondsLeft > 0 || !isOnline}
    />
  );
}
