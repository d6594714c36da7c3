from fastapi import APIRouter

from pindesk.auth.dependencies import SessionUser
from pindesk.users import schemas

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: SessionUser) -> schemas.User:
    return schemas.User.model_validate(user)
