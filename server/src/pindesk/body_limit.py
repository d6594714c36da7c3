from http import HTTPStatus

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pindesk.error_responses import build_error_response
from pindesk.errors import PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, with an `ErrorResponse` in place of its plain-text 413.

    A route that takes uploads passes its own `max_body_size` to its decorator.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, max_body_size=DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            if not is_too_large:
                await send(message)

        await self._app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = PayloadTooLargeError("the request body exceeds the route's max_body_size")
            await build_error_response(error)(scope, receive, send)
