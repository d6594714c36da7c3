import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Typography } from '../../components/typography/Typography';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClientState } from '../../redux/store';
import { spacing } from '../../themes/dimensions';
import { FormActions } from './FormActions';
import type { FormSubmission } from './useAccountForm';

interface AccountFormScreenProps {
  form: FormSubmission;
  title: string;
  description: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  children: ReactNode;
}

/** The layout of a pushed screen that holds one short form. */
export function AccountFormScreen({
  form,
  title,
  description,
  submitLabel,
  submitVariant,
  children,
}: AccountFormScreenProps): ReactElement {
  const isOnline = useIsOnline();
  // Without a session there is no offline banner to explain a disabled button.
  const hasSession = useClientState(state => state.session.status === 'signedIn');

  return (
    <Screen hasOfflineBanner={hasSession}>
      <ScreenHeader title={title} />
      <ScrollContent
        footer={
          <FormActions
            form={form}
            label={submitLabel}
            variant={submitVariant}
            isDisabled={hasSession && !isOnline}
          />
        }
      >
        <Typography color="textMuted" style={styles.description}>
          {description}
        </Typography>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: spacing.sm },
});
