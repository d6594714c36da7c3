from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pindesk.auth.dependencies import CurrentSettings, require_admin
from pindesk.dependencies import DatabaseSession, Now
from pindesk.users.access import update_user_access
from pindesk.users.admin_schemas import UserAccessUpdate, UserPage, UserQuery, UserSummary
from pindesk.users.listing import get_user_page

router = APIRouter(prefix="/admin", tags=["users"], dependencies=[Depends(require_admin)])


@router.get("/users")
async def list_users(query: Annotated[UserQuery, Query()], session: DatabaseSession) -> UserPage:
    """In name order."""
    return await get_user_page(session, query=query)


@router.patch("/users/{user_id}")
async def update_user(
    user_id: UUID,
    body: UserAccessUpdate,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> UserSummary:
    """Disabling a user ends their sessions and cancels their upcoming bookings."""
    user = await update_user_access(
        session, user_id=user_id, update=body, settings=settings, now=now
    )
    return UserSummary.model_validate(user)
