from threading import Event

import pytest
from sqlalchemy import select

from pindesk.auth import passwords
from pindesk.models import User, UserStatus
from tests.auth.api import (
    NEW_PASSWORD,
    get_last_code,
    post_code,
    post_email_token,
    post_registration,
    post_reset,
    post_reset_request,
    post_sign_in,
)
from tests.bookings.api import get_error
from tests.concurrency import run_concurrently


def test_acceptance_check_1_disallowed_domain_creates_no_account(client, database):
    response = post_registration(client, email="ann@example.net")

    assert (response.status_code, response.json()["fields"]) == (422, {"email": "domainNotAllowed"})
    assert database.scalars(select(User)) == []


def test_acceptance_check_2_code_and_link_activate_the_account(
    pending_client, sms_sender, verification_token
):
    post_code(pending_client, get_last_code(sms_sender))
    post_email_token(pending_client, verification_token)

    assert pending_client.get("/me").json()["status"] == "active"


def test_link_before_code_activates_the_account(pending_client, sms_sender, verification_token):
    post_email_token(pending_client, verification_token)

    assert post_code(pending_client, get_last_code(sms_sender)).json()["status"] == "active"


def test_concurrent_verifications_send_one_welcome_email(
    pending_client, sms_sender, verification_token, run_jobs, smtp_sink
):
    run_concurrently(
        lambda: post_code(pending_client, get_last_code(sms_sender)),
        lambda: post_email_token(pending_client, verification_token),
    )
    run_jobs()

    assert [email.subject for email in smtp_sink.messages] == [
        "Verify your email for Pindesk",
        "Welcome to Pindesk",
    ]


def test_first_registrant_is_a_pending_employee(client):
    response = post_registration(client, role="admin", status="active")

    user = response.json()["user"]
    assert (response.status_code, user["role"], user["status"]) == (201, "employee", "pending")


@pytest.mark.parametrize(
    "domain", ["mail.example.com", "notexample.com", "example.com.example.net"]
)
def test_domain_must_match_exactly(client, domain):
    assert get_error(post_registration(client, email=f"ann@{domain}")) == (422, "domainNotAllowed")


@pytest.mark.parametrize(
    "mobile",
    [
        "+44 7700 900123",
        "+44-7700-900-123",
        " (+44) 7700 900123",
        "+44 (0)7700 900123",
        "\u202a+44\u00a07700\u2011900123\u202c",
    ],
)
def test_mobile_is_stored_as_e164(client, mobile):
    assert post_registration(client, mobile=mobile).json()["user"]["mobile"] == "+447700900123"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "  ", "stringTooShort"),
        ("email", "ann", "invalidEmail"),
        ("mobile", "07700 900123", "missingCountryCode"),
        ("mobile", "+44 77", "invalidMobile"),
        ("mobile", "+999 7700 900123", "invalidMobile"),
        ("mobile", "+1 555 0100", "invalidMobile"),
        ("mobile", "+44 7700 900123 ext 4", "invalidMobile"),
        ("password", "abcdef1", "stringTooShort"),
        ("password", "abcdefgh", "weakPassword"),
        ("password", "12345678", "weakPassword"),
        ("password", "a1" * 65, "stringTooLong"),
    ],
)
def test_invalid_input_is_reported_at_its_field(client, field, value, expected_code):
    assert post_registration(client, **{field: value}).json()["fields"] == {field: expected_code}


def test_email_in_any_case_is_one_account(client, read_link_token):
    post_registration(client, email="Ann@Example.com", password="first-password-1")
    post_email_token(client, read_link_token(), password="first-password-1")
    post_reset_request(client, "ann@example.com")
    post_reset(client, read_link_token())

    assert post_sign_in(client, email="ann@example.com", password=NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("domain", ["corp.local", "corp.test"])
def test_private_network_domain_can_register(client, update_settings, domain):
    update_settings(allowed_domains=[domain])

    assert post_registration(client, email=f"ann@{domain}").status_code == 201


def test_password_is_stored_as_an_argon2id_hash(client, database):
    post_registration(client)

    assert database.scalar(select(User.password_hash)).startswith("$argon2id$")


def test_accented_password_matches_in_either_unicode_form(client):
    post_registration(client, password="cafe\u0301-au-lait-1")

    response = post_sign_in(client, email="ann@example.com", password="caf\u00e9-au-lait-1")

    assert response.status_code == 200


def test_sign_in_resumes_a_pending_registration(client, pending_client, sms_sender):
    post_code(pending_client, get_last_code(sms_sender))

    user = post_sign_in(client, email="ann@example.com").json()["user"]

    assert (user["status"], user["mobileVerified"]) == ("pending", True)


def test_registering_again_ends_the_earlier_session(client, pending_client):
    post_registration(client)

    assert pending_client.get("/me").status_code == 401


def test_registering_again_voids_the_earlier_link(client, verification_token):
    post_registration(client, password=NEW_PASSWORD)

    response = post_email_token(client, verification_token, password=NEW_PASSWORD)

    assert get_error(response) == (422, "linkInvalid")


def test_verified_email_of_a_pending_account_is_taken(client, pending_client, verification_token):
    post_email_token(pending_client, verification_token)

    assert get_error(post_registration(client)) == (409, "emailTaken")


@pytest.mark.parametrize("status", [UserStatus.ACTIVE, UserStatus.DISABLED])
def test_email_of_an_existing_account_is_taken(client, create_user, status):
    create_user(email="ann@example.com", status=status)

    assert get_error(post_registration(client)) == (409, "emailTaken")


def test_concurrent_registrations_of_one_email_leave_one_account(client, database):
    responses = run_concurrently(*[lambda: post_registration(client)] * 4)

    assert {response.status_code for response in responses} == {201}
    assert database.scalars(select(User.email)) == ["ann@example.com"]


def test_sixth_registration_of_an_address_in_an_hour_is_refused(client):
    for index in range(5):
        post_registration(client, mobile=f"+44770090060{index}")

    response = post_registration(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


def test_password_hashing_does_not_block_other_requests(
    client, employee_client, config, monkeypatch
):
    hash_started, request_finished = Event(), Event()
    wait_results = []

    class BlockingHasher:
        def hash(self, _password):
            hash_started.set()
            wait_results.append(request_finished.wait(timeout=10))
            return "hash"

    def request_during_hash():
        hash_started.wait(timeout=10)
        employee_client.get("/me")
        request_finished.set()

    monkeypatch.setattr(passwords, "password_hasher", BlockingHasher())
    registrations = [lambda: post_registration(client)] * config.database_pool_size

    run_concurrently(request_during_hash, *registrations)

    assert set(wait_results) == {True}
