"""Operator commands, run as `flask <command>`."""

import click
from flask import Flask
from flask.cli import with_appcontext
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from vereda.database import commit_transaction
from vereda.error_handlers import convert_validation_error
from vereda.features.organisation.schemas import NewOrganisation
from vereda.features.organisation.service import create_organisation
from vereda.migration import upgrade_database


def register_commands(app: Flask) -> None:
    app.cli.add_command(run_migrate)
    app.cli.add_command(run_create_organisation)


@click.command("migrate")
@with_appcontext
def run_migrate() -> None:
    """Upgrade the database schema to the newest revision."""
    upgrade_database()
    click.echo("The database schema is up to date.")


@click.command("create-organisation")
@click.option("--name", required=True)
@click.option("--timezone", required=True, help="IANA name, such as America/Mexico_City.")
@click.option("--admin-name", required=True)
@click.option("--admin-email", required=True)
@click.password_option(help="The admin's password. Prompted for when omitted.")
@with_appcontext
def run_create_organisation(**options: str) -> None:
    """Create an empty organisation and its first admin."""
    try:
        payload = NewOrganisation.model_validate(options)
        admin = create_organisation(payload)
    except ValidationError as error:
        raise click.UsageError(convert_validation_error(error).message) from error
    except IntegrityError as error:
        raise click.UsageError(f"admin_email: {payload.admin_email} is already in use") from error
    commit_transaction()
    click.echo(f"Created organisation {admin.org_id} with admin {admin.email}.")
