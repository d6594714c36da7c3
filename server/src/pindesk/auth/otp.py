"""One-time SMS codes. Functions that take `user` expect its row to be locked."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.activation import activate_user_if_verified
from pindesk.auth.errors import OtpAttemptsExceededError, OtpExpiredError, WrongOtpError
from pindesk.auth.field_types import OTP_LENGTH
from pindesk.auth.schemas import OtpState
from pindesk.auth.tokens import hash_token
from pindesk.models import OtpSession, User

OTP_LIFETIME_MINUTES = 5
MAX_OTP_ATTEMPTS = 3


def hash_code(code: str, *, request_id: UUID) -> str:
    return hash_token(f"{request_id}:{code}")


def get_otp_state(otp_session: OtpSession | None, *, now: datetime) -> OtpState:
    if otp_session is None:
        return OtpState.NOT_SENT
    if otp_session.attempts >= MAX_OTP_ATTEMPTS:
        return OtpState.ATTEMPTS_EXCEEDED
    return OtpState.EXPIRED if now >= otp_session.expires_at else OtpState.VALID


async def find_otp_session(session: AsyncSession, *, user_id: UUID) -> OtpSession | None:
    return await session.scalar(select(OtpSession).where(OtpSession.user_id == user_id))


async def delete_otp_session(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(OtpSession).where(OtpSession.user_id == user_id))


async def replace_otp_session(session: AsyncSession, *, user: User, now: datetime) -> str:
    """Return the new code, of which only the hash is stored."""
    code = str(secrets.randbelow(10**OTP_LENGTH)).zfill(OTP_LENGTH)
    request_id = uuid4()
    await delete_otp_session(session, user_id=user.id)
    session.add(
        OtpSession(
            request_id=request_id,
            user_id=user.id,
            mobile=user.mobile,
            code_hash=hash_code(code, request_id=request_id),
            created_at=now,
            expires_at=now + timedelta(minutes=OTP_LIFETIME_MINUTES),
        )
    )
    return code


async def verify_mobile(session: AsyncSession, *, user: User, code: str, now: datetime) -> None:
    # A retry after a lost response finds the number verified already.
    if user.mobile_verified:
        return
    otp_session = await find_otp_session(session, user_id=user.id)
    state = get_otp_state(otp_session, now=now)
    if otp_session is None or state == OtpState.EXPIRED:
        raise OtpExpiredError(f"user_id={user.id} has no current code: state={state}")
    if state == OtpState.ATTEMPTS_EXCEEDED:
        raise OtpAttemptsExceededError(f"code was wrong {MAX_OTP_ATTEMPTS} times", attempts_left=0)
    code_hash = hash_code(code, request_id=otp_session.request_id)
    if not secrets.compare_digest(code_hash, otp_session.code_hash):
        otp_session.attempts += 1
        # The error would otherwise roll the attempt back.
        await session.commit()
        attempts_left = MAX_OTP_ATTEMPTS - otp_session.attempts
        raise WrongOtpError("code does not match", attempts_left=attempts_left)
    await session.delete(otp_session)
    user.mobile_verified = True
    activate_user_if_verified(session, user=user, now=now)
