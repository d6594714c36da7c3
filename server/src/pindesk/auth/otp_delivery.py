import logging
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.errors import AlreadyVerifiedError, SmsNotSentError
from pindesk.auth.otp import OTP_LIFETIME_MINUTES, delete_otp_session, replace_otp_session
from pindesk.auth.rate_limits import (
    SubjectsByLimit,
    clear_rate_limit,
    consume_rate_limits,
    create_hourly_limit,
    create_resend_limit,
)
from pindesk.config import Config
from pindesk.context import AppContext
from pindesk.models import User
from pindesk.sms.sender import SmsDeliveryError

logger = logging.getLogger(__name__)

SMS_RESEND_LIMIT = create_resend_limit("smsResend")


def build_sms_limits(user: User, *, config: Config) -> SubjectsByLimit:
    return {
        SMS_RESEND_LIMIT: f"{user.id}:{user.mobile}",
        create_hourly_limit("smsPerNumber"): user.mobile,
        create_hourly_limit("smsPerUser"): str(user.id),
        create_hourly_limit("smsTotal", config.sms_hourly_limit): "all",
    }


async def send_otp(
    session: AsyncSession, *, user: User, context: AppContext, now: datetime
) -> None:
    """Replace the code of the locked `user` and send it.

    Commits the session first, so that a slow gateway holds no lock or connection.
    """
    if user.mobile_verified:
        raise AlreadyVerifiedError(f"the mobile number of user_id={user.id} is verified")
    limits = build_sms_limits(user, config=context.config)
    await consume_rate_limits(session, limits=limits, now=now)
    code = await replace_otp_session(session, user=user, now=now)
    await session.commit()
    text = f"{code} is your Pindesk code. It works for {OTP_LIFETIME_MINUTES} minutes."
    try:
        await context.sms_sender.send_message(to=user.mobile, text=text)
    except SmsDeliveryError as error:
        logger.warning("SMS delivery failed: user_id=%s error=%s", user.id, error)
        await delete_otp_session(session, user_id=user.id)
        # The hourly limits still count it: a gateway that timed out may have sent the message.
        await clear_rate_limit(session, limit=SMS_RESEND_LIMIT, subject=limits[SMS_RESEND_LIMIT])
        await session.commit()
        raise SmsNotSentError("the SMS gateway did not accept the message") from error
