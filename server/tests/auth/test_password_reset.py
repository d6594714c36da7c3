from datetime import timedelta

import pytest
from sqlalchemy import update

from pindesk.models import User, UserStatus
from tests.auth.api import NEW_PASSWORD, post_reset, post_reset_request, post_sign_in
from tests.bookings.api import get_error
from tests.concurrency import run_concurrently
from tests.defaults import PASSWORD

KNOWN_AND_UNKNOWN_EMAILS = ["erin@example.com", "nobody@example.com"]


def test_acceptance_check_3_only_the_new_password_signs_in(client, reset_token):
    post_reset(client, reset_token)

    assert post_sign_in(client, password=PASSWORD).status_code == 401
    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_sends_the_link_and_a_confirmation(client, reset_token, run_jobs, smtp_sink):
    post_reset(client, reset_token)
    run_jobs()

    assert [email.subject for email in smtp_sink.messages] == [
        "Reset your Pindesk password",
        "Your Pindesk password was changed",
    ]


@pytest.mark.parametrize("email", KNOWN_AND_UNKNOWN_EMAILS)
def test_second_request_within_sixty_seconds_is_refused(client, employee, email):
    assert [post_reset_request(client, email).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize("email", KNOWN_AND_UNKNOWN_EMAILS)
def test_sixth_request_waits_for_the_hour_to_end(client, employee, clock, email):
    for _ in range(5):
        post_reset_request(client, email)
        clock.advance(timedelta(seconds=60))

    assert post_reset_request(client, email).headers["Retry-After"] == "3300"


@pytest.mark.parametrize("status", [UserStatus.PENDING, UserStatus.DISABLED])
def test_unverified_or_disabled_account_gets_no_link(
    client, create_user, run_jobs, smtp_sink, status
):
    post_reset_request(client, create_user(status=status).email)
    run_jobs()

    assert smtp_sink.messages == []


def test_link_works_once_under_concurrent_use(client, reset_token):
    responses = run_concurrently(*[lambda: post_reset(client, reset_token)] * 3)

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


def test_reset_voids_the_other_reset_links(client, reset_token, clock, read_link_token):
    clock.advance(timedelta(seconds=60))
    post_reset_request(client)

    post_reset(client, read_link_token())

    assert get_error(post_reset(client, reset_token)) == (422, "linkUsed")


def test_link_expires_after_one_hour(client, reset_token, clock):
    clock.advance(timedelta(hours=1))

    assert get_error(post_reset(client, reset_token)) == (422, "linkExpired")


def test_link_stops_working_when_the_user_is_disabled(client, reset_token, database):
    database.execute(update(User).values(status=UserStatus.DISABLED))

    assert get_error(post_reset(client, reset_token)) == (422, "linkInvalid")


def test_verification_link_cannot_reset_a_password(client, verification_token):
    assert get_error(post_reset(client, verification_token)) == (422, "linkInvalid")


def test_weak_password_leaves_the_link_usable(client, reset_token):
    post_reset(client, reset_token, password="letters-only")

    assert post_reset(client, reset_token).status_code == 204


def test_reset_ends_all_sessions(client, employee_client, reset_token):
    post_reset(client, reset_token)

    assert employee_client.get("/me").status_code == 401


def test_reset_clears_the_failed_password_limit(client, reset_token):
    for _ in range(10):
        post_sign_in(client, password="wrong-password-1")

    post_reset(client, reset_token)

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200
