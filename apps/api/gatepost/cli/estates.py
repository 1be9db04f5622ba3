from datetime import UTC, datetime

import click

from gatepost.cli.errors import report_errors
from gatepost.core.database import create_database_engine, create_session_factory, is_migrated
from gatepost.core.settings import DatabaseSettings
from gatepost.schemas.estate_setup import EstateSetup
from gatepost.services import estates


@click.command("create-estate")
@click.option("--name", required=True)
@click.option("--currency", required=True, help="ISO 4217 code, such as NGN.")
@click.option("--timezone", required=True, help="IANA name, such as Africa/Lagos.")
@click.option("--country", required=True, help="ISO 3166 code, such as NG.")
@click.option("--manager-name", required=True)
@click.option("--manager-email", required=True)
@report_errors()
def create_estate_command(**options: str) -> None:
    """Create an estate and its first manager."""
    setup = EstateSetup.model_validate(options)
    engine = create_database_engine(DatabaseSettings().database_url)
    with create_session_factory(engine).begin() as db:
        if not is_migrated(db.connection()):
            raise click.ClickException("the schema is out of date; run `gatepost migrate`")
        manager = estates.create_estate(db, setup, datetime.now(UTC))
    engine.dispose()
    click.echo(f"Created estate {manager.estate_id}. {setup.manager_email} can now sign in.")
