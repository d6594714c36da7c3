from fastapi import FastAPI

from pindesk.app import create_app
from pindesk.clock import SystemClock
from pindesk.config import Config
from pindesk.sms.gateway import GatewaySmsSender


def create_production_app() -> FastAPI:
    config = Config()
    sms_sender = GatewaySmsSender(
        url=str(config.sms_gateway_url), token=config.sms_gateway_token.get_secret_value()
    )
    return create_app(config, SystemClock(), sms_sender)
