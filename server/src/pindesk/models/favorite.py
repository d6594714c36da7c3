from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base


class FavoriteDesk(Base):
    __tablename__ = "favorite_desks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    desk_id: Mapped[UUID] = mapped_column(ForeignKey("desks.id"), primary_key=True)


class FavoriteColleague(Base):
    __tablename__ = "favorite_colleagues"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    colleague_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
