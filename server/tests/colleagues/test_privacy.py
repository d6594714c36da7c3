"""Calls every route of the OpenAPI file as an employee, so a new route is covered too."""

from collections import defaultdict
from uuid import uuid4

import pytest

from pindesk.models import FavoriteColleague
from tests.defaults import TODAY, parse_local_time

SESSION_ENDING_PATH = "/auth/logout"


@pytest.fixture
def find_disclosing_routes(app, employee_client, employee, desk, create_booking, database, clock):
    """Seat `user` at the desk, and return the routes whose response identifies them."""

    def find(user):
        clock.freeze(parse_local_time(f"{TODAY} 09:05"))
        booking = create_booking(desk=desk, user=user)
        database.add(FavoriteColleague(user_id=employee.id, colleague_id=user.id))
        path_values = defaultdict(
            uuid4,
            booking_id=booking.id,
            desk_id=desk.id,
            floor_id=booking.floor_id,
            location_id=booking.location_id,
        )
        values = {
            "date": TODAY,
            "dates": [TODAY],
            "start": "10:00",
            "end": "12:00",
            "deskIds": [str(desk.id)],
            "floorId": str(booking.floor_id),
            "locationId": str(booking.location_id),
            "groupId": str(booking.group_id),
            "qrToken": desk.qr_token,
        }
        disclosing_routes = set()
        for method, path in list_routes(app):
            response = employee_client.request(
                method, path.format_map(path_values), params=values, json=values
            )
            assert response.status_code != 401
            if any(
                value in response.text
                for value in (user.name, user.email, user.mobile, str(user.id))
            ):
                disclosing_routes.add(path)
        return disclosing_routes

    return find


def list_routes(app):
    paths = app.openapi()["paths"]
    return [
        (method, path) for path in paths if path != SESSION_ENDING_PATH for method in paths[path]
    ]


@pytest.mark.parametrize("visibility", [None, False])
def test_no_route_identifies_a_user_who_has_not_opted_in(
    find_disclosing_routes, create_user, visibility
):
    assert find_disclosing_routes(create_user(visible_to_colleagues=visibility)) == set()


def test_three_routes_identify_a_user_who_has_opted_in(find_disclosing_routes, create_user):
    assert find_disclosing_routes(create_user(visible_to_colleagues=True)) == {
        "/colleagues",
        "/colleagues/bookings",
        "/floors/{floor_id}/desks",
    }
