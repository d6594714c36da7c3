from datetime import timedelta

import pytest
from sqlalchemy import select

from pindesk.models import EmailLog
from tests.bookings.api import post_bookings


@pytest.fixture
def non_ascii_email(
    create_client,
    create_user,
    create_location,
    create_floor,
    create_desk,
    update_settings,
    run_jobs,
    smtp_sink,
):
    """The confirmation of 14 days in Zürich for a user with markup in their name."""
    update_settings(bookable_weekdays=[1, 2, 3, 4, 5, 6, 7])
    desk = create_desk(floor=create_floor(location=create_location(name="Zürich")))
    dates = [f"2027-03-{day:02}" for day in range(1, 15)]
    post_bookings(create_client(create_user(name="Zoë <b>")), desks=[desk], dates=dates)
    run_jobs()
    return smtp_sink.messages[0]


def test_email_names_only_the_booked_days(
    employee_client, desk, create_booking, run_jobs, smtp_sink
):
    create_booking(desk=desk, date="2027-03-03")

    post_bookings(employee_client, desks=[desk], dates=["2027-03-02", "2027-03-03", "2027-03-04"])
    run_jobs()

    [email] = smtp_sink.messages
    assert [line for line in email.text.splitlines() if line.startswith("- ")] == [
        "- Tue 2 March, 09:00–17:00: Desk A-01, Floor 1, Spree House, Berlin",
        "- Thu 4 March, 09:00–17:00: Desk A-01, Floor 1, Spree House, Berlin",
    ]


def test_email_log_records_the_group(employee_client, desk, database):
    group_id = post_bookings(employee_client, desks=[desk]).json()["groupId"]

    email_log = database.scalar(select(EmailLog))

    assert (email_log.type, str(email_log.booking_group_id)) == ("booked", group_id)


def test_non_ascii_text_decodes_intact(non_ascii_email):
    assert non_ascii_email.text.startswith("Hi Zoë <b>,")
    assert non_ascii_email.text.count("Zürich") == 14


def test_markup_in_a_name_stays_text(non_ascii_email):
    assert "Hi Zoë &lt;b&gt;," in non_ascii_email.html


def test_no_line_exceeds_the_smtp_limit(non_ascii_email):
    assert max(len(line) for line in non_ascii_email.content.splitlines()) <= 998


@pytest.mark.parametrize(("age_seconds", "expected_email_count"), [(59, 0), (60, 1)])
def test_job_confirms_a_booking_left_without_an_email_for_a_minute(
    desk, create_booking, clock, run_jobs, smtp_sink, age_seconds, expected_email_count
):
    create_booking(desk=desk, confirmation_email_id=None)
    clock.advance(timedelta(seconds=age_seconds))

    run_jobs()
    run_jobs()

    assert len(smtp_sink.messages) == expected_email_count
