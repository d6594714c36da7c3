from uuid import uuid4

import pytest

from pindesk.models import BookingStatus


@pytest.fixture
def create_history(employee, create_booking):
    def create(desk, dates, status=BookingStatus.COMPLETED):
        for date in dates:
            create_booking(desk=desk, user=employee, date=date, status=status)

    return create


def get_preferences(client):
    return client.get("/me/desk-preferences").json()


def get_most_booked_desk_ids(client):
    return {item["deskId"] for item in get_preferences(client)["mostBookedDesks"]}


def test_favorite_added_twice_is_listed_once(employee_client, desk):
    employee_client.put(f"/me/favorite-desks/{desk.id}")
    employee_client.put(f"/me/favorite-desks/{desk.id}")

    assert get_preferences(employee_client)["favoriteDeskIds"] == [str(desk.id)]


def test_favorite_is_removed_for_its_user_only(employee_client, admin_client, desk):
    employee_client.put(f"/me/favorite-desks/{desk.id}")
    admin_client.put(f"/me/favorite-desks/{desk.id}")

    employee_client.delete(f"/me/favorite-desks/{desk.id}")

    assert get_preferences(employee_client)["favoriteDeskIds"] == []
    assert get_preferences(admin_client)["favoriteDeskIds"] == [str(desk.id)]


def test_unknown_desk_cannot_be_a_favorite(employee_client):
    assert employee_client.put(f"/me/favorite-desks/{uuid4()}").status_code == 404


def test_each_floor_has_its_most_booked_desk(
    employee_client, desk, create_desk, create_floor, create_history
):
    other_floor_desk = create_desk(floor=create_floor())
    create_history(desk, ["2027-02-01", "2027-02-02"])
    create_history(create_desk(), ["2027-02-03"])
    create_history(other_floor_desk, ["2027-02-04"])

    assert get_most_booked_desk_ids(employee_client) == {str(desk.id), str(other_floor_desk.id)}


def test_latest_booking_breaks_a_tie(employee_client, desk, create_desk, create_history):
    create_history(create_desk(), ["2027-02-01"])
    create_history(desk, ["2027-02-02"])

    assert get_most_booked_desk_ids(employee_client) == {str(desk.id)}


def test_cancelled_bookings_do_not_count(employee_client, desk, create_history):
    create_history(desk, ["2027-02-01"], status=BookingStatus.CANCELLED)

    assert get_most_booked_desk_ids(employee_client) == set()


def test_bookings_older_than_ninety_days_do_not_count(employee_client, desk, create_history):
    create_history(desk, ["2026-11-30"])

    assert get_most_booked_desk_ids(employee_client) == set()
