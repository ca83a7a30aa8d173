"""Resets PostgreSQL and Redis between tests."""

import time

from redis import Redis
from sqlalchemy import inspect, text

from dev.seed.history import seed_demo_organisation
from dev.seed.uploads import freeze_clock
from vereda.clock import get_current_time
from vereda.config import Settings
from vereda.database import db
from vereda.models.base import Base

SNAPSHOT_SCHEMA = "demo_snapshot"
POLL_INTERVAL_SECONDS = 0.02

_SELECT_OTHER_LOCK = text("""
    SELECT true FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
    WHERE datname = current_database() AND pid <> pg_backend_pid() LIMIT 1
""")


def delete_all_rows() -> None:
    # TRUNCATE could deadlock with a request or task that the previous test left running.
    while db.session.scalar(_SELECT_OTHER_LOCK):
        time.sleep(POLL_INTERVAL_SECONDS)
    db.session.execute(text(f"TRUNCATE {', '.join(_list_quoted_table_names())}"))


def load_demo_rows() -> None:
    """Fill the empty tables. Seeding takes seconds, so later calls copy the first call's rows."""
    if inspect(db.session.connection()).has_schema(SNAPSHOT_SCHEMA):
        _execute_per_table("INSERT INTO {table} TABLE {schema}.{table}")
        return
    with freeze_clock(get_current_time()):
        seed_demo_organisation()
    db.session.execute(text(f"CREATE SCHEMA {SNAPSHOT_SCHEMA}"))
    _execute_per_table("CREATE UNLOGGED TABLE {schema}.{table} AS TABLE {table}")


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
        for key in redis.scan_iter(f"*{settings.redis_prefix}*", count=1000):
            redis.delete(key)


def _list_quoted_table_names() -> list[str]:
    """A referenced table precedes the tables that reference it."""
    return [f'"{table.name}"' for table in Base.metadata.sorted_tables]


def _execute_per_table(statement_template: str) -> None:
    for table in _list_quoted_table_names():
        db.session.execute(text(statement_template.format(schema=SNAPSHOT_SCHEMA, table=table)))
