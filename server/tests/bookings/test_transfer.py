import pytest

from pindesk.models import BookingStatus, UserStatus
from tests.bookings.api import get_error, list_own_bookings, post_bookings
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, TOMORROW, parse_local_time


@pytest.fixture
def colleague(create_user):
    return create_user(name="Carla Mendes", email="carla@example.com", visible_to_colleagues=True)


@pytest.fixture
def colleague_client(create_client, colleague):
    return create_client(colleague)


def post_transfer(client, booking_id, colleague):
    return client.post(f"/bookings/{booking_id}/transfer", json={"colleagueId": str(colleague.id)})


def test_booking_moves_to_the_colleagues_list(
    employee_client, colleague_client, colleague, booking
):
    post_transfer(employee_client, booking.id, colleague)

    assert list_own_bookings(employee_client) == []
    assert [item["deskLabel"] for item in list_own_bookings(colleague_client)] == ["A-01"]


def test_booking_gets_a_new_group(employee_client, colleague_client, colleague, booking):
    post_transfer(employee_client, booking.id, colleague)

    [item] = list_own_bookings(colleague_client)
    assert item["groupId"] != str(booking.group_id)


def test_colleague_can_cancel_the_booking(employee_client, colleague_client, colleague, booking):
    post_transfer(employee_client, booking.id, colleague)

    response = colleague_client.post(f"/bookings/{booking.id}/cancel")

    assert response.json()["status"] == "cancelled"


def test_colleague_can_check_in(employee_client, colleague_client, colleague, booking, desk, clock):
    post_transfer(employee_client, booking.id, colleague)
    clock.freeze(parse_local_time(f"{TODAY} 09:00"))

    response = colleague_client.post(
        f"/bookings/{booking.id}/checkin", json={"qrToken": desk.qr_token}
    )

    assert response.json()["status"] == "checkedIn"


def test_both_users_are_emailed(employee_client, colleague, booking, run_jobs, smtp_sink):
    post_transfer(employee_client, booking.id, colleague)
    run_jobs()

    assert [(email.to, email.subject) for email in smtp_sink.messages] == [
        ("erin@example.com", "Handed over: Desk A-01 on Mon 1 March"),
        ("carla@example.com", "Booked for you: Desk A-01 on Mon 1 March"),
    ]


def test_concurrent_repeats_succeed_with_one_pair_of_emails(
    employee_client, colleague, booking, run_jobs, smtp_sink
):
    responses = run_concurrently(
        *[lambda: post_transfer(employee_client, booking.id, colleague)] * 3
    )
    run_jobs()

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert len(smtp_sink.messages) == 2


def test_transferred_booking_cannot_go_to_a_second_colleague(
    employee_client, colleague, booking, create_user
):
    post_transfer(employee_client, booking.id, colleague)

    response = post_transfer(employee_client, booking.id, create_user(visible_to_colleagues=True))

    assert get_error(response) == (404, "notFound")


def test_colleague_cannot_receive_two_desks_of_one_group(employee_client, colleague, create_desk):
    post_bookings(employee_client, desks=[create_desk(), create_desk()])
    first, second = list_own_bookings(employee_client)
    post_transfer(employee_client, first["id"], colleague)

    response = post_transfer(employee_client, second["id"], colleague)

    assert get_error(response) == (409, "colleagueAlreadyBooked")


@pytest.mark.parametrize(
    "attributes",
    [
        {"visible_to_colleagues": None},
        {"visible_to_colleagues": False},
        {"visible_to_colleagues": True, "status": UserStatus.DISABLED},
    ],
)
def test_colleague_must_be_active_and_opted_in(employee_client, booking, create_user, attributes):
    response = post_transfer(employee_client, booking.id, create_user(**attributes))

    assert get_error(response) == (404, "colleagueNotFound")


def test_checked_in_booking_cannot_be_transferred(
    employee_client, employee, colleague, desk, create_booking
):
    booking = create_booking(desk=desk, user=employee, status=BookingStatus.CHECKED_IN)

    response = post_transfer(employee_client, booking.id, colleague)

    assert get_error(response) == (409, "alreadyCheckedIn")


def test_cancelled_booking_cannot_be_transferred(
    employee_client, employee, colleague, desk, create_booking
):
    booking = create_booking(desk=desk, user=employee, status=BookingStatus.CANCELLED)

    response = post_transfer(employee_client, booking.id, colleague)

    assert get_error(response) == (409, "bookingNotChangeable")


def test_another_users_booking_cannot_be_transferred(admin_client, colleague, booking):
    assert get_error(post_transfer(admin_client, booking.id, colleague)) == (404, "notFound")


def test_opposite_transfers_at_once_do_not_deadlock(
    colleague, colleague_client, create_user, create_client, desk, create_booking
):
    user = create_user(visible_to_colleagues=True)
    user_client = create_client(user)
    user_booking = create_booking(desk=desk, user=user)
    colleague_booking = create_booking(desk=desk, user=colleague, date=TOMORROW)

    responses = run_concurrently(
        lambda: post_transfer(user_client, user_booking.id, colleague),
        lambda: post_transfer(colleague_client, colleague_booking.id, user),
    )

    assert [response.status_code for response in responses] == [204, 204]
