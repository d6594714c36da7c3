"""The development server: `python -m dev`."""

import asyncio
import sys

import uvicorn
from asyncpg import PostgresError
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from dev.app import create_development_app
from dev.config import create_local_config
from dev.databases import create_database_if_missing, get_database_url
from dev.ports import LOOPBACK_HOST
from dev.seed.database import prepare_sample_data
from dev.seed.users import load_accounts
from dev.smtp_sink import SmtpSink
from pindesk.config import Config
from pindesk.migration import migrate_database


class ServerOptions(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    api_host: str = LOOPBACK_HOST
    api_port: int = Field(default=8000, ge=1, le=65535)
    # The base of emailed links, if it differs from the address that the server listens on.
    public_url: str | None = None


def prepare_database(config: Config) -> None:
    database_url = str(config.database_url)
    try:
        asyncio.run(create_database_if_missing(database_url))
    except (OSError, PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)}: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL to its address."
        )
    migrate_database(config)
    asyncio.run(prepare_sample_data(config))


def print_addresses(public_url: str) -> None:
    print(f"API:            {public_url}")
    print(f"Emails and SMS: {public_url}/dev/inbox")
    print("Test logins:")
    for account in load_accounts():
        print(f"  {account.email:<26}{account.password:<16}{account.role}", flush=True)


def main() -> None:
    options = ServerOptions()
    public_url = options.public_url or f"http://{options.api_host}:{options.api_port}"
    with SmtpSink().listen() as smtp_sink:
        config = create_local_config(
            database_url=get_database_url(), smtp_port=smtp_sink.port, public_url=public_url
        )
        prepare_database(config)
        print_addresses(public_url)
        app = create_development_app(config, smtp_sink)
        uvicorn.run(app, host=options.api_host, port=options.api_port, access_log=False)


if __name__ == "__main__":
    main()
