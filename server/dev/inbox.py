"""The captured emails and SMS messages."""

from pathlib import Path
from typing import Literal

from jinja2 import Template

from dev.sms_sender import RecordedSms, RecordingSmsSender
from dev.smtp_sink import RecordedEmail, SmtpSink
from pindesk.schemas import Schema

MAX_DISPLAYED_MESSAGES = 100
INBOX_TEMPLATE = Template(
    Path(__file__).with_name("inbox.html").read_text("utf-8"), autoescape=True
)


class Message(Schema):
    channel: Literal["email", "sms"]
    to: str
    subject: str
    text: str


def build_message(record: RecordedEmail | RecordedSms) -> Message:
    if isinstance(record, RecordedSms):
        return Message(channel="sms", to=record.to, subject="", text=record.text)
    return Message(channel="email", to=record.to, subject=record.subject, text=record.text)


def collect_messages(smtp_sink: SmtpSink, sms_sender: RecordingSmsSender) -> list[Message]:
    """Return the messages of both channels, oldest first."""
    records: list[RecordedEmail | RecordedSms] = [*smtp_sink.messages, *sms_sender.messages]
    records.sort(key=lambda record: record.monotonic_time)
    return [build_message(record) for record in records]


def render_inbox(messages: list[Message], *, recipient_filter: str) -> str:
    matches = [
        message for message in reversed(messages) if recipient_filter.strip().lower() in message.to
    ]
    return str(
        INBOX_TEMPLATE.render(
            messages=matches[:MAX_DISPLAYED_MESSAGES], recipient_filter=recipient_filter
        )
    )
