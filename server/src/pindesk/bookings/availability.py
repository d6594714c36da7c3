"""The state of every desk on a floor.

PostgreSQL builds the `FloorAvailability` JSON in one statement. Building an object per desk in
Python would hold up the worker's other requests several times as long.
"""

from datetime import time
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    case,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.availability_schemas import AvailabilityQuery, DeskState
from pindesk.bookings.conditions import IS_ACTIVE, overlaps_window
from pindesk.bookings.rules import validate_end_after_start
from pindesk.bookings.visibility import is_visible_colleague_of
from pindesk.errors import NotFoundError
from pindesk.models import Booking, Desk, Floor, OrganizationSettings, User

FLOOR_ID = bindparam("floor_id", type_=Floor.id.type)
USER_ID = bindparam("user_id", type_=User.id.type)
DATES = bindparam("dates", type_=ARRAY(Date))


def format_time_column(column: SQLColumnExpression[time]) -> ColumnElement[str]:
    return func.left(func.text(column), len("HH:mm"))


def aggregate_distinct(
    value: SQLColumnExpression[object], *, condition: ColumnElement[bool]
) -> ColumnElement[object]:
    """Collect the distinct values of the matching rows into a sorted JSON array."""
    values = func.json_agg(aggregate_order_by(value.distinct(), value)).filter(condition)
    return func.coalesce(values, func.json_build_array())


_is_current_desk = (Desk.floor_id == FLOOR_ID) & Desk.archived_at.is_(None)
_is_booking_of_desk = (Booking.desk_id == Desk.id) & IS_ACTIVE
# The desk implies the floor, but the floor's index finds all of the bookings in one scan.
_is_on_selected_date = (Booking.floor_id == FLOOR_ID) & (Booking.date == any_(DATES))
_is_in_window = overlaps_window(bindparam("start"), bindparam("end"))
_is_own = _is_in_window & (Booking.user_id == USER_ID)

_state = case(
    (~Desk.enabled, DeskState.DISABLED.value),
    (func.bool_or(_is_own), DeskState.MINE.value),
    (func.bool_or(_is_in_window), DeskState.BOOKED.value),
    else_=DeskState.FREE.value,
)
# A row converts to a JSON object faster than `jsonb_build_object` builds one.
_hours = (
    select(
        format_time_column(Booking.start).label("start"),
        format_time_column(Booking.end).label("end"),
    )
    .correlate(Booking)
    .lateral()
)
_booked_ranges = aggregate_distinct(_hours.table_valued(), condition=Booking.id.is_not(None))
_colleague_names = aggregate_distinct(User.name, condition=_is_in_window & User.id.is_not(None))
_booking_ids = func.array_agg(aggregate_order_by(Booking.id, Booking.date, Booking.start))

_desks = (
    select(
        Desk.id,
        Desk.label,
        Desk.x,
        Desk.y,
        Desk.amenities,
        _state.label("state"),
        _booked_ranges.label("bookedRanges"),
        _booking_ids.filter(_is_own)[1].label("bookingId"),
        _colleague_names.label("colleagueNames"),
    )
    .outerjoin_from(Desk, Booking, _is_booking_of_desk & _is_on_selected_date)
    .outerjoin(User, (User.id == Booking.user_id) & is_visible_colleague_of(USER_ID))
    .join(_hours, true())
    .where(_is_current_desk)
    .group_by(Desk.id)
    .subquery()
)
_desk_list = select(_desks.table_valued()).order_by(_desks.c.label)

_date = func.unnest(DATES).column_valued("selected_date")
_is_booked_on_date = (
    exists()
    .where(_is_booking_of_desk, Booking.date == _date, _is_in_window)
    .correlate_except(Booking)
)
_dates_with_free_desks = (
    select(_date)
    .where(exists().where(_is_current_desk, Desk.enabled, ~_is_booked_on_date))
    .distinct()
    .order_by(_date)
)

SELECT_AVAILABILITY_JSON = select(
    func.json_build_object(
        "desks",
        func.array(_desk_list.scalar_subquery()),
        "datesWithFreeDesks",
        func.array(_dates_with_free_desks.scalar_subquery()),
    ).cast(Text)
).where(Floor.id == FLOOR_ID, Floor.archived_at.is_(None))


async def load_availability_json(
    session: AsyncSession,
    *,
    floor_id: UUID,
    user_id: UUID,
    query: AvailabilityQuery,
    settings: OrganizationSettings,
) -> str:
    start, end = query.start or settings.open_time, query.end or settings.close_time
    validate_end_after_start(start=start, end=end)
    availability_json = await session.scalar(
        SELECT_AVAILABILITY_JSON,
        {
            "floor_id": floor_id,
            "user_id": user_id,
            "dates": query.dates,
            "start": start,
            "end": end,
        },
    )
    if availability_json is None:
        raise NotFoundError(f"floor_id={floor_id} does not exist")
    return availability_json
