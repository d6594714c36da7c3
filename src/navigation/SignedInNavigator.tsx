import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SettingsContext, settingsQuery } from '../hooks/useSettings';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { ReminderHandler } from './ReminderHandler';
import { StackContainer } from './StackContainer';
import { signedInStack } from './signed-in-stack';

const SignedInStack = signedInStack.getComponent();

export function SignedInNavigator(): ReactElement {
  const settings = useQuery(settingsQuery);

  if (!settings.data) {
    return <StartupScreen query={settings} />;
  }
  return (
    <SettingsContext value={settings.data}>
      <StackContainer>
        <SignedInStack />
        <ReminderHandler />
      </StackContainer>
    </SettingsContext>
  );
}
