from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.errors import UnknownDeskCodeError
from pindesk.models import Desk


async def get_desk_by_qr_token(session: AsyncSession, *, qr_token: str) -> Desk:
    desk = await session.scalar(select(Desk).filter_by(qr_token=qr_token, archived_at=None))
    if desk is None:
        raise UnknownDeskCodeError("qrToken belongs to no current desk")
    return desk
