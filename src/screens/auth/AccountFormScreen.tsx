import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClientState } from '../../redux/store';
import { FormActions } from './FormActions';
import { ScreenIntro } from './ScreenIntro';
import type { FormSubmission } from './useAccountForm';

interface AccountFormScreenProps {
  form: FormSubmission;
  title: string;
  icon: LucideIcon;
  heading: string;
  description: string;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** The layout of a pushed screen that holds one short form. */
export function AccountFormScreen({
  form,
  title,
  icon,
  heading,
  description,
  submitLabel,
  isDestructive = false,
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
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={hasSession && !isOnline}
          />
        }
      >
        <ScreenIntro
          icon={icon}
          tone={isDestructive ? 'danger' : 'success'}
          title={heading}
          description={description}
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
