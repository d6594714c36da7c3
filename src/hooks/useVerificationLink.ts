import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { t } from '../i18n/i18n';
import { usePlatform } from '../platform/platform-context';
import { getErrorMessage } from '../services/http/error-messages';
import { showToast, type ToastType } from '../services/toast/toast';
import { useVerifyEmail } from './useRegistration';

const VERIFICATION_URL_PATTERN = /^pindesk:\/\/verify-email\/?\?token=([\w-]+)/;

/** Whether a verification link is waiting for its user to sign in. */
export const HasQueuedLinkContext = createContext(false);

/** Submits each verification link that opens the app, as soon as there is a session. */
export function useVerificationLink(hasSession: boolean): { hasQueuedLink: boolean } {
  const { deepLinks } = usePlatform();
  const verifyEmail = useVerifyEmail();
  // An object, so that opening the same link again submits it again.
  const [queuedLink, setQueuedLink] = useState<{ token: string } | null>(null);

  useEffect(() => {
    function queueLink(url: string | null): void {
      const token = url?.match(VERIFICATION_URL_PATTERN)?.[1];
      if (token) {
        setQueuedLink({ token });
      }
    }
    void deepLinks.getInitialUrl().then(queueLink);
    return deepLinks.subscribe(queueLink);
  }, [deepLinks]);

  function dequeueLink(toastType: ToastType, message: string): void {
    setQueuedLink(null);
    showToast(toastType, message);
  }

  const submitToken = useEffectEvent((token: string) =>
    verifyEmail.mutate(token, {
      onSuccess: () => dequeueLink('success', t('account.emailVerification.verified')),
      // The web page opens the app both at once and by a button, so a link often arrives twice.
      onRefusal: error =>
        dequeueLink(error.code === 'linkUsed' ? 'info' : 'error', getErrorMessage(error)),
    }),
  );

  useEffect(() => {
    if (hasSession && queuedLink) {
      submitToken(queuedLink.token);
    }
  }, [hasSession, queuedLink]);

  return { hasQueuedLink: queuedLink !== null };
}
