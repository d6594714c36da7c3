"""The actions of the property test. Each takes a `Step` and uses the arguments that it needs."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select, update

from pindesk.bookings.conditions import IS_ACTIVE, has_status
from pindesk.models import Booking, BookingStatus, Desk, DeskDayLock, EmailLog
from tests.bookings.api import post_bookings
from tests.defaults import TODAY, parse_local_time
from tests.locations.admin_api import patch_desk


@dataclass(frozen=True)
class Step:
    user_index: int
    desk_indexes: list[int]
    booking_index: int
    dates: list[str]
    hours: dict[str, str]


class Office:
    def __init__(self, *, database, clock, run_jobs, desks, clients_by_user_id, admin_client):
        self._database = database
        self._clock = clock
        self._run_jobs = run_jobs
        self._desks = desks
        self._clients_by_user_id = clients_by_user_id
        self._user_ids = list(clients_by_user_id)
        self._admin_client = admin_client

    def reset_state(self):
        self._database.execute(delete(Booking))
        self._database.execute(delete(DeskDayLock))
        self._database.execute(update(Desk).values(enabled=True))
        self._clock.freeze(parse_local_time(f"{TODAY} 07:50"))

    def book_desks(self, step):
        client = self._clients_by_user_id[self._user_ids[step.user_index]]
        desks = [self._desks[index] for index in step.desk_indexes]
        return post_bookings(client, desks=desks, dates=step.dates, **step.hours)

    def cancel_booking(self, step):
        return self._change_booking(step, "cancel")

    def check_in_booking(self, step):
        return self._change_booking(step, "checkin")

    def reschedule_booking(self, step):
        return self._change_booking(step, "reschedule")

    def transfer_booking(self, step):
        return self._change_booking(step, "transfer")

    def release_booking(self, step):
        return self._change_booking(step, "release", condition=has_status(BookingStatus.CHECKED_IN))

    def disable_desk(self, step):
        return patch_desk(self._admin_client, desk=self._desks[step.desk_indexes[0]], enabled=False)

    def enable_desk(self, step):
        return patch_desk(self._admin_client, desk=self._desks[step.desk_indexes[0]], enabled=True)

    def advance_clock(self, _step):
        self._clock.advance(timedelta(minutes=50))
        # Delivery would take most of the test's time.
        self._database.execute(delete(EmailLog))
        self._run_jobs()

    def _change_booking(self, step, route, *, condition=IS_ACTIVE):
        """Post as the owner of a matching booking, if there is one. Each route reads its fields."""
        rows = self._database.execute(
            select(Booking.id, Booking.user_id, Desk.qr_token)
            .join(Desk)
            .where(condition)
            .order_by(Booking.date, Booking.start, Desk.label)
        ).all()
        if not rows:
            return None
        booking_id, user_id, qr_token = rows[step.booking_index % len(rows)]
        colleague_id = self._user_ids[step.user_index]
        body = {"qrToken": qr_token, "colleagueId": str(colleague_id), **step.hours}
        return self._clients_by_user_id[user_id].post(f"/bookings/{booking_id}/{route}", json=body)
