from io import BytesIO

import pytest
from PIL import Image

from pindesk.locations.plan_encoding import EncodedPlan, create_thumbnail
from pindesk.locations.plan_images import save_plan


@pytest.fixture
def floor_with_plan(employee_client, database, floor):
    """The floor as the API returns it."""
    thumbnail = create_thumbnail(Image.new("RGB", (800, 600)))
    plan = EncodedPlan(b"content", "image/png", width=800, height=600, thumbnail=thumbnail)

    async def save(session):
        await save_plan(session, floor=await session.merge(floor), plan=plan)

    database.run(save)
    return employee_client.get("/locations").json()[0]["floors"][0]


def test_inactive_and_archived_locations_are_omitted(employee_client, create_location, clock):
    create_location(name="Open")
    create_location(name="Inactive", active=False)
    create_location(name="Archived", archived_at=clock.now())

    assert [location["name"] for location in employee_client.get("/locations").json()] == ["Open"]


def test_current_floors_are_listed_in_their_order(employee_client, create_floor, clock):
    create_floor(name="Attic", order=1)
    create_floor(name="Ground", order=0)
    create_floor(name="Archived", archived_at=clock.now())

    [location] = employee_client.get("/locations").json()

    assert [floor["name"] for floor in location["floors"]] == ["Ground", "Attic"]


def test_location_carries_its_closures_from_today_on(employee_client, create_closure):
    create_closure(date="2027-02-26", reason="Past")
    create_closure(date="2027-03-08", reason="Holiday")
    create_closure(date="2027-03-01", reason="Repairs")

    [location] = employee_client.get("/locations").json()

    assert [closure["reason"] for closure in location["closures"]] == ["Repairs", "Holiday"]


def test_plan_is_served_from_its_url(employee_client, floor_with_plan):
    response = employee_client.get(floor_with_plan["planImageUrl"])

    assert (response.headers["Content-Type"], response.content) == ("image/png", b"content")


def test_thumbnail_is_a_small_square(employee_client, floor_with_plan):
    response = employee_client.get(floor_with_plan["planThumbnailUrl"])

    assert Image.open(BytesIO(response.content)).size == (240, 240)


def test_plan_needs_a_session(client, floor_with_plan):
    assert client.get(floor_with_plan["planImageUrl"]).status_code == 401


def test_unknown_plan_is_not_found(employee_client):
    assert employee_client.get(f"/plans/{'0' * 64}").status_code == 404
