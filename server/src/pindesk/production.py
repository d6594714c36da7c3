import gc

import uvicorn
from starlette.types import ASGIApp

from pindesk.app import create_app
from pindesk.clock import SystemClock
from pindesk.config import Config
from pindesk.logs import LOG_CONFIG
from pindesk.request_log import RequestLogMiddleware
from pindesk.sms.gateway import GatewaySmsSender

SHUTDOWN_TIMEOUT_SECONDS = 20
# Uvicorn's default of 5 s kills a worker that is still importing its modules on a busy host.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60
# At Python's default of 700, one response about a large floor starts dozens of collections.
GC_ALLOCATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    """Exclude the modules and the application, which live until exit, from later collections."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_production_app() -> ASGIApp:
    config = Config()
    sms_sender = GatewaySmsSender(
        url=str(config.sms_gateway_url), token=config.sms_gateway_token.get_secret_value()
    )
    app = create_app(config, SystemClock(), sms_sender)
    configure_garbage_collector()
    # A middleware added with `add_middleware` would not see the response to an unhandled exception.
    return RequestLogMiddleware(app)


def run_server(config: Config, *, host: str, port: int, worker_count: int) -> None:
    """Serve until SIGTERM or SIGINT, then finish the requests and jobs in progress."""
    uvicorn.run(
        "pindesk.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=[str(network) for network in config.trusted_proxies],
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        server_header=False,
        log_config=LOG_CONFIG,
        # Uvicorn's access log and its WebSocket log include query strings, and so link tokens.
        access_log=False,
        ws="none",
    )
