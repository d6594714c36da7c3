import datetime as dt

from sqlalchemy import Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base


class WeekdayChange(Base):
    """The bookable weekdays that applied before `date`, on which the setting was changed."""

    __tablename__ = "weekday_changes"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    previous_weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
