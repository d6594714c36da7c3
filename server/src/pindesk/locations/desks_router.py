"""Included in `locations.admin_router`, which adds the prefix and requires an administrator."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pindesk.auth.dependencies import CurrentSettings
from pindesk.bookings.deactivation import count_cancellable_bookings
from pindesk.dependencies import DatabaseSession, Now
from pindesk.locations import desk_editing
from pindesk.locations.admin_queries import get_desk, list_floor_desks
from pindesk.locations.admin_schemas import (
    AdminDesk,
    DeskBatchCreate,
    DeskBatchDelete,
    DeskBookingCount,
    DeskCreate,
    DeskUpdate,
)
from pindesk.locations.archiving import archive_desks
from pindesk.models import Booking, Desk

router = APIRouter()


@router.get("/floors/{floor_id}/desks")
async def list_admin_desks(floor_id: UUID, session: DatabaseSession) -> list[AdminDesk]:
    desks = await list_floor_desks(session, floor_id=floor_id)
    return [AdminDesk.model_validate(desk) for desk in desks]


@router.post("/floors/{floor_id}/desks", status_code=HTTPStatus.CREATED)
async def create_desk(
    floor_id: UUID, body: DeskCreate, session: DatabaseSession, now: Now
) -> AdminDesk:
    [desk] = await desk_editing.create_desks(session, floor_id=floor_id, requests=[body], now=now)
    return AdminDesk.model_validate(desk)


@router.post("/floors/{floor_id}/desks/batch-create", status_code=HTTPStatus.CREATED)
async def create_desk_batch(
    floor_id: UUID, body: DeskBatchCreate, session: DatabaseSession, now: Now
) -> list[AdminDesk]:
    """Add all of the desks or none."""
    desks = await desk_editing.create_desks(
        session, floor_id=floor_id, requests=body.desks, now=now
    )
    return [AdminDesk.model_validate(desk) for desk in desks]


@router.post("/floors/{floor_id}/desks/batch-delete", status_code=HTTPStatus.NO_CONTENT)
async def delete_desk_batch(
    floor_id: UUID,
    body: DeskBatchDelete,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> None:
    """Delete all of the desks or none. An id that the floor does not have is ignored."""
    condition = (Desk.floor_id == floor_id) & Desk.id.in_(body.desk_ids)
    await archive_desks(session, condition=condition, timezone=settings.timezone, now=now)


@router.patch("/desks/{desk_id}")
async def update_desk(
    desk_id: UUID, body: DeskUpdate, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> AdminDesk:
    """Disabling cancels the desk's `booked` rows that have not ended, and emails their owners."""
    desk = await desk_editing.update_desk(
        session, desk_id=desk_id, changes=body, settings=settings, now=now
    )
    return AdminDesk.model_validate(desk)


@router.delete("/desks/{desk_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_desk(
    desk_id: UUID, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> None:
    desk = await get_desk(session, desk_id=desk_id)
    await archive_desks(session, condition=Desk.id == desk.id, timezone=settings.timezone, now=now)


@router.get("/desks/{desk_id}/booking-count")
async def count_desk_bookings(
    desk_id: UUID, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> DeskBookingCount:
    desk = await get_desk(session, desk_id=desk_id)
    cancellable_count = await count_cancellable_bookings(
        session, condition=Booking.desk_id == desk.id, settings=settings, now=now
    )
    return DeskBookingCount(cancellable_count=cancellable_count)


@router.post("/desks/{desk_id}/qr-token")
async def replace_desk_qr_token(desk_id: UUID, session: DatabaseSession) -> AdminDesk:
    """The previous code stops working at once."""
    return AdminDesk.model_validate(await desk_editing.replace_qr_token(session, desk_id=desk_id))
