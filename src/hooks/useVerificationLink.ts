import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { t } from '../i18n/i18n';
import { usePlatform } from '../platform/platform-context';
import { getErrorMessage } from '../services/http/error-messages';
import type { ApiError } from '../services/http/http-errors';
import { showToast } from '../services/toast/toast';
import { useVerifyEmail } from './useRegistration';

const VERIFICATION_URL_PATTERN = /^pindesk:\/\/verify-email\/?\?token=([\w-]+)/;

/** Whether a verification link is waiting for its user to sign in. */
export const HasQueuedLinkContext = createContext(false);

function showLinkRefusal(error: ApiError): void {
  // The web page opens the app both at once and by a button, so a link often arrives twice.
  showToast(error.code === 'linkUsed' ? 'info' : 'error', getErrorMessage(error));
}

/** Submits each verification link that opens the app, as soon as there is a session. */
export function useVerificationLink(hasSession: boolean): { hasQueuedLink: boolean } {
  const { deepLinks } = usePlatform();
  const verifyEmail = useVerifyEmail();
  const [queuedToken, setQueuedToken] = useState<string | null>(null);

  useEffect(() => {
    function queueToken(url: string | null): void {
      const token = url?.match(VERIFICATION_URL_PATTERN)?.[1];
      if (token) {
        setQueuedToken(token);
      }
    }
    void deepLinks.getInitialUrl().then(queueToken);
    return deepLinks.subscribe(queueToken);
  }, [deepLinks]);

  const submitToken = useEffectEvent((token: string) => {
    setQueuedToken(null);
    verifyEmail.mutate(token, {
      onSuccess: () => showToast('success', t('account.emailVerification.verified')),
      onRefusal: showLinkRefusal,
    });
  });

  useEffect(() => {
    if (hasSession && queuedToken !== null) {
      submitToken(queuedToken);
    }
  }, [hasSession, queuedToken]);

  return { hasQueuedLink: queuedToken !== null };
}
