"""Checks every route of the OpenAPI document, so that a new route is covered without an edit."""

import re
from uuid import uuid4

import pytest

from pindesk.app import create_api
from pindesk.models import UserRole, UserStatus

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/forgot",
    "POST /auth/login",
    "POST /auth/register",
    "POST /auth/reset",
    # Takes a session or the password, depending on the body.
    "POST /auth/email/verify",
}
PENDING_USER_ROUTES = {
    "GET /auth/verification",
    "GET /me",
    "POST /auth/email/resend",
    "POST /auth/logout",
    "POST /auth/otp/resend",
    "POST /auth/otp/verify",
    "PUT /auth/email",
    "PUT /auth/mobile",
}


@pytest.fixture(scope="module")
def routes():
    paths = create_api().openapi()["paths"]
    return {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}


@pytest.fixture
def find_routes_with_status(routes, create_client):
    def get_status(route, user):
        method, path = route.split()
        # Each request has its own session, because one of the routes signs out.
        return create_client(user).request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code

    return lambda status, *, user: {route for route in routes if get_status(route, user) == status}


def test_no_token_reaches_only_the_public_routes(routes, find_routes_with_status):
    assert routes - find_routes_with_status(401, user=None) == PUBLIC_ROUTES


def test_disabled_user_reaches_only_the_public_routes(routes, find_routes_with_status, create_user):
    user = create_user(status=UserStatus.DISABLED, role=UserRole.ADMIN)

    assert routes - find_routes_with_status(401, user=user) == PUBLIC_ROUTES


def test_pending_user_reaches_only_the_verification_routes(
    routes, find_routes_with_status, create_user
):
    user = create_user(status=UserStatus.PENDING, role=UserRole.ADMIN)

    assert routes - find_routes_with_status(403, user=user) == PUBLIC_ROUTES | PENDING_USER_ROUTES


def test_employee_is_refused_exactly_the_admin_routes(routes, find_routes_with_status, employee):
    admin_routes = {route for route in routes if " /admin/" in route}

    assert find_routes_with_status(403, user=employee) == admin_routes
