"""Creates and drops the databases of development, tests and benchmarks."""

import getpass

from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError


class PrerequisiteError(Exception):
    """A service is missing or not set up. The message is one line that ends with the remedy."""


def create_database_if_absent(url: URL) -> None:
    try:
        with _connect_to_maintenance_database(url) as connection:
            _require_postgis(connection)
            _create_absent_database(connection, url)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise PrerequisiteError(
            f"PostgreSQL must be running, with a role that may create databases ({cause}). "
            "Create the role with: "
            f"sudo -u postgres createuser --superuser {url.username or getpass.getuser()}"
        ) from error


def drop_database(url: URL) -> None:
    with _connect_to_maintenance_database(url) as connection:
        name = _quote_database_name(connection, url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def _require_postgis(connection: Connection) -> None:
    statement = text("SELECT true FROM pg_available_extensions WHERE name = 'postgis'")
    if not connection.scalar(statement):
        raise PrerequisiteError("PostGIS is missing. Install it for this PostgreSQL version.")


def _create_absent_database(connection: Connection, url: URL) -> None:
    statement = text("SELECT true FROM pg_database WHERE datname = :name")
    if not connection.scalar(statement, {"name": url.database}):
        name = _quote_database_name(connection, url)
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def _connect_to_maintenance_database(url: URL) -> Connection:
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    return engine.connect()


def _quote_database_name(connection: Connection, url: URL) -> str:
    return connection.dialect.identifier_preparer.quote(str(url.database))
