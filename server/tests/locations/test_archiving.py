from functools import partial

import pytest
from sqlalchemy import select

from pindesk.models import BookingStatus, Desk
from tests.bookings.api import get_error, get_refusal, list_own_bookings, post_booking
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, TOMORROW, parse_local_time
from tests.locations.admin_api import list_desk_labels, list_floors, post_desk


@pytest.fixture(params=["location", "floor", "desk"])
def resource_url(request, desk):
    """The URL of `desk`, of its floor and of its location in turn."""
    return f"/admin/{request.param}s/{request.getfixturevalue(request.param).id}"


def delete_desk_batch(client, *, floor, desks):
    body = {"deskIds": [str(desk.id) for desk in desks]}
    return client.post(f"/admin/floors/{floor.id}/desks/batch-delete", json=body)


def test_active_bookings_block_deletion_with_their_count(
    admin_client, resource_url, desk, create_booking
):
    create_booking(desk=desk, status=BookingStatus.CHECKED_IN)
    create_booking(desk=desk, date=TOMORROW)
    create_booking(desk=desk, date=TOMORROW, status=BookingStatus.CANCELLED)

    response = admin_client.delete(resource_url)

    assert (response.status_code, response.json()["count"]) == (409, 2)


def test_past_bookings_keep_their_labels_after_deletion(
    admin_client, employee_client, employee, resource_url, desk, create_booking
):
    create_booking(desk=desk, user=employee, date="2027-02-26", status=BookingStatus.COMPLETED)

    admin_client.delete(resource_url).raise_for_status()

    [booking] = list_own_bookings(employee_client, "past")
    assert (booking["deskLabel"], booking["floorName"]) == ("A-01", "Floor 1")


def test_desk_is_not_bookable_after_deletion(admin_client, employee_client, resource_url, desk):
    admin_client.delete(resource_url)

    assert get_refusal(post_booking(employee_client, desk=desk)) == (422, "deskNotFound")


def test_deleted_resource_cannot_be_updated(admin_client, resource_url):
    admin_client.delete(resource_url)

    assert get_error(admin_client.patch(resource_url, json={})) == (404, "notFound")


def test_ended_booking_does_not_block_deletion_before_the_job_runs(
    admin_client, clock, desk, create_booking
):
    create_booking(desk=desk, end="12:00")
    clock.freeze(parse_local_time(f"{TODAY} 12:00"))

    assert admin_client.delete(f"/admin/desks/{desk.id}").status_code == 204


def test_deleted_floor_is_not_listed(admin_client, floor):
    admin_client.delete(f"/admin/floors/{floor.id}")

    assert list_floors(admin_client) == []


def test_batch_deletes_only_the_given_desks(admin_client, floor, desk, create_desk):
    delete_desk_batch(admin_client, floor=floor, desks=[create_desk(), create_desk()])

    assert list_desk_labels(admin_client, floor=floor) == ["A-01"]


def test_batch_with_a_booked_desk_deletes_nothing(
    admin_client, floor, desk, create_desk, create_booking
):
    create_booking(desk=desk)

    delete_desk_batch(admin_client, floor=floor, desks=[desk, create_desk()])

    assert list_desk_labels(admin_client, floor=floor) == ["A-01", "A-02"]


def test_deletion_and_booking_never_both_succeed(admin_client, employee_client, resource_url, desk):
    response, result = run_concurrently(
        partial(admin_client.delete, resource_url),
        partial(post_booking, employee_client, desk=desk),
    )

    assert (response.status_code, result["status"]) in [(204, 422), (409, 201)]


def test_desk_added_during_deletion_does_not_outlive_its_floor(
    admin_client, database, create_floor
):
    for floor in [create_floor() for _ in range(10)]:
        run_concurrently(
            partial(admin_client.delete, f"/admin/floors/{floor.id}"),
            partial(post_desk, admin_client, floor=floor),
        )

    assert database.scalars(select(Desk).where(Desk.archived_at.is_(None))) == []
