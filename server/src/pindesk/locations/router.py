from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from pindesk.auth.dependencies import CurrentSettings, require_active_user
from pindesk.dependencies import DatabaseSession, Now
from pindesk.locations import plan_images, schemas
from pindesk.locations.plan_encoding import THUMBNAIL_MEDIA_TYPE
from pindesk.locations.queries import list_location_responses
from pindesk.models import Location
from pindesk.organization.local_time import to_local_date

router = APIRouter(tags=["locations"], dependencies=[Depends(require_active_user)])

# A plan's URL changes with its content, so a cached copy never goes stale.
PLAN_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}
IMAGE_RESPONSE = {"content": {"image/*": {"schema": {"type": "string", "format": "binary"}}}}

PlanHash = Annotated[str, Path(pattern="^[0-9a-f]{64}$")]


@router.get("/locations")
async def list_locations(
    session: DatabaseSession, settings: CurrentSettings, now: Now
) -> list[schemas.Location]:
    """List the active locations."""
    today = to_local_date(now, timezone=settings.timezone)
    return await list_location_responses(session, condition=Location.active.is_(True), today=today)


@router.get("/plans/{plan_hash}", response_class=Response, responses={200: IMAGE_RESPONSE})
async def get_plan_image(plan_hash: PlanHash, session: DatabaseSession) -> Response:
    content, media_type = await plan_images.load_plan_content(session, plan_hash=plan_hash)
    return Response(content, media_type=media_type, headers=PLAN_HEADERS)


@router.get(
    "/plans/{plan_hash}/thumbnail", response_class=Response, responses={200: IMAGE_RESPONSE}
)
async def get_plan_thumbnail(plan_hash: PlanHash, session: DatabaseSession) -> Response:
    content = await plan_images.load_plan_thumbnail(session, plan_hash=plan_hash)
    return Response(content, media_type=THUMBNAIL_MEDIA_TYPE, headers=PLAN_HEADERS)
