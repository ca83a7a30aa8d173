"""Applies the Alembic migrations to the current application's database."""

from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import inspect, text

from vereda.database import db

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def create_alembic_config() -> Config:
    return Config(toml_file=PYPROJECT_PATH)


def upgrade_database() -> None:
    command.upgrade(create_alembic_config(), "head")


def has_pending_migrations() -> bool:
    """An unknown revision is not pending: a newer release applied it during a rolling upgrade."""
    if not inspect(db.session.connection()).has_table("alembic_version"):
        return True
    revision = db.session.scalar(text("SELECT version_num FROM alembic_version"))
    return revision is None or revision in _list_superseded_revisions()


@cache
def _list_superseded_revisions() -> list[str]:
    scripts = ScriptDirectory.from_config(create_alembic_config()).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]
