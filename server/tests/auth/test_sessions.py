from datetime import timedelta
from hashlib import sha256

from sqlalchemy import select

from pindesk.models import UserSession, UserStatus
from tests.auth.api import post_sign_in


def test_request_without_a_token_is_unauthenticated(client):
    response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_pending_user_is_forbidden_outside_verification(create_client, create_user):
    pending_client = create_client(create_user(status=UserStatus.PENDING))

    assert pending_client.get("/locations").status_code == 403


def test_token_is_stored_hashed(client, employee, database):
    token = post_sign_in(client).json()["token"]

    assert database.scalar(select(UserSession.token_hash)) == sha256(token.encode()).hexdigest()


def test_sign_out_ends_the_session(employee_client):
    employee_client.post("/auth/logout")

    assert employee_client.get("/me").status_code == 401


def test_session_expires_after_thirty_days_without_use(employee_client, clock):
    clock.advance(timedelta(days=30))

    assert employee_client.get("/me").status_code == 401


def test_use_extends_the_session(employee_client, clock):
    clock.advance(timedelta(days=29))
    employee_client.get("/settings")
    clock.advance(timedelta(days=29))

    assert employee_client.get("/locations").status_code == 200
