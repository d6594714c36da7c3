import pytest
from sqlalchemy import select

from pindesk.models.weekday_change import WeekdayChange
from tests.bookings.api import get_error, list_own_bookings, post_bookings
from tests.concurrency import run_concurrently


@pytest.fixture
def patch_settings(admin_client):
    return lambda **body: admin_client.patch("/admin/settings", json=body)


def test_admin_reads_every_setting(admin_client):
    assert admin_client.get("/admin/settings").json() == {
        "allowedDomains": ["example.com"],
        "openTime": "08:00",
        "closeTime": "18:00",
        "bookableWeekdays": [1, 2, 3, 4, 5],
        "horizonDays": 14,
        "maxDesksPerBooking": 5,
        "minBookingMinutes": 30,
        "checkInBeforeMin": 15,
        "checkInAfterMin": 30,
        "timezone": "Europe/Berlin",
        "retentionDays": None,
    }


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_employee_is_forbidden(employee_client, method):
    assert employee_client.request(method, "/admin/settings", json={}).status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("allowedDomains", ["example.org"]),
        ("allowedDomains", []),
        ("openTime", "00:00"),
        ("closeTime", "23:45"),
        ("bookableWeekdays", [6, 7]),
        ("horizonDays", 365),
        ("maxDesksPerBooking", 1),
        ("minBookingMinutes", 600),
        ("checkInBeforeMin", 0),
        ("checkInAfterMin", 240),
        ("timezone", "America/Chicago"),
        ("timezone", "UTC"),
        ("retentionDays", 90),
    ],
)
def test_update_changes_only_the_given_field(admin_client, patch_settings, field, value):
    previous_settings = admin_client.get("/admin/settings").json()

    patch_settings(**{field: value})

    assert admin_client.get("/admin/settings").json() == previous_settings | {field: value}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("allowedDomains", ["example"], "invalidDomain"),
        ("allowedDomains", ["ann@example.com"], "invalidDomain"),
        ("allowedDomains", ["*.example.com"], "invalidDomain"),
        ("allowedDomains", ["https://example.com"], "invalidDomain"),
        ("openTime", "8am", "invalidTime"),
        ("openTime", "08:10", "invalidTimeStep"),
        ("closeTime", "08:00", "closeNotAfterOpen"),
        ("bookableWeekdays", [], "tooShort"),
        ("bookableWeekdays", [0], "greaterThanEqual"),
        ("horizonDays", 0, "greaterThanEqual"),
        ("horizonDays", 366, "lessThanEqual"),
        ("maxDesksPerBooking", 0, "greaterThanEqual"),
        ("minBookingMinutes", 20, "multipleOf"),
        ("minBookingMinutes", 615, "minBookingExceedsHours"),
        ("checkInBeforeMin", -5, "greaterThanEqual"),
        ("checkInAfterMin", 0, "greaterThanEqual"),
        ("timezone", "Europe/Atlantis", "unknownTimezone"),
        ("timezone", "CET", "unknownTimezone"),
        ("retentionDays", 0, "greaterThanEqual"),
    ],
)
def test_invalid_value_is_refused_at_its_field(patch_settings, field, value, expected_code):
    response = patch_settings(**{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


def test_refused_update_saves_no_field(admin_client, patch_settings):
    patch_settings(horizonDays=30, closeTime="07:00")

    assert admin_client.get("/admin/settings").json()["horizonDays"] == 14


def test_domains_are_normalized_and_deduplicated(patch_settings):
    response = patch_settings(allowedDomains=["@Example.COM ", "example.com", " Acme.co.uk"])

    assert response.json()["allowedDomains"] == ["acme.co.uk", "example.com"]


def test_weekdays_are_sorted_and_deduplicated(patch_settings):
    assert patch_settings(bookableWeekdays=[5, 1, 5]).json()["bookableWeekdays"] == [1, 5]


def test_previous_weekdays_are_kept_for_past_reports(database, patch_settings):
    patch_settings(bookableWeekdays=[1])

    assert database.scalar(select(WeekdayChange.previous_weekdays)) == [1, 2, 3, 4, 5]


def test_null_turns_retention_off(update_settings, patch_settings):
    update_settings(retention_days=90)

    assert patch_settings(retentionDays=None).json()["retentionDays"] is None


def test_omitted_retention_stays_on(update_settings, patch_settings):
    update_settings(retention_days=90)

    assert patch_settings(horizonDays=7).json()["retentionDays"] == 90


def test_changed_hours_apply_to_new_bookings(employee_client, desk, patch_settings):
    patch_settings(openTime="10:00")

    response = post_bookings(employee_client, desks=[desk], start="09:00")

    assert get_error(response) == (422, "outsideBookingHours")


def test_changed_hours_and_weekdays_cancel_no_booking(
    employee, employee_client, desk, create_booking, patch_settings
):
    create_booking(desk=desk, user=employee, start="09:00")

    patch_settings(openTime="10:00", bookableWeekdays=[2])

    assert [booking["status"] for booking in list_own_bookings(employee_client)] == ["booked"]


def test_changed_check_in_window_applies_to_existing_bookings(
    employee, employee_client, desk, create_booking, patch_settings
):
    create_booking(desk=desk, user=employee, start="09:00")

    patch_settings(checkInAfterMin=60)

    assert list_own_bookings(employee_client)[0]["checkInClosesAt"] == "2027-03-01T09:00:00Z"


def test_bookings_keep_their_wall_clock_times_in_a_new_timezone(
    employee, employee_client, desk, create_booking, patch_settings
):
    create_booking(desk=desk, user=employee, start="09:00")

    patch_settings(timezone="America/Chicago")

    [booking] = list_own_bookings(employee_client)
    assert (booking["start"], booking["checkInOpensAt"]) == ("09:00", "2027-03-01T14:45:00Z")


def test_concurrent_updates_cannot_combine_into_invalid_hours(patch_settings):
    responses = run_concurrently(
        lambda: patch_settings(openTime="15:00"), lambda: patch_settings(closeTime="12:00")
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
