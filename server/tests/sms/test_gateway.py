import asyncio
import socket

import pytest

from dev.ports import LOOPBACK_HOST
from pindesk.sms.gateway import GatewaySmsSender
from pindesk.sms.sender import SmsDeliveryError


def send_message(url, **options):
    sender = GatewaySmsSender(url=url, token="gateway-token", **options)
    asyncio.run(sender.send_message(to="+447700900123", text="Code 481516"))


def get_socket_url(server_socket):
    return f"http://{LOOPBACK_HOST}:{server_socket.getsockname()[1]}"


def test_message_is_posted_as_json_with_the_bearer_token(sms_gateway):
    send_message(sms_gateway.url)

    assert sms_gateway.requests == [
        ("Bearer gateway-token", {"to": "+447700900123", "text": "Code 481516"})
    ]


@pytest.mark.parametrize("status_code", [302, 401, 500])
def test_refusal_reports_the_status_and_not_the_body(sms_gateway, status_code):
    sms_gateway.status_code = status_code

    with pytest.raises(SmsDeliveryError, match=f"^the gateway answered status={status_code}$"):
        send_message(sms_gateway.url)


def test_gateway_that_never_answers_times_out():
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        pytest.raises(SmsDeliveryError, match="TimeoutError"),
    ):
        send_message(get_socket_url(listener), timeout_seconds=0.1)


def test_refused_connection_is_a_delivery_error():
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))

        with pytest.raises(SmsDeliveryError, match="the gateway request failed"):
            send_message(get_socket_url(bound_socket))
