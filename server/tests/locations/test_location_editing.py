from uuid import uuid4

import pytest

from tests.bookings.api import get_refusal, list_own_bookings, post_booking
from tests.locations.admin_api import list_floors


def test_new_location_is_listed_for_employees(admin_client, employee_client):
    admin_client.post("/admin/locations", json={"name": " Seefeld ", "city": "Zürich"})

    [location] = employee_client.get("/locations").json()

    assert (location["name"], location["city"]) == ("Seefeld", "Zürich")


def test_repeated_location_id_keeps_one_location_with_the_latest_name(admin_client):
    body = {"id": str(uuid4()), "city": "Bonn"}
    admin_client.post("/admin/locations", json=body | {"name": "Anex"})

    admin_client.post("/admin/locations", json=body | {"name": "Annex"})

    assert [location["name"] for location in admin_client.get("/locations").json()] == ["Annex"]


def test_blank_location_name_is_refused(admin_client):
    response = admin_client.post("/admin/locations", json={"name": "  ", "city": "Berlin"})

    assert response.json()["fields"] == {"name": "stringTooShort"}


def test_location_update_keeps_the_omitted_fields(admin_client, location):
    body = admin_client.patch(f"/admin/locations/{location.id}", json={"city": "Bonn"}).json()

    assert (body["name"], body["city"], body["active"]) == ("Spree House", "Bonn", True)


def test_admin_list_includes_inactive_locations(admin_client, create_location):
    create_location(active=False)

    [location] = admin_client.get("/admin/locations").json()

    assert location["active"] is False


def test_desk_counts_leave_out_deleted_desks(admin_client, create_desk, clock):
    create_desk()
    create_desk(enabled=False)
    create_desk(enabled=False, archived_at=clock.now())

    [floor] = list_floors(admin_client)

    assert (floor["deskCount"], floor["disabledDeskCount"]) == (2, 1)


def test_deactivated_location_takes_no_booking(admin_client, employee_client, location, desk):
    admin_client.patch(f"/admin/locations/{location.id}", json={"active": False})

    assert get_refusal(post_booking(employee_client, desk=desk)) == (409, "locationInactive")


def test_deactivated_location_keeps_its_bookings(admin_client, employee_client, location, desk):
    post_booking(employee_client, desk=desk)

    admin_client.patch(f"/admin/locations/{location.id}", json={"active": False})

    assert [booking["status"] for booking in list_own_bookings(employee_client)] == ["booked"]


def test_new_floor_comes_last(admin_client, location, floor):
    admin_client.post(f"/admin/locations/{location.id}/floors", json={"name": "Attic"})

    assert [floor["name"] for floor in list_floors(admin_client)] == ["Floor 1", "Attic"]


def test_repeated_floor_id_keeps_one_floor_with_the_latest_name(admin_client, location):
    url, floor_id = f"/admin/locations/{location.id}/floors", str(uuid4())
    admin_client.post(url, json={"id": floor_id, "name": "Atic"})

    admin_client.post(url, json={"id": floor_id, "name": "Attic"})

    assert [floor["name"] for floor in list_floors(admin_client)] == ["Attic"]


def test_floor_id_of_another_location_is_refused(admin_client, floor, create_location):
    url = f"/admin/locations/{create_location().id}/floors"

    response = admin_client.post(url, json={"id": str(floor.id), "name": "Attic"})

    assert response.status_code == 404


def test_floor_is_renamed(admin_client, floor):
    admin_client.patch(f"/admin/floors/{floor.id}", json={"name": "Mezzanine"})

    assert [floor["name"] for floor in list_floors(admin_client)] == ["Mezzanine"]


@pytest.mark.parametrize(
    ("order", "expected_names"),
    [
        (0, ["Floor 2", "Floor 1", "Floor 3"]),
        (2, ["Floor 1", "Floor 3", "Floor 2"]),
        (200, ["Floor 1", "Floor 3", "Floor 2"]),
    ],
)
def test_moved_floor_shifts_the_others(admin_client, create_floor, order, expected_names):
    _, middle_floor, _ = create_floor(), create_floor(), create_floor()

    admin_client.patch(f"/admin/floors/{middle_floor.id}", json={"order": order})

    assert [floor["name"] for floor in list_floors(admin_client)] == expected_names
