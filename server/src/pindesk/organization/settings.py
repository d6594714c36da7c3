from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.models import OrganizationSettings


async def load_settings(session: AsyncSession) -> OrganizationSettings:
    """For jobs and public routes. Authenticated routes take `CurrentSettings`."""
    return (await session.scalars(select(OrganizationSettings))).one()
