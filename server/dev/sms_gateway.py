"""A loopback HTTP server in the role of the operator's SMS gateway."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from dev.ports import LOOPBACK_HOST

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


class SmsGateway(ThreadingHTTPServer):
    """Records (authorization, body) in `requests`, and echoes the body with `status_code`."""

    def __init__(self) -> None:
        super().__init__((LOOPBACK_HOST, 0), GatewayHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}/messages"
        self.requests: list[tuple[str, dict[str, str]]] = []
        self.status_code: int = HTTPStatus.ACCEPTED


class GatewayHandler(BaseHTTPRequestHandler):
    server: SmsGateway

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append((self.headers["Authorization"], json.loads(body)))
        self.send_response_only(self.server.status_code)
        self.end_headers()
        self.wfile.write(body)


@contextmanager
def run_sms_gateway() -> Iterator[SmsGateway]:
    with SmsGateway() as gateway:
        Thread(target=gateway.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS]).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
