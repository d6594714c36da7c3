"""The seeded office that generated requests run against."""

from uuid import uuid4

import pytest

from pindesk.auth.links import create_link_token
from pindesk.auth.otp import replace_otp_session
from pindesk.models import LinkPurpose, UserStatus
from tests.defaults import PASSWORD, TODAY, TOMORROW
from tests.locations.plan_samples import encode_image

PENDING_USER_PATHS = ("/auth/otp", "/auth/email", "/auth/mobile")
DESK_VALUES = {"label": "B-01", "x": 0.25, "y": 0.75, "amenities": ["monitor"]}
# A valid value for each request field that needs no seeded row.
CONSTANT_VALUES = {
    **DESK_VALUES,
    **dict.fromkeys(["active", "enabled", "visibleToColleagues"], True),
    **dict.fromkeys(["name", "city", "reason", "search"], "Zoë"),
    **dict.fromkeys(["password", "currentPassword", "newPassword"], PASSWORD),
    **dict.fromkeys(["date", "startDate", "endDate"], TODAY),
    **dict.fromkeys(["start", "openTime"], "10:00"),
    **dict.fromkeys(["end", "closeTime"], "16:00"),
    **dict.fromkeys(["horizonDays", "retentionDays", "maxDesksPerBooking", "order"], 30),
    **dict.fromkeys(["minBookingMinutes", "checkInBeforeMin", "checkInAfterMin"], 30),
    "allowedDomains": ["example.com"],
    "bookableWeekdays": [1, 2],
    "cursor": "",
    "dates": [TOMORROW],
    "desks": [DESK_VALUES],
    "email": "ann@example.com",
    "file": encode_image(mode="RGB", size=(300, 200)),
    "mobile": "+447700900500",
    "role": "employee",
    "segment": "upcoming",
    "status": "active",
    "timezone": "Europe/London",
}


@pytest.fixture
def caller(operation, admin, employee, create_user):
    """The least privileged user who may call `operation`."""
    if operation.path.startswith(PENDING_USER_PATHS):
        return create_user(status=UserStatus.PENDING)
    return admin if operation.path.startswith("/admin") else employee


@pytest.fixture
def caller_client(create_client, caller):
    return create_client(caller)


@pytest.fixture
def seeded_values(
    database, clock, update_settings, caller, create_user, create_booking, location, desk, plan_hash
):
    """The ids and secrets that take a request past the look-ups."""
    update_settings(check_in_before_min=240)
    colleague = create_user(visible_to_colleagues=True)
    is_pending = caller.status == UserStatus.PENDING
    purpose = LinkPurpose.EMAIL_VERIFICATION if is_pending else LinkPurpose.PASSWORD_RESET
    return {
        "bookingId": create_booking(desk=desk, user=caller).id,
        "code": database.run(replace_otp_session, user=caller, now=clock.now()),
        "colleagueId": colleague.id,
        "deskId": desk.id,
        "deskIds": [desk.id],
        "floorId": desk.floor_id,
        "locationId": location.id,
        "planHash": plan_hash,
        "qrToken": desk.qr_token,
        "token": database.run_sync(
            create_link_token, user_id=caller.id, purpose=purpose, now=clock.now()
        ),
        "userId": colleague.id,
    }


@pytest.fixture
def valid_request(operation, seeded_values):
    return operation.build_request(
        CONSTANT_VALUES | seeded_values | {"id": uuid4(), "groupId": uuid4()}
    )
