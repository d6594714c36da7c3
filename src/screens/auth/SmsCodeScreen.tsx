import type { ReactElement } from 'react';
import { SmsCodeContent } from './SmsCodeContent';
import { VerificationStep } from './VerificationStep';

export function SmsCodeScreen(): ReactElement {
  return (
    <VerificationStep stepNumber={2} renderContent={status => <SmsCodeContent status={status} />} />
  );
}
