from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pindesk.auth.dependencies import ActiveUser, CurrentSettings
from pindesk.dependencies import DatabaseSession, Now
from pindesk.desk_preferences import service
from pindesk.desk_preferences.schemas import DeskPreferences
from pindesk.organization.local_time import to_local_date

router = APIRouter(prefix="/me", tags=["desk preferences"])


@router.get("/desk-preferences")
async def get_desk_preferences(
    user: ActiveUser, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> DeskPreferences:
    """Return what the app needs, besides availability, to suggest a desk."""
    today = to_local_date(now, timezone=settings.timezone)
    return DeskPreferences(
        favorite_desk_ids=await service.list_favorite_desk_ids(session, user_id=user.id),
        most_booked_desks=await service.list_most_booked_desks(
            session, user_id=user.id, today=today
        ),
    )


@router.put("/favorite-desks/{desk_id}", status_code=HTTPStatus.NO_CONTENT)
async def add_favorite_desk(desk_id: UUID, user: ActiveUser, session: DatabaseSession) -> None:
    await service.add_favorite_desk(session, user_id=user.id, desk_id=desk_id)


@router.delete("/favorite-desks/{desk_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_favorite_desk(desk_id: UUID, user: ActiveUser, session: DatabaseSession) -> None:
    await service.remove_favorite_desk(session, user_id=user.id, desk_id=desk_id)
