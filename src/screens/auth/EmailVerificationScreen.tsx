import type { ReactElement } from 'react';
import { useCurrentUserPolling } from '../../hooks/useRegistration';
import { EmailVerificationContent } from './EmailVerificationContent';
import { VerificationStep } from './VerificationStep';

export function EmailVerificationScreen(): ReactElement {
  useCurrentUserPolling();

  return (
    <VerificationStep
      stepNumber={3}
      renderContent={status => <EmailVerificationContent status={status} />}
    />
  );
}
