from http import HTTPStatus

from fastapi import APIRouter

from pindesk.auth.client_address import ClientIpAddress
from pindesk.auth.dependencies import CurrentAuthentication
from pindesk.auth.schemas import SessionResponse, SignInRequest, User
from pindesk.auth.sessions import create_user_session, delete_user_session
from pindesk.auth.sign_in import authenticate_credentials
from pindesk.dependencies import DatabaseSession, Now

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in(
    body: SignInRequest, ip_address: ClientIpAddress, session: DatabaseSession, now: Now
) -> SessionResponse:
    user = await authenticate_credentials(
        session, email=body.email, password=body.password, ip_address=ip_address, now=now
    )
    token = create_user_session(session, user_id=user.id, now=now)
    return SessionResponse(token=token, user=User.model_validate(user))


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(authentication: CurrentAuthentication, session: DatabaseSession) -> None:
    await delete_user_session(session, session_id=authentication.session_id)
