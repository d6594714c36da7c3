from datetime import timedelta

import pytest

from pindesk.models import EmailLog, EmailStatus, EmailType
from tests.bookings.api import post_booking

URL = "/admin/emails/failed"


@pytest.fixture
def fail_booking_email(employee_client, desk, smtp_sink, clock, run_jobs):
    def fail(*, attempt_count):
        smtp_sink.is_failing = True
        post_booking(employee_client, desk=desk, date="2027-03-05")
        for _ in range(attempt_count):
            run_jobs()
            clock.freeze(clock.now() + timedelta(hours=1))

    return fail


def test_employee_cannot_list_failed_emails(employee_client):
    assert employee_client.get(URL).status_code == 403


def test_email_with_a_retry_left_is_not_listed(admin_client, fail_booking_email):
    fail_booking_email(attempt_count=3)

    assert admin_client.get(URL).json() == {"items": [], "nextCursor": None, "totalCount": 0}


def test_email_is_listed_after_its_last_attempt(admin_client, fail_booking_email):
    fail_booking_email(attempt_count=4)

    [email] = admin_client.get(URL).json()["items"]
    assert (email["recipient"], email["type"]) == ("erin@example.com", "booked")


def test_oldest_failure_is_on_the_last_page(admin_client, database, clock):
    for age_minutes in range(51):
        database.add(
            EmailLog(
                type=EmailType.BOOKED,
                recipient=f"user{age_minutes}@example.com",
                template="booking_confirmed",
                context={},
                status=EmailStatus.FAILED,
                created_at=clock.now() - timedelta(minutes=age_minutes),
            )
        )

    cursor = admin_client.get(URL).json()["nextCursor"]
    last_page = admin_client.get(URL, params={"cursor": cursor}).json()

    assert [email["recipient"] for email in last_page["items"]] == ["user50@example.com"]
