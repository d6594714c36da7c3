import logging
import re
import time
from urllib.parse import quote
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pindesk.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")


def resolve_request_id(scope: Scope) -> str:
    """Return the client's request id if it is safe to log, and otherwise a new one."""
    request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else str(uuid4())


def log_request(scope: Scope, *, status_code: int | None, duration_seconds: float) -> None:
    """Omit the query string and any unrouted path: a link's token can be in either."""
    client_host, _ = scope["client"] or ("-", 0)
    logger.info(
        "client=%s method=%s path=%s status=%s duration=%.3fs",
        quote(client_host, safe=":"),
        scope["method"],
        quote(scope["path"]) if "route" in scope else "-",
        status_code,
        duration_seconds,
    )


class RequestLogMiddleware:
    """Gives each request an id, for its log records and its response, and logs its outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = resolve_request_id(scope)
        # Never reset: each request has its own task, in which Uvicorn logs an unhandled exception.
        current_request_id.set(request_id)
        status_code: int | None = None
        start_time = time.monotonic()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            duration_seconds = time.monotonic() - start_time
            log_request(scope, status_code=status_code, duration_seconds=duration_seconds)
