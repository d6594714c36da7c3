from sqlalchemy import select

from pindesk.models import Booking, DeskDayLock
from tests.bookings.api import post_bookings


def test_refused_pair_is_rolled_back_and_the_others_are_kept(
    employee_client, create_desk, database
):
    first, disabled, last = create_desk(), create_desk(enabled=False), create_desk()

    post_bookings(employee_client, desks=[first, disabled, last])

    assert set(database.scalars(select(Booking.desk_id))) == {first.id, last.id}
    assert set(database.scalars(select(DeskDayLock.desk_id))) == {first.id, last.id}
