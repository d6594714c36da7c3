import type { Schema } from '../../types/api';
import { SECOND_MS } from '../../utils/countdowns';
import { sendRequest } from '../http/send-request';

/** The resend times are by the phone's clock. */
export interface VerificationStatus {
  otpState: Schema<'OtpState'>;
  smsResendAtMs: number;
  emailResendAtMs: number;
}

export function registerUser(
  body: Schema<'RegistrationRequest'>,
): Promise<Schema<'SessionResponse'>> {
  return sendRequest('post', '/auth/register', { body });
}

export async function fetchVerificationStatus(): Promise<VerificationStatus> {
  const status = await sendRequest('get', '/auth/verification');
  return {
    otpState: status.otpState,
    smsResendAtMs: Date.now() + status.smsResendAfterSeconds * SECOND_MS,
    emailResendAtMs: Date.now() + status.emailResendAfterSeconds * SECOND_MS,
  };
}

export function verifySmsCode(code: string): Promise<Schema<'User'>> {
  return sendRequest('post', '/auth/otp/verify', { body: { code } });
}

export function resendSmsCode(): Promise<void> {
  return sendRequest('post', '/auth/otp/resend');
}

export function replacePendingMobile(body: Schema<'MobileRequest'>): Promise<Schema<'User'>> {
  return sendRequest('put', '/auth/mobile', { body });
}

export function verifyEmail(token: string): Promise<Schema<'User'>> {
  return sendRequest('post', '/auth/email/verify', { body: { token } });
}

export function resendVerificationEmail(): Promise<void> {
  return sendRequest('post', '/auth/email/resend');
}

export function replacePendingEmail(body: Schema<'EmailRequest'>): Promise<Schema<'User'>> {
  return sendRequest('put', '/auth/email', { body });
}
