import typer

from pindesk.config import DatabaseConfig
from pindesk.migration import migrate_database

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def main() -> None:
    """Administer a Pindesk server."""


@app.command()
def migrate() -> None:
    """Bring the schema of the database at DATABASE_URL up to date."""
    migrate_database(DatabaseConfig())
