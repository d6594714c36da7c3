import { SECOND_MS } from '../../../src/utils/countdowns';
import { defineRoute, refuseRequest, type FakeRoute } from '../fake-route';
import { checkSmsCode, createSmsCode, getOtpState } from '../fake-sms-code';
import type { FakeState, FakeUser } from '../fake-state';
import { buildSessionToken } from './session-routes';

export const FAKE_LINK_TOKEN = 'fake-link';

const RESEND_INTERVAL_MS = 60_000;

function getResendAfterSeconds(sentAtMs: number): number {
  return Math.max(0, (sentAtMs + RESEND_INTERVAL_MS - Date.now()) / SECOND_MS);
}

function updatePendingUser(user: FakeUser, changes: Partial<FakeUser>): FakeUser {
  Object.assign(user, changes);
  user.status = user.emailVerified && user.mobileVerified ? 'active' : 'pending';
  return user;
}

function requireAvailableEmail(state: FakeState, typedEmail: string): string {
  const email = typedEmail.toLowerCase();
  if (!email.endsWith('@example.com')) {
    refuseRequest(422, 'domainNotAllowed', { fields: { email: 'domainNotAllowed' } });
  }
  if (state.users.some(user => user.email === email && user.emailVerified)) {
    refuseRequest(409, 'emailTaken', { fields: { email: 'emailTaken' } });
  }
  return email;
}

/** Keeps the code and link of the latest registration only. */
export function createRegistrationRoutes(state: FakeState): FakeRoute[] {
  let registrantId: string | null = null;
  let smsCode = createSmsCode();
  let emailSentAtMs = 0;

  return [
    defineRoute('post', '/auth/register', ({ body }) => {
      const user: FakeUser = {
        ...body,
        id: `user-${Date.now()}`,
        email: requireAvailableEmail(state, body.email),
        role: 'employee',
        status: 'pending',
        emailVerified: false,
        mobileVerified: false,
        visibleToColleagues: null,
        createdAt: new Date().toISOString(),
      };
      state.users = [...state.users.filter(({ email }) => email !== user.email), user];
      registrantId = user.id;
      smsCode = createSmsCode();
      emailSentAtMs = Date.now();
      return { token: buildSessionToken(user.id), user };
    }),
    defineRoute('get', '/auth/verification', ({ requireUser }) => {
      const otpState = getOtpState(smsCode, requireUser().mobile);
      return {
        otpState,
        smsResendAfterSeconds: otpState === 'notSent' ? 0 : getResendAfterSeconds(smsCode.sentAtMs),
        emailResendAfterSeconds: getResendAfterSeconds(emailSentAtMs),
      };
    }),
    defineRoute('post', '/auth/otp/verify', ({ body, requireUser }) => {
      checkSmsCode(smsCode, body.code);
      return updatePendingUser(requireUser(), { mobileVerified: true });
    }),
    defineRoute('post', '/auth/otp/resend', ({ requireUser }): undefined => {
      smsCode = createSmsCode();
      if (getOtpState(smsCode, requireUser().mobile) === 'notSent') {
        refuseRequest(424, 'smsNotSent');
      }
    }),
    defineRoute('put', '/auth/mobile', ({ body, requireUser }) => {
      smsCode = createSmsCode();
      return updatePendingUser(requireUser(), { mobile: body.mobile, mobileVerified: false });
    }),
    defineRoute('post', '/auth/email/verify', ({ body, requireUser }) => {
      const user = requireUser();
      if (body.token !== FAKE_LINK_TOKEN) {
        refuseRequest(422, 'linkExpired');
      }
      if (user.id !== registrantId) {
        refuseRequest(403, 'linkUserMismatch');
      }
      return user.emailVerified
        ? refuseRequest(422, 'linkUsed')
        : updatePendingUser(user, { emailVerified: true });
    }),
    defineRoute('post', '/auth/email/resend', (): undefined => {
      emailSentAtMs = Date.now();
    }),
    defineRoute('put', '/auth/email', ({ body, requireUser }) => {
      const email = requireAvailableEmail(state, body.email);
      emailSentAtMs = Date.now();
      return updatePendingUser(requireUser(), { email });
    }),
  ];
}
