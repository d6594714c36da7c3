from subprocess import SubprocessError
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.errors import PayloadTooLargeError
from pindesk.locations.errors import PlanTooComplexError
from pindesk.locations.locks import lock_floor
from pindesk.locations.plan_conversion import convert_plan
from pindesk.locations.plan_images import save_plan
from pindesk.locations.queries import get_floor
from pindesk.locations.worker_processes import run_in_worker_process
from pindesk.models import Floor

MAX_PLAN_BYTES = 25 * 1024 * 1024


async def replace_plan(session: AsyncSession, *, floor_id: UUID, content: bytes) -> Floor:
    if len(content) > MAX_PLAN_BYTES:
        raise PayloadTooLargeError(f"file has {len(content)} bytes; the limit is {MAX_PLAN_BYTES}")
    await get_floor(session, floor_id=floor_id)
    # The commit returns the connection to the pool for the duration of the conversion.
    await session.commit()
    try:
        plan = await run_in_worker_process(convert_plan, content)
    except SubprocessError as error:
        raise PlanTooComplexError("the conversion of file timed out or crashed") from error
    floor = await lock_floor(session, floor_id=floor_id)
    await save_plan(session, floor=floor, plan=plan)
    return floor
