import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useSessionManager } from '../hooks/useSession';
import { HasQueuedLinkContext, useVerificationLink } from '../hooks/useVerificationLink';
import { usePlatform } from '../platform/platform-context';
import { useClientState } from '../redux/store';
import { SessionNavigator } from './SessionNavigator';
import { StackContainer } from './StackContainer';
import { signedOutStack } from './signed-out-stack';

const SignedOutStack = signedOutStack.getComponent();

export function RootNavigator(): ReactElement | null {
  const platform = usePlatform();
  const { restoreSession } = useSessionManager();
  const isCacheRestoring = useIsRestoring();
  const sessionStatus = useClientState(state => state.session.status);
  const { hasQueuedLink } = useVerificationLink(sessionStatus === 'signedIn');

  useEffect(() => {
    if (sessionStatus !== 'restoring') {
      platform.hideSplash();
    } else if (!isCacheRestoring) {
      void restoreSession();
    }
  }, [isCacheRestoring, platform, restoreSession, sessionStatus]);

  if (sessionStatus === 'restoring') {
    return null;
  }
  if (sessionStatus === 'signedIn') {
    return <SessionNavigator />;
  }
  return (
    <HasQueuedLinkContext value={hasQueuedLink}>
      <StackContainer>
        <SignedOutStack />
      </StackContainer>
    </HasQueuedLinkContext>
  );
}
