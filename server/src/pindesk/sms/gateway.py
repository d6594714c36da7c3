import asyncio

import httpx2

from pindesk.sms.sender import SmsDeliveryError

# Shorter than the app's 15 s request timeout, so that the user learns the cause.
GATEWAY_TIMEOUT_SECONDS = 10


class GatewaySmsSender:
    """POSTs `{"to": ..., "text": ...}` to the operator's gateway. Any 2xx status is a success."""

    def __init__(
        self, *, url: str, token: str, timeout_seconds: float = GATEWAY_TIMEOUT_SECONDS
    ) -> None:
        self._url = url
        self._headers = {"Authorization": f"Bearer {token}"}
        self._timeout_seconds = timeout_seconds
        # Loading the certificates for each message would block the event loop.
        self._ssl_context = httpx2.create_ssl_context()

    async def send_message(self, *, to: str, text: str) -> None:
        try:
            # The client's own timeout applies to each read, not to the whole request.
            async with (
                asyncio.timeout(self._timeout_seconds),
                httpx2.AsyncClient(verify=self._ssl_context, timeout=None) as client,
            ):
                response = await client.post(
                    self._url, headers=self._headers, json={"to": to, "text": text}
                )
        except (httpx2.HTTPError, TimeoutError) as error:
            raise SmsDeliveryError(f"the gateway request failed: {type(error).__name__}") from error
        # The body stays out of the message, because a gateway may echo the code.
        if not response.is_success:
            raise SmsDeliveryError(f"the gateway answered status={response.status_code}")
