from http import HTTPStatus

from fastapi import APIRouter

from pindesk.auth import email_verification, registration
from pindesk.auth.dependencies import (
    BearerCredentials,
    LockedSessionUser,
    SessionUser,
    authenticate_request,
)
from pindesk.auth.otp import verify_mobile
from pindesk.auth.otp_delivery import send_otp
from pindesk.auth.schemas import (
    EmailRequest,
    EmailVerificationRequest,
    MobileRequest,
    OtpRequest,
    RegistrationRequest,
    SessionResponse,
    User,
    VerificationStatus,
)
from pindesk.auth.verification_status import load_verification_status
from pindesk.dependencies import Context, DatabaseSession, Now

router = APIRouter(tags=["auth"])


@router.post("/auth/register", status_code=HTTPStatus.CREATED)
async def register_user(
    body: RegistrationRequest, session: DatabaseSession, context: Context, now: Now
) -> SessionResponse:
    user, token = await registration.register_user(session, details=body, context=context, now=now)
    return SessionResponse(token=token, user=User.model_validate(user))


@router.get("/auth/verification")
async def get_verification_status(
    user: SessionUser, session: DatabaseSession, context: Context, now: Now
) -> VerificationStatus:
    return await load_verification_status(session, user=user, config=context.config, now=now)


@router.post("/auth/otp/verify")
async def verify_sms_code(
    body: OtpRequest, user: LockedSessionUser, session: DatabaseSession, now: Now
) -> User:
    await verify_mobile(session, user=user, code=body.code, now=now)
    return User.model_validate(user)


@router.post("/auth/otp/resend", status_code=HTTPStatus.NO_CONTENT)
async def resend_sms_code(
    user: LockedSessionUser, session: DatabaseSession, context: Context, now: Now
) -> None:
    await send_otp(session, user=user, context=context, now=now)


@router.put("/auth/mobile")
async def replace_pending_mobile(
    body: MobileRequest,
    user: LockedSessionUser,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> User:
    await registration.replace_pending_mobile(
        session, user=user, mobile=body.mobile, context=context, now=now
    )
    return User.model_validate(user)


@router.post("/auth/email/verify")
async def verify_email(
    body: EmailVerificationRequest,
    credentials: BearerCredentials,
    session: DatabaseSession,
    now: Now,
) -> User:
    if body.password is None:
        authentication = await authenticate_request(credentials, session, now)
        user = await email_verification.verify_email_with_session(
            session, token=body.token, user_id=authentication.user.id, now=now
        )
    else:
        user = await email_verification.verify_email_with_password(
            session, token=body.token, password=body.password, now=now
        )
    return User.model_validate(user)


@router.post("/auth/email/resend", status_code=HTTPStatus.NO_CONTENT)
async def resend_verification_email(
    user: LockedSessionUser, session: DatabaseSession, now: Now
) -> None:
    await email_verification.queue_verification_email(session, user=user, now=now)


@router.put("/auth/email")
async def replace_pending_email(
    body: EmailRequest, user: SessionUser, session: DatabaseSession, now: Now
) -> User:
    updated_user = await registration.replace_pending_email(
        session, user_id=user.id, email=body.email, now=now
    )
    return User.model_validate(updated_user)
