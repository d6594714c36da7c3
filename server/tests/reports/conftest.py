from functools import partial

import pytest

from pindesk.models import BookingStatus
from tests.reports.api import MONDAY, YEAR_START


@pytest.fixture
def create_desk(create_desk):
    """Desks exist from before the reported week."""
    return partial(create_desk, created_at=YEAR_START)


@pytest.fixture
def create_booking(create_booking, employee):
    """Bookings default to a completed one on the reported week's Monday."""
    return partial(create_booking, user=employee, date=MONDAY, status=BookingStatus.COMPLETED)
