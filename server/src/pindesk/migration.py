from io import StringIO

from alembic import command
from alembic.config import Config as AlembicConfig

from pindesk.config import DatabaseConfig


def create_alembic_config(config: DatabaseConfig) -> AlembicConfig:
    alembic_config = AlembicConfig(attributes={"database_config": config})
    alembic_config.set_main_option("script_location", "migrations:.")
    return alembic_config


def migrate_database(config: DatabaseConfig) -> None:
    """Apply the pending migrations. Starts its own event loop."""
    command.upgrade(create_alembic_config(config), "head")


def validate_schema_revision(config: DatabaseConfig) -> None:
    """Raise `CommandError` unless the database is at the latest revision."""
    alembic_config = create_alembic_config(config)
    alembic_config.stdout = StringIO()
    command.current(alembic_config, check_heads=True)
