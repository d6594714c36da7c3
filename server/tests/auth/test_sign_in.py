from datetime import timedelta

from pindesk.models import UserStatus
from tests.auth.api import post_sign_in


def test_sign_in_returns_a_token_for_the_user(client, employee):
    token = post_sign_in(client).json()["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["name"] == "Erin Meyer"


def test_email_is_trimmed_and_lower_cased(client, employee):
    assert post_sign_in(client, email=" Erin@Example.COM ").status_code == 200


def test_wrong_password_is_rejected(client, employee):
    response = post_sign_in(client, password="wrong-password-1")

    assert (response.status_code, response.json()["code"]) == (401, "invalidCredentials")


def test_unknown_email_is_rejected_like_a_wrong_password(client):
    response = post_sign_in(client, email="nobody@example.com")

    assert (response.status_code, response.json()["code"]) == (401, "invalidCredentials")


def test_disabled_user_cannot_sign_in(client, create_user):
    user = create_user(status=UserStatus.DISABLED)

    assert post_sign_in(client, email=user.email).json()["code"] == "accountDisabled"


def test_ten_failed_passwords_block_the_email_for_fifteen_minutes(client, employee):
    for _ in range(10):
        post_sign_in(client, password="wrong-password-1")

    response = post_sign_in(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_failed_passwords_expire_after_fifteen_minutes(client, employee, clock):
    for _ in range(10):
        post_sign_in(client, password="wrong-password-1")
    clock.advance(timedelta(minutes=15))

    assert post_sign_in(client).status_code == 200


def test_successful_sign_ins_are_not_limited(client, employee):
    assert {post_sign_in(client).status_code for _ in range(11)} == {200}
