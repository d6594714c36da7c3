from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from asyncpg import UniqueViolationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.deactivation import cancel_bookings
from pindesk.locations.admin_schemas import DeskCreate, DeskUpdate
from pindesk.locations.count_limits import validate_desk_count
from pindesk.locations.editing import apply_changes
from pindesk.locations.errors import DeskLabelTakenError
from pindesk.locations.locks import lock_desk, lock_floor
from pindesk.locations.qr_tokens import generate_qr_token
from pindesk.models import Booking, CancellationReason, Desk, OrganizationSettings


async def create_desks(
    session: AsyncSession, *, floor_id: UUID, requests: Sequence[DeskCreate], now: datetime
) -> list[Desk]:
    """Add all of `requests` or none. An id that the floor already has returns that desk."""
    await lock_floor(session, floor_id=floor_id)
    rows = [
        {"floor_id": floor_id, "qr_token": generate_qr_token(), "created_at": now}
        | request.model_dump()
        for request in requests
    ]
    await session.execute(insert(Desk).on_conflict_do_nothing(), rows)
    await validate_desk_count(session, floor_id=floor_id)
    desks = await session.scalars(
        select(Desk).where(
            Desk.id.in_([request.id for request in requests]),
            Desk.floor_id == floor_id,
            Desk.archived_at.is_(None),
        )
    )
    desks_by_id = {desk.id: desk for desk in desks}
    skipped_labels = [request.label for request in requests if request.id not in desks_by_id]
    if skipped_labels:
        raise DeskLabelTakenError(f"labels={skipped_labels} are in use on floor_id={floor_id}")
    return [desks_by_id[request.id] for request in requests]


async def update_desk(
    session: AsyncSession,
    *,
    desk_id: UUID,
    changes: DeskUpdate,
    settings: OrganizationSettings,
    now: datetime,
) -> Desk:
    desk = await lock_desk(session, desk_id=desk_id)
    apply_changes(desk, changes)
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.driver_exception, UniqueViolationError):
            raise
        raise DeskLabelTakenError(f"label={changes.label!r} is in use on the floor") from error
    if changes.enabled is False:
        await cancel_bookings(
            session,
            condition=Booking.desk_id == desk_id,
            reason=CancellationReason.DESK_DISABLED,
            settings=settings,
            now=now,
        )
    return desk


async def replace_qr_token(session: AsyncSession, *, desk_id: UUID) -> Desk:
    desk = await lock_desk(session, desk_id=desk_id)
    desk.qr_token = generate_qr_token()
    return desk
