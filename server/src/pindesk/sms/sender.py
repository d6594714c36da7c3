from typing import Protocol


class SmsDeliveryError(Exception):
    """The gateway refused the message or did not answer."""


class SmsSender(Protocol):
    async def send_message(self, *, to: str, text: str) -> None:
        """Send `text` to the E.164 number `to`, or raise `SmsDeliveryError`."""
