"""Storage of floor plans, addressed by the hash of their content."""

import hashlib

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import NotFoundError
from pindesk.locations.plan_encoding import EncodedPlan
from pindesk.models import Floor, PlanImage


async def save_plan(session: AsyncSession, *, floor: Floor, plan: EncodedPlan) -> None:
    """Set or replace the plan of `floor`."""
    floor.plan_hash = hashlib.sha256(plan.content).hexdigest()
    floor.plan_width = plan.width
    floor.plan_height = plan.height
    await session.flush()
    values = {"media_type": plan.media_type, "content": plan.content, "thumbnail": plan.thumbnail}
    await session.execute(
        insert(PlanImage)
        .values(floor_id=floor.id, **values)
        .on_conflict_do_update(index_elements=[PlanImage.floor_id], set_=values)
    )


async def load_plan_content(session: AsyncSession, *, plan_hash: str) -> tuple[bytes, str]:
    """Return the image and its media type."""
    result = await session.execute(
        select(PlanImage.content, PlanImage.media_type)
        .join(Floor)
        .where(Floor.plan_hash == plan_hash)
        .limit(1)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"plan_hash={plan_hash} does not exist")
    return row.content, row.media_type


async def load_plan_thumbnail(session: AsyncSession, *, plan_hash: str) -> bytes:
    thumbnail = await session.scalar(
        select(PlanImage.thumbnail).join(Floor).where(Floor.plan_hash == plan_hash).limit(1)
    )
    if thumbnail is None:
        raise NotFoundError(f"plan_hash={plan_hash} does not exist")
    return thumbnail
