import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CurrentUserContext, currentUserQuery } from '../hooks/useCurrentUser';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { StackContainer } from './StackContainer';
import { pendingStack } from './pending-stack';

const PendingStack = pendingStack.getComponent();

export function SessionNavigator(): ReactElement {
  const user = useQuery(currentUserQuery);

  if (!user.data) {
    return <StartupScreen query={user} />;
  }
  return (
    <CurrentUserContext value={user.data}>
      {user.data.status === 'pending' ? (
        <StackContainer>
          <PendingStack />
        </StackContainer>
      ) : (
        <SignedInNavigator />
      )}
    </CurrentUserContext>
  );
}
