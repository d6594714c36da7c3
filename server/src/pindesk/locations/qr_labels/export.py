from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import NotFoundError
from pindesk.locations.qr_labels.rendering import QrLabel, render_label_pdf
from pindesk.locations.qr_labels.text import is_printable
from pindesk.locations.queries import get_floor, get_location
from pindesk.locations.worker_processes import run_in_worker_process
from pindesk.models import Desk


async def export_label_pdf(
    session: AsyncSession, *, floor_id: UUID, desks: Sequence[Desk]
) -> bytes:
    if not desks:
        raise NotFoundError(f"floor_id={floor_id} has no desks")
    floor = await get_floor(session, floor_id=floor_id)
    location = await get_location(session, location_id=floor.location_id)
    labels = [QrLabel(desk.label, desk.qr_token, floor.name, location.name) for desk in desks]
    # The commit returns the connection to the pool for the duration of the rendering.
    await session.commit()
    return await run_in_worker_process(render_label_pdf, labels)


async def find_unprintable_names(
    session: AsyncSession, *, floor_id: UUID, desks: Sequence[Desk]
) -> list[str]:
    floor = await get_floor(session, floor_id=floor_id)
    location = await get_location(session, location_id=floor.location_id)
    names = [*(desk.label for desk in desks), floor.name, location.name]
    return [name for name in names if not is_printable(name)]
