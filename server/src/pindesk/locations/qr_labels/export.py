from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import NotFoundError
from pindesk.locations.qr_labels.rendering import QrLabel, render_label_pdf
from pindesk.locations.queries import get_floor
from pindesk.locations.worker_processes import run_in_worker_process
from pindesk.models import Desk, Location


async def export_label_pdf(
    session: AsyncSession, *, floor_id: UUID, desks: Sequence[Desk]
) -> bytes:
    if not desks:
        raise NotFoundError(f"floor_id={floor_id} has no desks")
    floor = await get_floor(session, floor_id=floor_id)
    location = await session.get_one(Location, floor.location_id)
    labels = [QrLabel(desk.label, desk.qr_token, floor.name, location.name) for desk in desks]
    # The commit returns the connection to the pool for the duration of the rendering.
    await session.commit()
    return await run_in_worker_process(render_label_pdf, labels)
