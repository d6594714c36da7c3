from http import HTTPStatus

from fastapi import APIRouter

from pindesk.auth.dependencies import ActiveUser, CurrentSettings, SessionUser
from pindesk.dependencies import DatabaseSession, Now
from pindesk.users import schemas
from pindesk.users.deletion import delete_account

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: SessionUser) -> schemas.User:
    return schemas.User.model_validate(user)


# POST, because proxies may drop the body of a DELETE request.
@router.post("/me/delete", status_code=HTTPStatus.NO_CONTENT)
async def delete_current_user(
    body: schemas.AccountDeletionRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> None:
    await delete_account(session, user=user, password=body.password, settings=settings, now=now)
