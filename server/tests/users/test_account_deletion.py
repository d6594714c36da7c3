from sqlalchemy import select

from pindesk.models import Booking, BookingStatus, EmailLog, User, UserRole, UserStatus
from tests.auth.api import post_registration
from tests.bookings.api import get_error, post_booking
from tests.concurrency import run_concurrently
from tests.defaults import PASSWORD


def post_deletion(client, password=PASSWORD):
    return client.post("/me/delete", json={"password": password})


def test_deletion_ends_the_session(employee_client):
    post_deletion(employee_client)

    assert employee_client.get("/me").status_code == 401


def test_wrong_password_keeps_the_account(employee_client):
    response = post_deletion(employee_client, "wrong-password-1")

    assert get_error(response) == (422, "wrongPassword")
    assert employee_client.get("/me").status_code == 200


def test_upcoming_bookings_are_cancelled(employee_client, employee, desk, create_booking, database):
    booking = create_booking(desk=desk, user=employee)

    post_deletion(employee_client)

    assert database.get(Booking, booking.id).status == "cancelled"


def test_checked_in_desk_is_released(employee_client, admin_client, employee, desk, create_booking):
    create_booking(desk=desk, user=employee, status=BookingStatus.CHECKED_IN)

    post_deletion(employee_client)

    assert post_booking(admin_client, desk=desk)["status"] == 201


def test_past_bookings_stay_without_their_user(
    employee_client, employee, desk, create_booking, database
):
    create_booking(desk=desk, user=employee, date="2027-02-26", status=BookingStatus.COMPLETED)

    post_deletion(employee_client)

    assert database.execute(select(Booking.status, Booking.user_id)).all() == [("completed", None)]


def test_deletion_is_confirmed_by_email(employee_client, run_jobs, smtp_sink):
    post_deletion(employee_client)
    run_jobs()

    assert [email.subject for email in smtp_sink.messages] == ["Your Pindesk account was deleted"]


def test_no_personal_data_remains_once_the_emails_are_sent(
    employee_client, employee, desk, create_booking, run_jobs, database
):
    create_booking(desk=desk, user=employee)

    post_deletion(employee_client)
    run_jobs()

    assert database.scalars(select(User.email).union(select(EmailLog.recipient))) == []


def test_email_can_register_again(client, employee_client):
    post_deletion(employee_client)

    assert post_registration(client, email="erin@example.com").status_code == 201


def test_last_active_administrator_cannot_be_deleted(admin_client, create_user):
    create_user(role=UserRole.ADMIN, status=UserStatus.DISABLED)

    assert get_error(post_deletion(admin_client)) == (409, "lastAdmin")


def test_one_of_two_administrators_survives_concurrent_deletions(
    admin_client, create_client, create_user
):
    other_client = create_client(create_user(role=UserRole.ADMIN))

    responses = run_concurrently(
        lambda: post_deletion(admin_client), lambda: post_deletion(other_client)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
