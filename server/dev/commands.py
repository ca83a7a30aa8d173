"""Developer commands, run as `flask --app dev.app <command>`."""

import json

import click
from alembic import command
from apiflask import APIFlask

from dev.seed.command import run_seed
from dev.settings import SERVER_DIRECTORY
from vereda.migration import create_alembic_config
from vereda.openapi import build_openapi_document


def register_development_commands(app: APIFlask) -> None:
    app.cli.add_command(run_seed)

    @app.cli.command("write-openapi")
    def write_openapi() -> None:
        """Write openapi.json from the views and schemas."""
        document = json.dumps(build_openapi_document(app), indent=2)
        (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n")

    @app.cli.command("create-migration")
    @click.argument("message")
    def create_migration(message: str) -> None:
        """Generate a migration from the difference between the models and the database."""
        command.revision(create_alembic_config(), message=message, autogenerate=True)
