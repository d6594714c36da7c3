from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.email_verification import build_email_limits
from pindesk.auth.otp import find_otp_session, get_otp_state
from pindesk.auth.otp_delivery import build_sms_limits
from pindesk.auth.rate_limits import get_longest_retry_after_seconds
from pindesk.auth.schemas import VerificationStatus
from pindesk.config import Config
from pindesk.models import User


async def load_verification_status(
    session: AsyncSession, *, user: User, config: Config, now: datetime
) -> VerificationStatus:
    return VerificationStatus(
        otp_state=get_otp_state(await find_otp_session(session, user_id=user.id), now=now),
        sms_resend_after_seconds=await get_longest_retry_after_seconds(
            session, limits=build_sms_limits(user, config=config), now=now
        ),
        email_resend_after_seconds=await get_longest_retry_after_seconds(
            session, limits=build_email_limits(user), now=now
        ),
    )
