from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from pindesk.body_limit import BodyLimitMiddleware
from pindesk.clock import Clock
from pindesk.config import Config
from pindesk.context import AppContext
from pindesk.database import create_engine, create_session_factory
from pindesk.error_responses import ErrorResponse, register_error_handler
from pindesk.jobs import JobRunner
from pindesk.routers import ROUTERS
from pindesk.sms.sender import SmsSender


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the HTTP interface alone, which is enough to export the OpenAPI file."""
    app = FastAPI(
        title="Pindesk",
        version=version("pindesk"),
        lifespan=lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        telemetry={"auto_configure": False},
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(config: Config, clock: Clock, sms_sender: SmsSender) -> FastAPI:
    engine = create_engine(config, statement_timeout_seconds=config.database_timeout_seconds)
    context = AppContext(config, clock, sms_sender, create_session_factory(engine))
    job_runner = JobRunner(context)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(engine.dispose)
            if config.background_jobs_enabled:
                await stack.enter_async_context(job_runner.run_in_background())
            yield

    app = create_api(manage_lifespan)
    app.state.context = context
    app.state.job_runner = job_runner
    return app
