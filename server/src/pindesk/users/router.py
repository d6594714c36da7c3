from http import HTTPStatus

from fastapi import APIRouter

from pindesk.auth.dependencies import ActiveUser, CurrentSettings, SessionUser
from pindesk.auth.schemas import User
from pindesk.dependencies import DatabaseSession, Now
from pindesk.users.deletion import delete_account
from pindesk.users.schemas import AccountDeletionRequest

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: SessionUser) -> User:
    return User.model_validate(user)


# POST, because proxies may drop the body of a DELETE request.
@router.post("/me/delete", status_code=HTTPStatus.NO_CONTENT)
async def delete_current_user(
    body: AccountDeletionRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> None:
    await delete_account(session, user=user, password=body.password, settings=settings, now=now)
