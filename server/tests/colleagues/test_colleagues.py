import pytest

from pindesk.models import BookingStatus
from tests.bookings.api import get_desk_availability
from tests.defaults import TODAY, TOMORROW


@pytest.fixture
def create_colleague(create_user):
    return lambda name: create_user(name=name, visible_to_colleagues=True)


@pytest.fixture
def list_colleague_bookings(employee_client, location):
    def send_request(**parameters):
        parameters |= {"date": TODAY, "locationId": str(location.id)}
        return employee_client.get("/colleagues/bookings", params=parameters)

    return send_request


def get_names(response):
    return [item["name"] for item in response.json()["items"]]


def test_visibility_is_unanswered_at_first(employee_client):
    assert employee_client.get("/me").json()["visibleToColleagues"] is None


@pytest.mark.parametrize(("is_visible", "expected_names"), [(True, ["Erin Meyer"]), (False, [])])
def test_visibility_answer_decides_whether_others_see_the_user(
    employee_client, admin_client, is_visible, expected_names
):
    employee_client.put("/me/visibility", json={"visibleToColleagues": not is_visible})

    employee_client.put("/me/visibility", json={"visibleToColleagues": is_visible})

    assert get_names(admin_client.get("/colleagues")) == expected_names


def test_user_is_not_their_own_colleague(employee_client):
    employee_client.put("/me/visibility", json={"visibleToColleagues": True})

    assert get_names(employee_client.get("/colleagues")) == []


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        (" zoe ", ["Zoë García"]),
        ("GARCÍA zo", ["Zoë García"]),
        ("o’n", ["Sam O'Neil"]),
        ("%", []),
        ("_", []),
    ],
)
def test_search_matches_names_as_typed(employee_client, create_colleague, search, expected_names):
    create_colleague("Zoë García")
    create_colleague("Sam O'Neil")

    response = employee_client.get("/colleagues", params={"search": search})

    assert get_names(response) == expected_names


def test_favorites_come_first_and_the_rest_by_name(employee_client, create_colleague):
    create_colleague("Finn")
    create_colleague("Émile")
    employee_client.put(f"/me/favorite-colleagues/{create_colleague('Tom').id}")

    assert get_names(employee_client.get("/colleagues")) == ["Tom", "Émile", "Finn"]


def test_favorite_can_be_removed(employee_client, create_colleague):
    path = f"/me/favorite-colleagues/{create_colleague('Tom').id}"
    employee_client.put(path)

    employee_client.delete(path)

    assert employee_client.get("/colleagues").json()["items"][0]["isFavorite"] is False


def test_cursor_continues_after_the_first_fifty(employee_client, create_colleague):
    for number in range(1, 52):
        create_colleague(f"Colleague {number:02}")
    cursor = employee_client.get("/colleagues").json()["nextCursor"]

    response = employee_client.get("/colleagues", params={"cursor": cursor})

    assert get_names(response) == ["Colleague 51"]


def test_colleague_with_two_desks_is_listed_once(
    list_colleague_bookings, create_colleague, create_desk, create_booking
):
    colleague = create_colleague("Tom")
    create_booking(desk=create_desk(), user=colleague, start="13:00")
    create_booking(desk=create_desk(), user=colleague, end="13:00")

    page = list_colleague_bookings().json()

    assert page["totalCount"] == 1
    assert [booking["deskLabel"] for booking in page["items"][0]["bookings"]] == ["A-02", "A-01"]


def test_only_active_bookings_of_the_date_and_location_are_listed(
    list_colleague_bookings,
    create_colleague,
    desk,
    create_location,
    create_floor,
    create_desk,
    create_booking,
):
    remote_desk = create_desk(floor=create_floor(location=create_location()))
    create_booking(desk=desk, user=create_colleague("Present"))
    create_booking(desk=desk, user=create_colleague("Tomorrow"), date=TOMORROW)
    create_booking(desk=desk, user=create_colleague("Absent"), status=BookingStatus.NO_SHOW)
    create_booking(desk=remote_desk, user=create_colleague("Elsewhere"))

    assert get_names(list_colleague_bookings()) == ["Present"]


def test_search_narrows_the_colleagues_with_bookings(
    list_colleague_bookings, create_colleague, create_desk, create_booking
):
    create_booking(desk=create_desk(), user=create_colleague("Tom"))
    create_booking(desk=create_desk(), user=create_colleague("Nadia"))

    assert get_names(list_colleague_bookings(search="nad")) == ["Nadia"]


def test_booked_desk_names_the_colleagues_in_the_time_window(
    employee_client, create_colleague, desk, create_booking
):
    create_booking(desk=desk, user=create_colleague("Tom"), end="13:00")
    create_booking(desk=desk, user=create_colleague("Nadia"), start="13:00")

    availability = get_desk_availability(employee_client, desk=desk, start="14:00")

    assert availability["colleagueNames"] == ["Nadia"]
