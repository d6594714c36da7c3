"""Changes made today leave last week's report as it was."""

import pytest
from sqlalchemy import delete, update

from pindesk.models import BookingStatus, Desk, User
from tests.defaults import TODAY
from tests.reports.api import FRIDAY, get_report


@pytest.fixture
def original_report(admin_client, desk, create_booking):
    create_booking(desk=desk, status=BookingStatus.NO_SHOW)
    create_booking(desk=desk, date=FRIDAY)
    return get_report(admin_client)


@pytest.fixture
def set_weekdays(admin_client):
    def update_weekdays(weekdays):
        admin_client.patch(
            "/admin/settings", json={"bookableWeekdays": weekdays}
        ).raise_for_status()

    return update_weekdays


def test_desk_added_later_changes_nothing(admin_client, original_report, create_desk, clock):
    create_desk(created_at=clock.now())

    assert get_report(admin_client) == original_report


def test_deleting_a_location_changes_nothing(admin_client, original_report, location):
    admin_client.delete(f"/admin/locations/{location.id}").raise_for_status()

    assert get_report(admin_client) == original_report


def test_disabling_a_desk_changes_only_the_least_used_ranking(
    admin_client, original_report, database
):
    database.execute(update(Desk).values(enabled=False))

    assert get_report(admin_client) == original_report | {"leastUsedDesks": []}


@pytest.mark.parametrize("weekdays", [[1, 2, 3, 4], [1, 2, 3, 4, 5, 6]])
def test_new_bookable_weekdays_change_nothing(
    admin_client, original_report, set_weekdays, weekdays
):
    set_weekdays(weekdays)

    assert get_report(admin_client) == original_report


def test_two_weekday_changes_on_one_date_change_nothing(
    admin_client, original_report, set_weekdays
):
    set_weekdays([1])
    set_weekdays([2])

    assert get_report(admin_client) == original_report


def test_new_bookable_weekdays_apply_from_the_date_of_the_change(admin_client, desk, set_weekdays):
    set_weekdays([2, 3, 4, 5])

    assert get_report(admin_client, startDate=TODAY, endDate=TODAY)["availableDeskDays"] == 0


def test_deleting_the_user_changes_nothing(admin_client, original_report, database, employee):
    database.execute(delete(User).where(User.id == employee.id))

    assert get_report(admin_client) == original_report
