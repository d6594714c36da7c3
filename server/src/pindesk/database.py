from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from pindesk.config import DatabaseConfig

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# PostgreSQL then releases the locks of a process that is frozen or unreachable.
IDLE_TRANSACTION_TIMEOUT = "2min"

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(
    config: DatabaseConfig, *, statement_timeout_seconds: float | None = None
) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so that libpq parameters such as sslmode apply.
            "dsn": str(config.database_url),
            "timeout": CONNECT_TIMEOUT_SECONDS,
            # Enforced by the client, so that it also ends the wait for an unreachable server.
            "command_timeout": statement_timeout_seconds,
            "server_settings": {"idle_in_transaction_session_timeout": IDLE_TRANSACTION_TIMEOUT},
        },
        pool_size=config.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold personal data and link tokens, which must stay out of logged errors.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
