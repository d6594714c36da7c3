from io import StringIO

from alembic import command

from pindesk.config import DatabaseConfig
from pindesk.migration import create_alembic_config


def test_migrations_match_the_models(database_url):
    alembic_config = create_alembic_config(DatabaseConfig(database_url=database_url))
    alembic_config.stdout = StringIO()

    command.check(alembic_config)

    assert alembic_config.stdout.getvalue() == "No new upgrade operations detected.\n"
