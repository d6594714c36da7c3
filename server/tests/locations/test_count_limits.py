from uuid import uuid4

import pytest

from pindesk.locations import count_limits
from tests.bookings.api import get_error
from tests.locations.admin_api import list_desk_labels, post_desk


@pytest.fixture(autouse=True)
def limits_of_one(monkeypatch):
    for name in ("MAX_LOCATIONS", "MAX_FLOORS_PER_LOCATION", "MAX_DESKS_PER_FLOOR"):
        monkeypatch.setattr(count_limits, name, 1)


def test_location_past_the_limit_is_refused(admin_client, location):
    response = admin_client.post("/admin/locations", json={"name": "Annex", "city": "Bonn"})

    assert get_error(response) == (409, "tooManyLocations")


def test_floor_past_the_limit_is_refused(admin_client, location, floor):
    response = admin_client.post(f"/admin/locations/{location.id}/floors", json={"name": "Roof"})

    assert get_error(response) == (409, "tooManyFloors")


def test_desk_past_the_limit_is_refused(admin_client, floor, desk):
    response = post_desk(admin_client, floor=floor)

    assert get_error(response) == (409, "tooManyFloorDesks")
    assert list_desk_labels(admin_client, floor=floor) == ["A-01"]


def test_deleted_desk_does_not_count(admin_client, floor, desk):
    admin_client.delete(f"/admin/desks/{desk.id}")

    assert post_desk(admin_client, floor=floor).status_code == 201


def test_retry_of_the_last_allowed_desk_succeeds(admin_client, floor):
    desk_id = str(uuid4())
    post_desk(admin_client, floor=floor, id=desk_id)

    assert post_desk(admin_client, floor=floor, id=desk_id).status_code == 201
