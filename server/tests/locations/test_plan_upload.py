from io import BytesIO

import pytest
from PIL import Image

from pindesk.locations import worker_processes
from tests.bookings.api import get_error
from tests.locations.admin_api import list_floors
from tests.locations.plan_samples import encode_image, read_sample

MEGABYTE = 1024 * 1024
SMALL_PLAN = encode_image(mode="RGB", size=(300, 200))


def put_plan(client, *, floor, content):
    return client.put(f"/admin/floors/{floor.id}/plan", files={"file": ("plan.png", content)})


def test_uploaded_plan_is_served_to_employees(admin_client, employee_client, floor):
    image_url = put_plan(admin_client, floor=floor, content=SMALL_PLAN).json()["planImageUrl"]

    assert Image.open(BytesIO(employee_client.get(image_url).content)).size == (300, 200)


def test_file_of_exactly_25_megabytes_is_accepted(admin_client, floor):
    response = put_plan(admin_client, floor=floor, content=SMALL_PLAN.ljust(25 * MEGABYTE))

    assert response.status_code == 200


@pytest.mark.parametrize("byte_count", [25 * MEGABYTE + 1, 30 * MEGABYTE])
def test_file_over_25_megabytes_is_refused(admin_client, floor, byte_count):
    response = put_plan(admin_client, floor=floor, content=SMALL_PLAN.ljust(byte_count))

    assert get_error(response) == (413, "payloadTooLarge")


def test_oversized_body_is_refused_by_its_content_length_alone(admin_client, floor):
    response = admin_client.put(
        f"/admin/floors/{floor.id}/plan",
        files={"file": SMALL_PLAN},
        headers={"Content-Length": str(30 * MEGABYTE)},
    )

    assert get_error(response) == (413, "payloadTooLarge")


def test_image_over_100_megapixels_is_refused(admin_client, floor):
    content = encode_image(mode="1", size=(20_000, 20_000))

    response = put_plan(admin_client, floor=floor, content=content)

    assert get_error(response) == (422, "planTooManyPixels")


def test_conversion_timeout_is_reported(admin_client, floor, monkeypatch):
    monkeypatch.setattr(worker_processes, "WORKER_TIMEOUT_SECONDS", 0)

    response = put_plan(admin_client, floor=floor, content=SMALL_PLAN)

    assert get_error(response) == (422, "planTooComplex")


def test_failed_upload_keeps_the_previous_plan(admin_client, floor):
    image_url = put_plan(admin_client, floor=floor, content=SMALL_PLAN).json()["planImageUrl"]

    put_plan(admin_client, floor=floor, content=read_sample("truncated.jpg"))

    assert list_floors(admin_client)[0]["planImageUrl"] == image_url


def test_new_plan_keeps_the_desks_and_their_tokens(admin_client, floor, desk):
    put_plan(admin_client, floor=floor, content=SMALL_PLAN).raise_for_status()

    [listed_desk] = admin_client.get(f"/admin/floors/{floor.id}/desks").json()

    assert listed_desk["qrToken"] == desk.qr_token
