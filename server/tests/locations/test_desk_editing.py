import re
from uuid import uuid4

import pytest

from tests.bookings.api import get_desk_availability, get_error
from tests.concurrency import run_concurrently
from tests.locations.admin_api import list_desk_labels, patch_desk, post_desk, post_desk_batch


def test_new_desk_has_a_token_without_look_alikes(admin_client, floor):
    desk = post_desk(admin_client, floor=floor).json()

    assert re.fullmatch("[^01OILUV]{16}", desk["qrToken"])


def test_employee_cannot_list_desk_tokens(employee_client, floor):
    response = employee_client.get(f"/admin/floors/{floor.id}/desks")

    assert get_error(response) == (403, "forbidden")


def test_label_is_unique_on_its_floor_ignoring_case(admin_client, floor, desk):
    response = post_desk(admin_client, floor=floor, label=" a-01 ")

    assert get_error(response) == (409, "deskLabelTaken")


def test_label_of_another_floor_is_accepted(admin_client, create_floor, desk):
    assert post_desk(admin_client, floor=create_floor(), label="A-01").status_code == 201


def test_label_of_a_deleted_desk_is_accepted(admin_client, floor, desk):
    admin_client.delete(f"/admin/desks/{desk.id}")

    assert post_desk(admin_client, floor=floor, label="A-01").status_code == 201


def test_concurrent_desks_with_one_label_give_one_desk(admin_client, floor):
    def create_desk():
        return post_desk(admin_client, floor=floor).status_code

    assert sorted(run_concurrently(create_desk, create_desk)) == [201, 409]


def test_repeated_request_returns_the_same_desk(admin_client, floor):
    desk_id = str(uuid4())
    first_desk = post_desk(admin_client, floor=floor, id=desk_id).json()

    assert post_desk(admin_client, floor=floor, id=desk_id).json() == first_desk


@pytest.mark.parametrize("x", [-0.01, 1.01, "NaN"])
def test_position_outside_the_plan_is_refused(admin_client, floor, x):
    assert get_error(post_desk(admin_client, floor=floor, x=x)) == (422, "validationFailed")


def test_desks_are_listed_in_natural_order(admin_client, floor):
    post_desk_batch(admin_client, floor=floor, labels=["A-10", "b-1", "7", "A-2"])

    assert list_desk_labels(admin_client, floor=floor) == ["7", "A-2", "A-10", "b-1"]


@pytest.mark.parametrize("labels", [["B-01", "A-01"], ["B-01", "b-01"]])
def test_batch_with_a_duplicate_label_adds_nothing(admin_client, floor, desk, labels):
    post_desk_batch(admin_client, floor=floor, labels=labels)

    assert list_desk_labels(admin_client, floor=floor) == ["A-01"]


def test_rename_to_a_used_label_is_refused(admin_client, desk, create_desk):
    response = patch_desk(admin_client, desk=create_desk(), label="a-01")

    assert get_error(response) == (409, "deskLabelTaken")


def test_moved_desk_shows_at_its_new_position(admin_client, employee_client, desk):
    patch_desk(admin_client, desk=desk, x=0, y=0.75)

    moved_desk = get_desk_availability(employee_client, desk=desk)

    assert (moved_desk["x"], moved_desk["y"]) == (0, 0.75)


def test_amenities_are_saved_without_duplicates(admin_client, employee_client, desk):
    patch_desk(admin_client, desk=desk, amenities=["window", "monitor", "window"])

    assert get_desk_availability(employee_client, desk=desk)["amenities"] == ["monitor", "window"]


def test_replaced_token_is_no_longer_recognised(admin_client, employee_client, desk):
    admin_client.post(f"/admin/desks/{desk.id}/qr-token")

    response = employee_client.post("/scan/checkin", json={"qrToken": desk.qr_token})

    assert get_error(response) == (422, "unknownDeskCode")
