"""The statements behind `slots.py`. They run once per desk and date, so they are built once.

The parameters are the fields of `Slot`.
"""

from sqlalchemy import Date, Time, Uuid, any_, bindparam, exists, func, literal, select
from sqlalchemy.dialects.postgresql import array, insert

from pindesk.bookings.conditions import IS_ACTIVE, overlaps_window
from pindesk.models import (
    Booking,
    BookingStatus,
    Desk,
    DeskDayLock,
    Floor,
    Location,
    LocationClosure,
    User,
    UserStatus,
)

BOOKING_ID = bindparam("booking_id", type_=Uuid())
USER_ID = bindparam("user_id", type_=Uuid())
GROUP_ID = bindparam("group_id", type_=Uuid())
DESK_ID = bindparam("desk_id", type_=Uuid())
DATE = bindparam("date", type_=Date())
START = bindparam("start", type_=Time())
END = bindparam("end", type_=Time())

# Each step consumes the row of the step before, so PostgreSQL takes the three locks in the order
# of `locks.py`. SELECT FOR UPDATE cannot lock a missing row, so the DeskDayLock is upserted.
_locked_user = select(User.id).where(User.id == USER_ID).with_for_update(key_share=True)
_locked_desk = (
    select(Desk.id, DATE, array([BOOKING_ID]))
    .where(Desk.id == DESK_ID, _locked_user.exists())
    .with_for_update(read=True)
)
LOCK_SLOT = (
    insert(DeskDayLock)
    .from_select(["desk_id", "date", "booking_ids"], _locked_desk)
    .on_conflict_do_update(
        index_elements=["desk_id", "date"],
        set_={
            "booking_ids": func.array_append(
                func.array_remove(DeskDayLock.booking_ids, BOOKING_ID), BOOKING_ID
            )
        },
    )
)

_is_in_group = (Booking.user_id == USER_ID) & (Booking.group_id == GROUP_ID)
_is_overlapping = (Booking.id != BOOKING_ID) & overlaps_window(START, END)

_is_user_active = exists().where(User.id == USER_ID, User.status == UserStatus.ACTIVE)
_is_location_closed = exists().where(
    LocationClosure.location_id == Location.id, LocationClosure.date == DATE
)
_has_desk_overlap = exists().where(
    Booking.id == any_(DeskDayLock.booking_ids),
    _is_overlapping,
    # Implied by the ids. Without their index, PostgreSQL plans the statement anew on every call.
    Booking.desk_id == DESK_ID,
    Booking.date == DATE,
    IS_ACTIVE,
)
_has_user_overlap = exists().where(
    Booking.user_id == USER_ID,
    Booking.date == DATE,
    Booking.group_id != GROUP_ID,
    IS_ACTIVE,
    _is_overlapping,
)
_identical_booking_id = select(Booking.id).where(
    _is_in_group,
    Booking.desk_id == DESK_ID,
    Booking.date == DATE,
    Booking.start == START,
    Booking.end == END,
)
_group_booking_count = select(func.count()).where(_is_in_group, IS_ACTIVE)
_other_desk_count = select(func.count(Booking.desk_id.distinct())).where(
    _is_in_group, IS_ACTIVE, Booking.date == DATE, Booking.desk_id != DESK_ID
)

SELECT_SLOT_STATE = (
    select(
        Desk.floor_id,
        Floor.location_id,
        Desk.enabled.label("is_desk_enabled"),
        Location.active.label("is_location_active"),
        _is_location_closed.label("is_location_closed"),
        _is_user_active.label("is_user_active"),
        _has_desk_overlap.label("has_desk_overlap"),
        _has_user_overlap.label("has_user_overlap"),
        _identical_booking_id.limit(1).label("identical_booking_id"),
        _group_booking_count.label("group_booking_count"),
        _other_desk_count.label("other_desk_count"),
    )
    .join_from(Desk, Floor)
    .join(Location)
    .join(DeskDayLock, (DeskDayLock.desk_id == Desk.id) & (DeskDayLock.date == DATE))
    .where(Desk.id == DESK_ID, Desk.archived_at.is_(None))
)

_slot_state = SELECT_SLOT_STATE.cte("slot_state")
# A deleted user would violate a foreign key, and an overlap the exclusion constraint.
_satisfies_constraints = _slot_state.c.is_user_active & ~_slot_state.c.has_desk_overlap
_new_booking = select(
    BOOKING_ID.label("id"),
    USER_ID.label("user_id"),
    GROUP_ID.label("group_id"),
    DESK_ID.label("desk_id"),
    _slot_state.c.floor_id,
    _slot_state.c.location_id,
    DATE.label("date"),
    START.label("start"),
    END.label("end"),
    literal(BookingStatus.BOOKED, Booking.status.type).label("status"),
    bindparam("now", type_=Booking.created_at.type).label("created_at"),
).where(_satisfies_constraints)
_insert_booking = insert(Booking).from_select(_new_booking.selected_columns.keys(), _new_booking)

# Returns the state before the insert. Also takes the parameter `now`.
SELECT_STATE_AND_INSERT_BOOKING = select(_slot_state).add_cte(_insert_booking.cte())
