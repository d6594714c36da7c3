from functools import partial
from uuid import uuid4

import pytest

from tests.bookings.api import get_error
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, parse_local_time


@pytest.fixture
def clock(clock):
    clock.freeze(parse_local_time(f"{TODAY} 10:05"))
    return clock


def get_scan_offer(client, desk):
    return client.post("/scan/offer", json={"qrToken": desk.qr_token}).json()


def get_offered_hours(client, desk):
    offer = get_scan_offer(client, desk)["offer"]
    return offer["start"], offer["end"]


def post_scan_booking(client, desk, group_id=None):
    return client.post(
        "/scan/book", json={"qrToken": desk.qr_token, "groupId": str(group_id or uuid4())}
    )


@pytest.mark.parametrize(
    ("local_time", "expected_start"),
    [("10:05", "10:15"), ("10:15", "10:30"), ("07:10", "08:00"), ("17:29", "17:30")],
)
def test_offer_runs_from_the_next_step_until_closing(
    employee_client, desk, clock, local_time, expected_start
):
    clock.freeze(parse_local_time(f"{TODAY} {local_time}"))

    assert get_offered_hours(employee_client, desk) == (expected_start, "18:00")


def test_offer_ends_at_the_desks_next_booking(employee_client, desk, create_booking):
    create_booking(desk=desk, start="14:00")

    assert get_offered_hours(employee_client, desk) == ("10:15", "14:00")


def test_offer_ends_at_the_users_next_booking(
    employee_client, employee, desk, create_desk, create_booking
):
    create_booking(desk=create_desk(), user=employee, start="13:00")

    assert get_offered_hours(employee_client, desk) == ("10:15", "13:00")


def test_desk_booked_again_too_soon_is_refused(employee_client, desk, create_booking):
    create_booking(desk=desk, start="10:30")

    assert get_scan_offer(employee_client, desk)["refusal"] == "deskAlreadyBooked"


def test_taken_desk_offers_the_nearest_free_desk(
    employee_client, desk, create_desk, create_booking
):
    create_booking(desk=desk, start="10:00")
    create_booking(desk=create_desk(x=0.51), start="10:00")
    create_desk(x=0.52, enabled=False)
    create_desk(x=0.9)
    create_desk(x=0.6, label="Nearest")

    assert get_scan_offer(employee_client, desk)["nearestOffer"]["desk"]["label"] == "Nearest"


def test_distance_follows_the_plans_aspect_ratio(employee_client, create_floor, create_desk):
    wide_floor = create_floor(plan_width=4000, plan_height=1000)
    scanned_desk = create_desk(floor=wide_floor, enabled=False)
    create_desk(floor=wide_floor, x=0.6, label="400 px")
    create_desk(floor=wide_floor, y=0.7, label="200 px")

    assert (
        get_scan_offer(employee_client, scanned_desk)["nearestOffer"]["desk"]["label"] == "200 px"
    )


@pytest.mark.parametrize(
    ("local_time", "expected_refusal"),
    [
        ("2027-03-01 17:30", "outsideBookingHours"),
        ("2027-03-01 23:55", "outsideBookingHours"),
        ("2027-03-06 10:00", "weekdayNotBookable"),
    ],
)
def test_nothing_is_offered_outside_booking_times(
    employee_client, desk, clock, local_time, expected_refusal
):
    clock.freeze(parse_local_time(local_time))

    assert get_scan_offer(employee_client, desk)["refusal"] == expected_refusal


def test_nothing_is_offered_at_a_closed_location(employee_client, desk, create_closure):
    create_closure(date=TODAY)

    body = get_scan_offer(employee_client, desk)

    assert (body["refusal"], body["nearestOffer"]) == ("locationClosed", None)


def test_nothing_is_offered_to_a_user_who_has_another_desk(
    employee_client, employee, desk, create_desk, create_booking
):
    create_booking(desk=create_desk(), user=employee, start="10:00")

    assert get_scan_offer(employee_client, desk)["refusal"] == "userAlreadyBooked"


def test_typed_code_ignores_case_spaces_and_hyphens(employee_client, create_desk):
    create_desk(qr_token="ABCD2345EFGH6789")

    response = employee_client.post("/scan/offer", json={"qrToken": " abcd-2345 efgh-6789"})

    assert response.json()["deskLabel"] == "A-01"


def test_booking_is_checked_in_before_the_check_in_window_opens(
    employee_client, desk, update_settings
):
    update_settings(check_in_before_min=0)

    body = post_scan_booking(employee_client, desk).json()

    assert (body["status"], body["start"], body["end"]) == ("checkedIn", "10:15", "18:00")


def test_closure_refuses_the_booking(employee_client, desk, create_closure):
    create_closure(date=TODAY)

    assert get_error(post_scan_booking(employee_client, desk)) == (409, "locationClosed")


def test_simultaneous_retries_give_one_booking_and_one_email(
    employee_client, desk, run_jobs, smtp_sink
):
    send_request = partial(post_scan_booking, employee_client, desk, uuid4())

    responses = run_concurrently(send_request, send_request)
    run_jobs()

    assert len({response.json()["id"] for response in responses}) == 1
    assert [email.subject for email in smtp_sink.messages] == [
        "Booked and checked in: Desk A-01 on Mon 1 March"
    ]


def test_one_of_two_users_scanning_at_once_gets_the_desk(employee_client, admin_client, desk):
    responses = run_concurrently(
        lambda: post_scan_booking(employee_client, desk),
        lambda: post_scan_booking(admin_client, desk),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
