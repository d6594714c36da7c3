from datetime import timedelta

import pytest

from tests.auth.api import NEW_PASSWORD, post_sign_in
from tests.defaults import PASSWORD

PHONE_HEADERS = {"User-Agent": "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)"}


def submit_verification_form(client, token, password=PASSWORD):
    return client.post("/verify-email", data={"token": token, "password": password})


def submit_reset_form(client, token, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    data = {"token": token, "password": password, "confirmation": confirmation}
    return client.post("/reset-password", data=data)


def simulate_mail_scanner(client, url):
    for method in ["HEAD", "GET", "HEAD", "GET"]:
        client.request(method, url).raise_for_status()


def test_verification_link_survives_a_mail_scanner(client, pending_client, verification_token):
    simulate_mail_scanner(client, f"/verify-email?token={verification_token}")

    assert "Email verified" in submit_verification_form(client, verification_token).text


def test_fetching_the_verification_link_verifies_nothing(
    client, pending_client, verification_token
):
    simulate_mail_scanner(client, f"/verify-email?token={verification_token}")

    assert pending_client.get("/me").json()["emailVerified"] is False


def test_reset_link_survives_a_mail_scanner(client, reset_token):
    simulate_mail_scanner(client, f"/reset-password?token={reset_token}")

    submit_reset_form(client, reset_token)

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_phone_opens_the_app_at_once_and_by_a_button(client, verification_token):
    html = client.get(f"/verify-email?token={verification_token}", headers=PHONE_HEADERS).text

    assert f'content="0; url=pindesk://verify-email?token={verification_token}"' in html
    assert f'href="pindesk://verify-email?token={verification_token}"' in html


def test_computer_is_asked_for_the_password(client, verification_token):
    html = client.get(f"/verify-email?token={verification_token}").text

    assert "enter the password you chose" in html


def test_verification_form_reports_a_wrong_password(client, verification_token):
    response = submit_verification_form(client, verification_token, "wrong-password-1")

    assert "That isn’t the password you registered with." in response.text


def test_verification_form_says_how_long_a_rate_limit_lasts(client, verification_token):
    for _ in range(10):
        submit_verification_form(client, verification_token, "wrong-password-1")

    response = submit_verification_form(client, verification_token)

    assert "Too many attempts. Try again in 15 minutes." in response.text


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        ("short-1", "Use at least 8 characters."),
        ("a1" * 65, "Use at most 128 characters."),
        ("letters-only", "Include at least one letter and one digit."),
        ("another-password-3", "The two passwords don’t match."),
    ],
)
def test_reset_form_names_the_fault(client, reset_token, password, expected_message):
    assert expected_message in submit_reset_form(client, reset_token, password).text


def test_completed_reset_offers_the_app(client, reset_token):
    assert 'href="pindesk://open">Open Pindesk' in submit_reset_form(client, reset_token).text


def test_used_reset_link_says_so(client, reset_token):
    submit_reset_form(client, reset_token)

    assert "already been used" in submit_reset_form(client, reset_token).text


def test_used_verification_link_confirms_the_verification(client, verification_token):
    submit_verification_form(client, verification_token)

    assert "Your email is verified." in client.get(f"/verify-email?token={verification_token}").text


@pytest.fixture(params=["verification", "reset"])
def link_url(request):
    path = {"verification": "/verify-email", "reset": "/reset-password"}[request.param]
    return f"{path}?token={request.getfixturevalue(f'{request.param}_token')}"


def test_expired_link_says_so(client, link_url, clock):
    clock.advance(timedelta(hours=24))

    assert "This link has expired" in client.get(link_url).text


def test_truncated_link_says_that_it_does_not_work(client, link_url):
    assert "This link doesn’t work" in client.get(link_url[:-1]).text


def test_token_reaches_no_cache_or_referrer(client, link_url):
    headers = client.get(link_url).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_page_may_load_no_other_resource(client, link_url):
    assert client.get(link_url).headers["Content-Security-Policy"].startswith("default-src 'none';")
