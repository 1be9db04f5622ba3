import click

from gatepost.cli.errors import report_errors
from gatepost.core.database import migrate_database
from gatepost.core.settings import DatabaseSettings


@click.command("migrate")
@report_errors()
def migrate_command() -> None:
    """Apply the migrations that the database lacks."""
    migrate_database(DatabaseSettings().database_url)
    click.echo("The database schema is up to date.")
