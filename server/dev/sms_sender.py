import time
from dataclasses import dataclass, field

from pindesk.sms.sender import SmsDeliveryError


@dataclass(frozen=True)
class RecordedSms:
    to: str
    text: str
    monotonic_time: float = field(default_factory=time.monotonic)


class RecordingSmsSender:
    """Records messages instead of sending them. Set `is_failing` to simulate an outage."""

    def __init__(self) -> None:
        self.messages: list[RecordedSms] = []
        self.is_failing = False

    async def send_message(self, *, to: str, text: str) -> None:
        if self.is_failing:
            raise SmsDeliveryError("is_failing is set")
        self.messages.append(RecordedSms(to=to, text=text))
