"""A loopback SMTP server that records what it receives."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from functools import cached_property
from types import SimpleNamespace
from typing import Any, Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import LOOPBACK_HOST, find_free_port


@dataclass(frozen=True)
class RecordedEmail:
    to: str
    content: bytes
    monotonic_time: float = field(default_factory=time.monotonic)

    @cached_property
    def message(self) -> EmailMessage:
        return message_from_bytes(self.content, policy=policy.default)

    @cached_property
    def subject(self) -> str:
        return str(self.message["Subject"])

    @cached_property
    def text(self) -> str:
        return self._get_body("plain")

    @cached_property
    def html(self) -> str:
        return self._get_body("html")

    def _get_body(self, subtype: str) -> str:
        part = self.message.get_body((subtype,))
        return str(part.get_content()).replace("\r\n", "\n") if part else ""


class SmtpSink:
    """Set `is_failing` to refuse every message."""

    def __init__(self) -> None:
        self.messages: list[RecordedEmail] = []
        self.is_failing = False
        self.port = find_free_port()

    @contextmanager
    def listen(self, **server_options: Any) -> Iterator[Self]:
        """Serve from a thread. `server_options` are those of aiosmtpd's `Controller`."""
        # aiosmtpd looks its hooks up by name.
        handler = SimpleNamespace(handle_DATA=self._record_message)
        controller = Controller(
            handler, LOOPBACK_HOST, self.port, server_hostname="localhost", **server_options
        )
        controller.start()
        try:
            yield self
        finally:
            controller.stop()

    async def _record_message(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        if self.is_failing:
            return "451 Temporary failure"
        for recipient in envelope.rcpt_tos:
            self.messages.append(RecordedEmail(recipient, envelope.original_content or b""))
        return "250 OK"
