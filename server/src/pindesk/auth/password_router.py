from http import HTTPStatus

from fastapi import APIRouter, Depends

from pindesk.auth import password_changes
from pindesk.auth.client_address import ClientIpAddress
from pindesk.auth.dependencies import CurrentAuthentication, require_active_user
from pindesk.auth.schemas import EmailRequest, PasswordResetRequest, PasswordUpdateRequest
from pindesk.dependencies import DatabaseSession, Now

router = APIRouter(tags=["auth"])


@router.post("/auth/forgot", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: EmailRequest, ip_address: ClientIpAddress, session: DatabaseSession, now: Now
) -> None:
    await password_changes.request_password_reset(
        session, email=body.email, ip_address=ip_address, now=now
    )


@router.post("/auth/reset", status_code=HTTPStatus.NO_CONTENT)
async def confirm_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, now: Now
) -> None:
    await password_changes.confirm_password_reset(
        session, token=body.token, password=body.password, now=now
    )


@router.put(
    "/auth/password", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(require_active_user)]
)
async def update_password(
    body: PasswordUpdateRequest,
    authentication: CurrentAuthentication,
    session: DatabaseSession,
    now: Now,
) -> None:
    await password_changes.update_password(
        session,
        authentication=authentication,
        current_password=body.current_password,
        new_password=body.new_password,
        now=now,
    )
