"""Alembic environment. It runs inside a Flask application context and uses that app's database."""

from alembic import context
from geoalchemy2 import alembic_helpers

from vereda.database import DISABLE_STATEMENT_TIMEOUT, db
from vereda.models.base import Base

with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.execute(DISABLE_STATEMENT_TIMEOUT)
        context.run_migrations()
