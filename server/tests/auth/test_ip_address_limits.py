import pytest
from sqlalchemy import insert

from pindesk.auth.password_changes import RESET_LIMIT_PER_IP_ADDRESS
from pindesk.auth.sign_in import FAILED_SIGN_IN_LIMIT_PER_IP_ADDRESS
from pindesk.models import RateLimitEvent
from tests.auth.api import post_reset_request, post_sign_in

OFFICE_IP_ADDRESS = "192.0.2.10"


@pytest.fixture
def office_client(create_client, database, clock, employee):
    """A client whose IP address has used each limit 499 times."""
    for limit in (FAILED_SIGN_IN_LIMIT_PER_IP_ADDRESS, RESET_LIMIT_PER_IP_ADDRESS):
        event = {
            "key_hash": limit.hash_key(OFFICE_IP_ADDRESS),
            "expires_at": clock.now() + limit.window,
        }
        database.execute(insert(RateLimitEvent), [event] * 499)
    return create_client(ip_address=OFFICE_IP_ADDRESS)


def test_500_failed_sign_ins_block_the_ip_address_for_fifteen_minutes(office_client):
    post_sign_in(office_client, email="nobody@example.com")

    response = post_sign_in(office_client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_other_ip_addresses_can_still_sign_in(office_client, client):
    post_sign_in(office_client, email="nobody@example.com")

    assert post_sign_in(client).status_code == 200


def test_successful_sign_ins_do_not_count(office_client):
    assert [post_sign_in(office_client).status_code for _ in range(2)] == [200, 200]


def test_ip_address_gets_500_reset_requests_an_hour(office_client):
    post_reset_request(office_client, email="nobody@example.com")

    response = post_reset_request(office_client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
