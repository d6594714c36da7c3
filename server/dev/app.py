from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import SettableClock
from dev.router import StandIns, router
from dev.sms_sender import RecordingSmsSender
from dev.smtp_sink import SmtpSink
from pindesk.app import create_app
from pindesk.config import Config

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_development_app(config: Config, smtp_sink: SmtpSink) -> FastAPI:
    """Return the production app with stand-ins, the /dev routes and CORS for the preview."""
    stand_ins = StandIns(SettableClock(), RecordingSmsSender(), smtp_sink)
    app = create_app(config, stand_ins.clock, stand_ins.sms_sender)
    app.state.stand_ins = stand_ins
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
