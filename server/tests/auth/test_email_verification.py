from datetime import timedelta
from hashlib import sha256

import pytest
from sqlalchemy import select

from pindesk.models import LinkToken, UserStatus
from tests.auth.api import post_email_token, post_registration
from tests.bookings.api import get_error
from tests.concurrency import run_concurrently
from tests.defaults import PASSWORD


def put_email(client, email="ann.weber@example.com"):
    return client.put("/auth/email", json={"email": email})


def test_email_links_to_the_verification_page(verification_token, smtp_sink):
    expected_url = f"https://pindesk.example.com/verify-email?token={verification_token}"

    assert f'href="{expected_url}"' in smtp_sink.messages[0].html


def test_markup_in_the_name_stays_text(client, run_jobs, smtp_sink):
    post_registration(client, name="Zoë <b>")
    run_jobs()

    assert "Hi Zoë &lt;b&gt;," in smtp_sink.messages[0].html


def test_token_is_stored_hashed(verification_token, database):
    expected_hash = sha256(verification_token.encode()).hexdigest()

    assert database.scalar(select(LinkToken.token_hash)) == expected_hash


def test_token_alone_does_not_verify(client, verification_token):
    assert post_email_token(client, verification_token).status_code == 401


def test_token_with_the_password_verifies(client, verification_token):
    response = post_email_token(client, verification_token, password=PASSWORD)

    assert response.json()["emailVerified"] is True


def test_token_with_a_wrong_password_is_refused(client, verification_token):
    response = post_email_token(client, verification_token, password="wrong-password-1")

    assert get_error(response) == (422, "wrongPassword")


def test_token_with_another_users_session_is_refused(employee_client, verification_token):
    response = post_email_token(employee_client, verification_token)

    assert get_error(response) == (403, "linkUserMismatch")


def test_link_works_once(pending_client, verification_token):
    post_email_token(pending_client, verification_token)

    assert get_error(post_email_token(pending_client, verification_token)) == (422, "linkUsed")


def test_link_expires_after_24_hours(pending_client, verification_token, clock):
    clock.advance(timedelta(hours=24))

    assert get_error(post_email_token(pending_client, verification_token)) == (422, "linkExpired")


def test_resend_within_sixty_seconds_is_refused(pending_client):
    response = pending_client.post("/auth/email/resend")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


def test_resent_link_verifies(pending_client, clock, read_link_token):
    clock.advance(timedelta(hours=25))

    pending_client.post("/auth/email/resend")

    assert post_email_token(pending_client, read_link_token()).status_code == 200


def test_earlier_link_survives_a_resend(pending_client, verification_token, clock):
    clock.advance(timedelta(seconds=60))

    pending_client.post("/auth/email/resend")

    assert post_email_token(pending_client, verification_token).status_code == 200


def test_corrected_email_gets_a_link_at_once(pending_client, run_jobs, smtp_sink):
    put_email(pending_client)
    run_jobs()

    assert smtp_sink.messages[-1].to == "ann.weber@example.com"


def test_correcting_the_email_voids_the_earlier_link(pending_client, verification_token):
    put_email(pending_client)

    assert get_error(post_email_token(pending_client, verification_token)) == (422, "linkInvalid")


def test_corrected_email_needs_an_allowed_domain(pending_client):
    assert get_error(put_email(pending_client, "ann@example.net")) == (422, "domainNotAllowed")


def test_corrected_email_cannot_be_a_colleagues(pending_client, employee):
    assert get_error(put_email(pending_client, employee.email)) == (409, "emailTaken")


def test_verified_email_cannot_be_replaced(pending_client, verification_token):
    post_email_token(pending_client, verification_token)

    assert get_error(put_email(pending_client)) == (409, "alreadyVerified")


@pytest.mark.parametrize("repetition", range(5))
def test_users_taking_each_others_email_do_not_deadlock(create_user, create_client, repetition):
    first, second = [create_user(status=UserStatus.PENDING) for _ in range(2)]
    first_client, second_client = create_client(first), create_client(second)

    responses = run_concurrently(
        lambda: first_client.put("/auth/email", json={"email": second.email}),
        lambda: second_client.put("/auth/email", json={"email": first.email}),
    )

    assert sorted(response.status_code for response in responses) == [200, 401]
