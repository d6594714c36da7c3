import asyncio
from typing import Annotated

import typer

from pindesk.cli_errors import exit_on_expected_error
from pindesk.clock import SystemClock
from pindesk.config import Config, DatabaseConfig
from pindesk.database import create_engine, create_session_factory
from pindesk.migration import migrate_database, validate_schema_revision
from pindesk.production import run_server
from pindesk.users.admin_creation import AdminDetails, create_admin_user

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

PromptedText = Annotated[str, typer.Option(prompt=True)]
PromptedPassword = Annotated[
    str,
    typer.Option(envvar="ADMIN_PASSWORD", prompt=True, hide_input=True, confirmation_prompt=True),
]


@app.callback()
def main() -> None:
    """Administer a Pindesk server."""


@app.command("migrate")
def apply_migrations() -> None:
    """Bring the schema of the database at DATABASE_URL up to date."""
    with exit_on_expected_error():
        migrate_database(DatabaseConfig())
    typer.echo("The database schema is up to date.")


async def save_admin(config: DatabaseConfig, details: AdminDetails) -> None:
    engine = create_engine(config)
    try:
        async with create_session_factory(engine).begin() as session:
            await create_admin_user(session, details=details, now=SystemClock().now())
    finally:
        await engine.dispose()


@app.command()
def create_admin(
    name: PromptedText,
    email: PromptedText,
    mobile: PromptedText,
    password: PromptedPassword,
    domain: Annotated[str | None, typer.Option(help="An email domain that may register.")] = None,
    timezone: Annotated[str | None, typer.Option(help="Such as Europe/London.")] = None,
) -> None:
    """Create an active administrator. The first one needs --domain and --timezone."""
    with exit_on_expected_error():
        details = AdminDetails(
            name=name,
            email=email,
            mobile=mobile,
            password=password,
            domain=domain,
            timezone=timezone,
        )
        asyncio.run(save_admin(DatabaseConfig(), details))
    typer.echo(f"Created the administrator {details.email}.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT", min=1, max=65535)] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", envvar="API_WORKERS", min=1)] = 1,
) -> None:
    """Run the API and its background jobs."""
    # Each worker reads the configuration again; this reports a bad one once, before they start.
    with exit_on_expected_error():
        config = Config()
        validate_schema_revision(config)
    run_server(config, host=host, port=port, worker_count=worker_count)
