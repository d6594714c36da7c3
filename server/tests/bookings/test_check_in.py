import pytest

from pindesk.models import BookingStatus
from tests.bookings.api import get_error, post_cancel, post_check_in
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, parse_local_time

QR_TOKEN = "7KQ4M2XD9RTB5HWN"


@pytest.fixture(autouse=True)
def freeze_ten_minutes_before_start(clock):
    clock.freeze(parse_local_time(f"{TODAY} 08:50"))


@pytest.fixture
def desk(create_desk):
    return create_desk(qr_token=QR_TOKEN)


@pytest.fixture
def check_in(employee_client, booking):
    return lambda qr_token=QR_TOKEN: post_check_in(
        employee_client, booking=booking, qr_token=qr_token
    )


def test_acceptance_check_9_correct_code_checks_in(check_in):
    body = check_in().json()

    assert (body["status"], body["checkedInAt"]) == ("checkedIn", "2027-03-01T07:50:00Z")


def test_acceptance_check_9_user_is_emailed(check_in, run_jobs, smtp_sink):
    check_in()
    run_jobs()

    [email] = smtp_sink.messages
    assert email.subject == "Checked in: Desk A-01 on Mon 1 March"
    assert "You checked in at 08:50. The desk is yours until 17:00." in email.text


def test_acceptance_check_9_code_of_another_desk_is_refused(check_in, create_desk):
    assert get_error(check_in(create_desk().qr_token)) == (409, "wrongDesk")


def test_wrong_desk_is_reported_before_a_closed_window(check_in, create_desk, clock):
    clock.freeze(parse_local_time(f"{TODAY} 12:00"))

    assert get_error(check_in(create_desk().qr_token)) == (409, "wrongDesk")


@pytest.mark.parametrize("qr_token", ["https://example.com/menu", "BEGIN:VCARD\nFN:Ann", "---"])
def test_foreign_code_is_unknown(check_in, qr_token):
    assert get_error(check_in(qr_token)) == (422, "unknownDeskCode")


@pytest.mark.parametrize("qr_token", ["7kq4 m2xd 9rtb 5hwn", " 7KQ4-M2XD-9RTB-5HWN\n"])
def test_typed_code_ignores_case_spaces_and_hyphens(check_in, qr_token):
    assert check_in(qr_token).status_code == 200


@pytest.mark.parametrize("local_time", ["08:45:00", "09:30:00"])
def test_window_includes_both_ends(check_in, clock, local_time):
    clock.freeze(parse_local_time(f"{TODAY} {local_time}"))

    assert check_in().status_code == 200


@pytest.mark.parametrize(
    ("local_time", "code"), [("08:44:59", "checkInTooEarly"), ("09:30:01", "checkInTooLate")]
)
def test_scan_outside_the_window_is_refused(check_in, clock, local_time, code):
    clock.freeze(parse_local_time(f"{TODAY} {local_time}"))

    assert get_error(check_in()) == (409, code)


def test_window_closes_at_the_end_at_the_latest(
    employee_client, employee, desk, create_booking, clock
):
    booking = create_booking(desk=desk, user=employee, start="09:00", end="09:15")
    clock.freeze(parse_local_time(f"{TODAY} 09:16"))

    response = post_check_in(employee_client, booking=booking, qr_token=QR_TOKEN)

    assert get_error(response) == (409, "checkInTooLate")


@pytest.mark.parametrize(
    ("status", "code"),
    [
        (BookingStatus.CANCELLED, "bookingNotActive"),
        (BookingStatus.COMPLETED, "bookingNotActive"),
        (BookingStatus.NO_SHOW, "checkInTooLate"),
    ],
)
def test_inactive_booking_is_refused(employee_client, employee, desk, create_booking, status, code):
    booking = create_booking(desk=desk, user=employee, status=status)

    response = post_check_in(employee_client, booking=booking, qr_token=QR_TOKEN)

    assert get_error(response) == (409, code)


def test_repeat_after_the_window_keeps_the_first_time(check_in, clock):
    check_in()
    clock.freeze(parse_local_time(f"{TODAY} 10:00"))

    assert check_in().json()["checkedInAt"] == "2027-03-01T07:50:00Z"


def test_concurrent_repeats_send_one_email(check_in, run_jobs, smtp_sink):
    run_concurrently(check_in, check_in, check_in)
    run_jobs()

    assert len(smtp_sink.messages) == 1


def test_only_one_of_a_concurrent_check_in_and_cancel_succeeds(check_in, employee_client, booking):
    responses = run_concurrently(check_in, lambda: post_cancel(employee_client, booking=booking))

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_booking_of_another_user_is_not_found(admin_client, booking):
    response = post_check_in(admin_client, booking=booking, qr_token=QR_TOKEN)

    assert get_error(response) == (404, "notFound")
