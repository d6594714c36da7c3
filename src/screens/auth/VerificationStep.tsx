import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useVerificationStatus } from '../../hooks/useRegistration';
import { useSignOut } from '../../hooks/useSession';
import type { VerificationStatus } from '../../services/auth/registration-api';
import { useColors } from '../../themes/theme';
import { StepHeader } from './StepHeader';

interface VerificationStepProps {
  stepNumber: number;
  renderContent(status: VerificationStatus): ReactElement;
}

/** The layout of steps 2 and 3. The account exists by now, so Back offers to sign out. */
export function VerificationStep({
  stepNumber,
  renderContent,
}: VerificationStepProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useVerificationStatus();
  const { signOut, isPending } = useSignOut();
  const [isExitDialogOpen, setIsExitDialogOpen] = useState(false);

  function openExitDialog(): void {
    Keyboard.dismiss();
    setIsExitDialogOpen(true);
  }

  const spinner = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primaryText}
      style={styles.spinner}
    />
  );

  return (
    <Screen>
      <StepHeader stepNumber={stepNumber} onDismiss={openExitDialog} />
      {status.data ? (
        renderContent(status.data)
      ) : (
        <QueryFallback query={status} skeleton={spinner} />
      )}
      <ConfirmDialog
        isOpen={isExitDialogOpen}
        icon={Clock}
        tone="warning"
        title={t('account.registration.exitTitle')}
        description={t('account.registration.exitDescription')}
        confirmLabel={t('account.registration.exitConfirm')}
        dismissLabel={t('account.registration.exitDismiss')}
        isLoading={isPending}
        onConfirm={signOut}
        onClose={() => setIsExitDialogOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
