"""Creates and drops the databases of development, tests and benchmarks."""

from sqlalchemy import URL, Connection, NullPool, create_engine, text


def create_database_if_absent(url: URL) -> None:
    with _connect_to_maintenance_database(url) as connection:
        exists = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"), {"name": url.database}
        )
        if not exists:
            name = _quote_database_name(connection, url)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(url: URL) -> None:
    with _connect_to_maintenance_database(url) as connection:
        name = _quote_database_name(connection, url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def _connect_to_maintenance_database(url: URL) -> Connection:
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    return engine.connect()


def _quote_database_name(connection: Connection, url: URL) -> str:
    return connection.dialect.identifier_preparer.quote(str(url.database))
