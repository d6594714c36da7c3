from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from sqlalchemy import true

from pindesk.auth.dependencies import CurrentSettings, require_admin
from pindesk.body_limit import DEFAULT_MAX_BODY_BYTES
from pindesk.dependencies import DatabaseSession, Now
from pindesk.locations import desks_router, editing
from pindesk.locations.admin_queries import (
    get_admin_location_response,
    list_admin_location_responses,
)
from pindesk.locations.admin_schemas import (
    AdminLocation,
    FloorCreate,
    FloorUpdate,
    LocationCreate,
    LocationUpdate,
)
from pindesk.locations.archiving import archive_floors, archive_location
from pindesk.locations.locks import lock_floor
from pindesk.locations.plan_upload import MAX_PLAN_BYTES, replace_plan
from pindesk.locations.qr_labels import router as qr_labels_router
from pindesk.locations.queries import build_floor_response
from pindesk.locations.schemas import Floor
from pindesk.organization.local_time import to_local_date

router = APIRouter(prefix="/admin", tags=["locations"], dependencies=[Depends(require_admin)])
router.include_router(desks_router.router)
router.include_router(qr_labels_router.router)

# The default limit on top leaves room for the multipart framing.
MAX_PLAN_BODY_BYTES = MAX_PLAN_BYTES + DEFAULT_MAX_BODY_BYTES


@router.get("/locations")
async def list_admin_locations(
    session: DatabaseSession, settings: CurrentSettings, now: Now
) -> list[AdminLocation]:
    """List the locations, inactive ones included."""
    today = to_local_date(now, timezone=settings.timezone)
    return await list_admin_location_responses(session, condition=true(), today=today)


@router.post("/locations", status_code=HTTPStatus.CREATED)
async def create_location(
    body: LocationCreate, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> AdminLocation:
    await editing.create_location(session, request=body, now=now)
    today = to_local_date(now, timezone=settings.timezone)
    return await get_admin_location_response(session, location_id=body.id, today=today)


@router.patch("/locations/{location_id}")
async def update_location(
    location_id: UUID,
    body: LocationUpdate,
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> AdminLocation:
    """An inactive location takes no new bookings and keeps its existing ones."""
    await editing.update_location(session, location_id=location_id, changes=body)
    today = to_local_date(now, timezone=settings.timezone)
    return await get_admin_location_response(session, location_id=location_id, today=today)


@router.delete("/locations/{location_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_location(
    location_id: UUID, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> None:
    await archive_location(session, location_id=location_id, timezone=settings.timezone, now=now)


@router.post("/locations/{location_id}/floors", status_code=HTTPStatus.CREATED)
async def create_floor(
    location_id: UUID, body: FloorCreate, session: DatabaseSession, now: Now
) -> Floor:
    floor = await editing.create_floor(session, location_id=location_id, request=body, now=now)
    return build_floor_response(floor)


@router.patch("/floors/{floor_id}")
async def update_floor(floor_id: UUID, body: FloorUpdate, session: DatabaseSession) -> Floor:
    floor = await editing.update_floor(session, floor_id=floor_id, changes=body)
    return build_floor_response(floor)


@router.delete("/floors/{floor_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_floor(
    floor_id: UUID, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> None:
    floor = await lock_floor(session, floor_id=floor_id)
    await archive_floors(session, floors=[floor], timezone=settings.timezone, now=now)


@router.put("/floors/{floor_id}/plan", max_body_size=MAX_PLAN_BODY_BYTES)
async def upload_plan(floor_id: UUID, file: UploadFile, session: DatabaseSession) -> Floor:
    """Accepts a PNG, JPEG, WebP or PDF, judged by content. The desks and their codes stay."""
    floor = await replace_plan(session, floor_id=floor_id, content=await file.read())
    return build_floor_response(floor)
