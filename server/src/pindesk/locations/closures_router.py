from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pindesk.auth.dependencies import CurrentSettings, require_admin
from pindesk.dependencies import DatabaseSession, Now
from pindesk.locations.closure_schemas import ClosureImpact, ClosurePeriod, ClosureRequest
from pindesk.locations.closures import close_location, count_closure_bookings, reopen_location
from pindesk.organization.local_time import to_local_date

router = APIRouter(
    prefix="/admin/locations/{location_id}/closures",
    tags=["locations"],
    dependencies=[Depends(require_admin)],
)


@router.get("/impact")
async def get_closure_impact(
    location_id: UUID,
    period: Annotated[ClosurePeriod, Query()],
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> ClosureImpact:
    """Count the bookings that a closure would cancel, without changing anything."""
    booking_count = await count_closure_bookings(
        session, location_id=location_id, period=period, settings=settings, now=now
    )
    return ClosureImpact(booking_count=booking_count)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_closure(
    location_id: UUID,
    body: ClosureRequest,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> ClosureImpact:
    """Cancel the period's bookings and email their owners. Anyone checked in stays."""
    booking_count = await close_location(
        session, location_id=location_id, closure=body, settings=settings, now=now
    )
    return ClosureImpact(booking_count=booking_count)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_closure(
    location_id: UUID,
    period: Annotated[ClosurePeriod, Query()],
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> None:
    """Reopen the period's dates from today on. Cancelled bookings are not restored."""
    today = to_local_date(now, timezone=settings.timezone)
    await reopen_location(session, location_id=location_id, period=period, today=today)
