"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import sys

from redis import Redis, RedisError

from dev.app import app, settings
from dev.databases import PrerequisiteError, create_database_if_absent
from dev.seed.history import seed_demo_organisation
from vereda.migration import upgrade_database

REDIS_CONNECT_TIMEOUT_SECONDS = 3


def require_redis() -> None:
    url = settings.redis_url.get_secret_value()
    try:
        with Redis.from_url(url, socket_connect_timeout=REDIS_CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        raise PrerequisiteError(
            f"Redis is not reachable ({error}). Start it, or set REDIS_URL."
        ) from error


def prepare_database() -> None:
    create_database_if_absent(settings.sqlalchemy_url)
    print(f"Migrating and seeding the database {settings.sqlalchemy_url.database}.", flush=True)
    with app.app_context():
        upgrade_database()
        seed_demo_organisation()


if __name__ == "__main__":
    try:
        require_redis()
        prepare_database()
    except PrerequisiteError as error:
        sys.exit(str(error))
