import click

from gatepost.cli.database import migrate_command
from gatepost.cli.estates import create_estate_command

main = click.Group(
    help="Administer the Gatepost database at DATABASE_URL.",
    commands=[migrate_command, create_estate_command],
)
