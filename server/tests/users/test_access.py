from uuid import uuid4

import pytest
from sqlalchemy import select

from pindesk.models import Booking, BookingStatus, User, UserRole, UserStatus
from tests.bookings.api import get_error, post_bookings
from tests.concurrency import run_concurrently
from tests.defaults import PASSWORD


def patch_user(client, user, **body):
    return client.patch(f"/admin/users/{user.id}", json=body)


@pytest.fixture
def second_admin(create_user):
    return create_user(role=UserRole.ADMIN)


def test_employee_cannot_promote_themselves(employee, employee_client):
    assert patch_user(employee_client, employee, role="admin").status_code == 403


@pytest.mark.parametrize("role", ["admin", "employee"])
def test_unknown_user_is_not_found(admin_client, role):
    assert admin_client.patch(f"/admin/users/{uuid4()}", json={"role": role}).status_code == 404


def test_promotion_applies_to_an_open_session(admin_client, employee, employee_client):
    patch_user(admin_client, employee, role="admin")

    assert employee_client.get("/admin/settings").status_code == 200


def test_demotion_applies_to_an_open_session(admin_client, second_admin, create_client):
    second_client = create_client(second_admin)

    patch_user(admin_client, second_admin, role="employee")

    assert second_client.get("/admin/settings").status_code == 403


def test_unverified_user_cannot_be_promoted(admin_client, create_user):
    response = patch_user(admin_client, create_user(status=UserStatus.PENDING), role="admin")

    assert get_error(response) == (409, "unverifiedUserPromotion")


@pytest.mark.parametrize("body", [{"role": "employee"}, {"status": "disabled"}])
def test_last_active_admin_is_protected(admin, admin_client, create_user, body):
    create_user(role=UserRole.ADMIN, status=UserStatus.DISABLED)

    assert get_error(patch_user(admin_client, admin, **body)) == (409, "lastAdmin")


def test_disabled_users_token_is_refused(admin_client, employee, employee_client):
    patch_user(admin_client, employee, status="disabled")

    assert employee_client.get("/me").status_code == 401


def test_enabling_does_not_restore_old_sessions(admin_client, employee, employee_client):
    patch_user(admin_client, employee, status="disabled")

    patch_user(admin_client, employee, status="active")

    assert employee_client.get("/me").status_code == 401


def test_enabled_user_can_sign_in(admin_client, client, create_user):
    user = create_user(status=UserStatus.DISABLED)

    patch_user(admin_client, user, status="active")

    response = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
    assert response.json()["user"]["status"] == "active"


def test_enabling_does_not_skip_verification(admin_client, create_user):
    user = create_user(status=UserStatus.DISABLED, mobile_verified=False)

    assert patch_user(admin_client, user, status="active").json()["status"] == "pending"


def test_status_cannot_be_set_to_pending(admin_client, employee):
    assert patch_user(admin_client, employee, status="pending").status_code == 422


def test_disabling_cancels_only_that_users_bookings(
    admin_client, database, employee, desk, create_booking
):
    create_booking(desk=desk, user=employee, end="12:00")
    create_booking(desk=desk, start="12:00")

    patch_user(admin_client, employee, status="disabled")

    statuses = database.scalars(select(Booking.status).order_by(Booking.start))
    assert statuses == ["cancelled", "booked"]


@pytest.mark.parametrize("repetition", range(5))
def test_two_admins_demoting_each_other_leave_one_admin(
    admin, admin_client, second_admin, create_client, database, repetition
):
    second_client = create_client(second_admin)

    run_concurrently(
        lambda: patch_user(admin_client, second_admin, role="employee"),
        lambda: patch_user(second_client, admin, role="employee"),
    )

    assert sorted(database.scalars(select(User.role))) == ["admin", "employee"]


@pytest.mark.parametrize("repetition", range(5))
def test_user_disabled_while_booking_keeps_no_booking(
    admin_client, employee, employee_client, desk, database, repetition
):
    run_concurrently(
        lambda: post_bookings(employee_client, desks=[desk]),
        lambda: patch_user(admin_client, employee, status="disabled"),
    )

    assert database.scalars(select(Booking).where(Booking.status == BookingStatus.BOOKED)) == []
