import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, column, func
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pindesk.models.base import Base, UuidPrimaryKey, create_enum_type


class BookingStatus(StrEnum):
    BOOKED = "booked"
    CHECKED_IN = "checkedIn"
    CANCELLED = "cancelled"
    NO_SHOW = "noShow"
    COMPLETED = "completed"


class CancellationReason(StrEnum):
    USER_REQUEST = "userRequest"
    ADMIN_REQUEST = "adminRequest"
    DESK_DISABLED = "deskDisabled"
    LOCATION_CLOSED = "locationClosed"
    USER_DISABLED = "userDisabled"
    USER_DELETED = "userDeleted"


ACTIVE_STATUSES = (BookingStatus.BOOKED, BookingStatus.CHECKED_IN)

_ACTIVE_PREDICATE = column("status").in_([status.value for status in ACTIVE_STATUSES])
_TIME_RANGE = func.tsrange(column("date") + column("start"), column("date") + column("end"))


class Booking(Base):
    """`date`, `start` and `end` are wall-clock values in the organisation's timezone."""

    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint(column("start") < column("end"), name="start_before_end"),
        ExcludeConstraint(
            ("desk_id", "="),
            (_TIME_RANGE, "&&"),
            where=_ACTIVE_PREDICATE,
            name="ex_bookings_overlap",
        ),
        Index(None, "user_id", "date"),
        Index(None, "date", "floor_id"),
        # Lets the occupancy report group desk-days in one index-only scan.
        Index(None, "date", "desk_id", postgresql_include=["status", "location_id", "floor_id"]),
        Index("ix_bookings_active_floor", "floor_id", "date", postgresql_where=_ACTIVE_PREDICATE),
        Index("ix_bookings_active_user", "user_id", "date", postgresql_where=_ACTIVE_PREDICATE),
        Index("ix_bookings_active_desk", "desk_id", "date", postgresql_where=_ACTIVE_PREDICATE),
    )

    id: Mapped[UuidPrimaryKey]
    # NULL after the account is deleted or the retention period has passed.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    desk_id: Mapped[UUID] = mapped_column(ForeignKey("desks.id"))
    floor_id: Mapped[UUID] = mapped_column(ForeignKey("floors.id"))
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    group_id: Mapped[UUID] = mapped_column(index=True)
    date: Mapped[dt.date]
    start: Mapped[dt.time]
    end: Mapped[dt.time]
    status: Mapped[BookingStatus] = mapped_column(create_enum_type(BookingStatus))
    created_at: Mapped[dt.datetime]
    checked_in_at: Mapped[dt.datetime | None]
    released_at: Mapped[dt.datetime | None]
    cancelled_at: Mapped[dt.datetime | None]
    cancellation_reason: Mapped[CancellationReason | None] = mapped_column(
        create_enum_type(CancellationReason)
    )
    # The administrator's own words, such as a closure's reason.
    cancellation_note: Mapped[str | None]
    # The iCalendar SEQUENCE, incremented by every change that is emailed.
    calendar_sequence: Mapped[int] = mapped_column(server_default="0")
    # Not a foreign key: purging the email log must not make the booking unconfirmed again.
    confirmation_email_id: Mapped[UUID | None]


class DeskDayLock(Base):
    """Serializes the writers of one desk and date, and lists its active bookings."""

    __tablename__ = "desk_day_locks"

    desk_id: Mapped[UUID] = mapped_column(ForeignKey("desks.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    booking_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
