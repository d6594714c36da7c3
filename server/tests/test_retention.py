from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from pindesk import retention
from pindesk.models import (
    Booking,
    BookingStatus,
    EmailLog,
    EmailStatus,
    EmailType,
    User,
    UserStatus,
)
from tests.defaults import parse_local_time
from tests.reports.api import YEAR_START, get_report

EXPIRED_DATE = "2027-01-28"
FIRST_RETAINED_DATE = "2027-01-29"


@pytest.fixture
def retention_of_31_days(update_settings):
    update_settings(retention_days=31)


@pytest.fixture
def create_past_booking(create_booking, create_desk, employee):
    def create(*, date=EXPIRED_DATE, status=BookingStatus.COMPLETED, **overrides):
        desk = create_desk(created_at=YEAR_START)
        return create_booking(desk=desk, user=employee, date=date, status=status, **overrides)

    return create


@pytest.fixture
def create_email_log(database, employee):
    def create(**overrides):
        defaults = {
            "user_id": employee.id,
            "recipient": employee.email,
            "type": EmailType.BOOKED,
            "template": "booking_confirmed",
            "context": {},
            "status": EmailStatus.SENT,
        }
        return database.add(EmailLog(**defaults | overrides))

    return create


def test_retention_is_off_by_default(database, employee, create_past_booking, run_jobs):
    booking = create_past_booking(date="2020-01-06")

    run_jobs()

    assert database.get(Booking, booking.id).user_id == employee.id


@pytest.mark.usefixtures("retention_of_31_days")
class TestWithRetention:
    def test_older_booking_is_unlinked(self, database, create_past_booking, run_jobs):
        booking = create_past_booking(date=EXPIRED_DATE)

        run_jobs()

        assert database.get(Booking, booking.id).user_id is None

    def test_booking_of_exactly_that_age_stays_linked(
        self, database, employee, create_past_booking, run_jobs
    ):
        booking = create_past_booking(date=FIRST_RETAINED_DATE)

        run_jobs()

        assert database.get(Booking, booking.id).user_id == employee.id

    @pytest.mark.parametrize("column", [Booking.group_id, Booking.confirmation_email_id])
    def test_unlinked_booking_shares_no_id_with_its_group(
        self, database, create_past_booking, run_jobs, column
    ):
        shared_id = uuid4()
        create_past_booking(date=EXPIRED_DATE, **{column.key: shared_id})
        retained = create_past_booking(date=FIRST_RETAINED_DATE, **{column.key: shared_id})

        run_jobs()

        assert database.scalars(select(Booking.id).where(column == shared_id)) == [retained.id]

    def test_cancellation_note_is_erased(self, database, create_past_booking, run_jobs):
        booking = create_past_booking(
            status=BookingStatus.CANCELLED, cancellation_note="Erin is ill"
        )

        run_jobs()

        assert database.get(Booking, booking.id).cancellation_note is None

    def test_report_keeps_its_totals(self, admin_client, create_past_booking, run_jobs):
        create_past_booking()
        create_past_booking(status=BookingStatus.NO_SHOW)

        run_jobs()

        report = get_report(admin_client, startDate=EXPIRED_DATE, endDate=EXPIRED_DATE)
        assert (report["bookedRate"], report["occupiedRate"], report["noShowRate"]) == (1, 0.5, 0.5)

    def test_one_run_unlinks_every_batch(
        self, database, monkeypatch, create_past_booking, run_jobs
    ):
        monkeypatch.setattr(retention, "UNLINK_BATCH_SIZE", 2)
        for _ in range(5):
            create_past_booking()

        run_jobs()

        assert database.scalar(select(func.count(Booking.user_id))) == 0

    def test_email_about_an_unlinked_booking_is_purged(self, database, create_email_log, run_jobs):
        email_log = create_email_log(created_at=parse_local_time(f"{EXPIRED_DATE} 23:59"))

        run_jobs()

        assert database.get(EmailLog, email_log.id) is None


def test_email_log_is_purged_after_90_days(database, clock, create_email_log, run_jobs):
    create_email_log(created_at=clock.now() - timedelta(days=91))
    recent = create_email_log(created_at=clock.now() - timedelta(days=89))

    run_jobs()

    assert database.scalars(select(EmailLog.id)) == [recent.id]


def test_old_email_with_an_attempt_left_is_kept(database, clock, create_email_log, run_jobs):
    email_log = create_email_log(
        created_at=clock.now() - timedelta(days=91),
        status=EmailStatus.FAILED,
        next_attempt_at=clock.now() + timedelta(minutes=1),
    )

    run_jobs()

    assert database.scalars(select(EmailLog.id)) == [email_log.id]


def test_pending_account_is_purged_after_7_days(database, clock, create_user, run_jobs):
    create_user(status=UserStatus.PENDING, created_at=clock.now() - timedelta(days=7))
    recent = create_user(status=UserStatus.PENDING, created_at=clock.now() - timedelta(days=6))

    run_jobs()

    assert database.scalars(select(User.id)) == [recent.id]


def test_old_pending_account_with_a_recent_session_is_kept(
    database, create_user, create_client, run_jobs
):
    user = create_user(status=UserStatus.PENDING, created_at=YEAR_START)
    create_client(user)

    run_jobs()

    assert database.scalars(select(User.id)) == [user.id]


@pytest.mark.parametrize("status", [UserStatus.ACTIVE, UserStatus.DISABLED])
def test_unused_verified_account_is_kept(database, create_user, run_jobs, status):
    user = create_user(status=status, created_at=YEAR_START)

    run_jobs()

    assert database.scalars(select(User.id)) == [user.id]
