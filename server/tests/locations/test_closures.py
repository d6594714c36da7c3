from uuid import uuid4

import pytest
from sqlalchemy import select

from pindesk.models import Booking, BookingStatus, LocationClosure
from tests.bookings.api import get_error, get_refusal, post_booking, post_bookings
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, TOMORROW

PERIOD = {"startDate": TOMORROW, "endDate": "2027-03-04"}
CLOSURE = PERIOD | {"reason": "Burst pipe"}


@pytest.fixture
def closures_url(location):
    return f"/admin/locations/{location.id}/closures"


@pytest.fixture
def post_closure(admin_client, closures_url):
    return lambda **overrides: admin_client.post(closures_url, json=CLOSURE | overrides)


def list_closures(client):
    [location] = client.get("/locations").json()
    return [(closure["date"], closure["reason"]) for closure in location["closures"]]


def test_employee_cannot_close_a_location(employee_client, closures_url):
    assert employee_client.post(closures_url, json=CLOSURE).status_code == 403


def test_deleted_location_is_not_found(admin_client, create_location, clock):
    location = create_location(archived_at=clock.now())

    response = admin_client.post(f"/admin/locations/{location.id}/closures", json=CLOSURE)

    assert response.status_code == 404


def test_impact_on_an_unknown_location_is_not_found(admin_client):
    response = admin_client.get(f"/admin/locations/{uuid4()}/closures/impact", params=PERIOD)

    assert response.status_code == 404


def test_employees_see_each_closed_date_with_its_reason(employee_client, post_closure):
    post_closure()

    assert list_closures(employee_client) == [
        ("2027-03-02", "Burst pipe"),
        ("2027-03-03", "Burst pipe"),
        ("2027-03-04", "Burst pipe"),
    ]


def test_closing_a_date_again_replaces_its_reason(employee_client, post_closure):
    post_closure(endDate=TOMORROW)

    post_closure(endDate=TOMORROW, reason="Repairs")

    assert list_closures(employee_client) == [("2027-03-02", "Repairs")]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"endDate": TODAY}, "closureEndsBeforeStart"),
        ({"startDate": "2027-02-28"}, "closureOutOfRange"),
        ({"endDate": "9999-12-31"}, "closureOutOfRange"),
        ({"reason": "  "}, "validationFailed"),
    ],
)
def test_invalid_closure_is_refused(post_closure, overrides, expected_code):
    assert get_error(post_closure(**overrides)) == (422, expected_code)


def test_impact_counts_only_the_locations_bookings_within_the_period(
    admin_client, closures_url, desk, create_location, create_floor, create_desk, create_booking
):
    for date in [TODAY, TOMORROW, "2027-03-04", "2027-03-05"]:
        create_booking(desk=desk, date=date)
    other_desk = create_desk(floor=create_floor(location=create_location()))
    create_booking(desk=other_desk, date=TOMORROW)

    response = admin_client.get(f"{closures_url}/impact", params=PERIOD)

    assert response.json() == {"bookingCount": 2}


def test_closure_cancels_only_the_bookings_within_its_period(
    database, desk, create_booking, post_closure
):
    for date in [TODAY, TOMORROW, "2027-03-04", "2027-03-05"]:
        create_booking(desk=desk, date=date)

    post_closure()

    statuses = database.scalars(select(Booking.status).order_by(Booking.date))
    assert statuses == ["booked", "cancelled", "cancelled", "booked"]


def test_closure_leaves_a_checked_in_booking(desk, create_booking, post_closure):
    create_booking(desk=desk, status=BookingStatus.CHECKED_IN)

    assert post_closure(startDate=TODAY).json() == {"bookingCount": 0}


def test_owner_gets_one_email_with_the_reason_despite_a_retry(
    employee, desk, create_booking, post_closure, run_jobs, smtp_sink
):
    create_booking(desk=desk, user=employee, date=TOMORROW)
    create_booking(desk=desk, user=employee, date="2027-03-03")

    post_closure()
    post_closure()
    run_jobs()

    [email] = smtp_sink.messages
    assert "because the office is closed.\nReason: Burst pipe" in email.text


def test_closed_date_cannot_be_booked(employee_client, desk, post_closure):
    post_closure()

    result = post_booking(employee_client, desk=desk, date=TOMORROW)

    assert get_refusal(result) == (409, "locationClosed")


def test_removal_reopens_only_the_given_period(admin_client, closures_url, post_closure):
    post_closure()

    admin_client.delete(closures_url, params=PERIOD | {"endDate": "2027-03-03"})

    assert list_closures(admin_client) == [("2027-03-04", "Burst pipe")]


def test_removal_keeps_past_dates_closed(admin_client, closures_url, create_closure, database):
    create_closure(date="2027-02-26", reason="Past")
    create_closure(date=TODAY, reason="Current")

    admin_client.delete(closures_url, params={"startDate": "2027-02-26", "endDate": TODAY})

    assert database.scalars(select(LocationClosure.reason)) == ["Past"]


@pytest.mark.parametrize("repetition", range(5))
def test_location_closed_while_being_booked_keeps_no_booking(
    employee_client, create_desk, database, post_closure, repetition
):
    desks = [create_desk() for _ in range(3)]
    dates = [TOMORROW, "2027-03-03", "2027-03-04"]

    run_concurrently(lambda: post_bookings(employee_client, desks=desks, dates=dates), post_closure)

    assert database.scalars(select(Booking).where(Booking.status == BookingStatus.BOOKED)) == []
