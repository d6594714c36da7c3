"""The production log format: one stream on standard error, with request ids and UTC times."""

import logging
import re
from contextvars import ContextVar
from datetime import UTC, datetime

# PostgreSQL quotes a rejected row, which can hold a link token, in an error's DETAIL line.
DATABASE_DETAIL_PATTERN = re.compile(r"DETAIL: .*")

current_request_id: ContextVar[str] = ContextVar("request_id", default="-")


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        timestamp = datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds")
        message = DATABASE_DETAIL_PATTERN.sub("DETAIL: [redacted]", super().format(record))
        return (
            f"{timestamp} {record.levelname} pid={record.process} "
            f"request_id={current_request_id.get()} {message}"
        )


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": LogFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    # At INFO, the HTTP client logs SMS_GATEWAY_URL, which can hold a key.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"pindesk": {"level": "INFO"}, "uvicorn.error": {"level": "INFO"}},
}
