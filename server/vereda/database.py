"""The database session and its transaction boundary.

A request or task is one transaction. Services flush and never commit: the boundary calls
`commit_transaction` on success, and closing the session rolls back otherwise.
"""

import logging
from collections.abc import Callable, Mapping
from typing import Any

from flask import Flask, current_app, g
from sqlalchemy import CursorResult, Engine, Executable, create_engine, text
from sqlalchemy.orm import Session

from vereda.config import Settings
from vereda.errors import ServiceUnavailableError
from vereda.models import import_all_models

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# A job reports its progress on a second connection.
POOL_OVERFLOW_COUNT = 1
# Either end drops a connection whose peer has vanished, which frees its thread and its locks.
KEEPALIVE_INTERVAL_SECONDS = 10
UNRESPONSIVE_PEER_TIMEOUT_MS = 60_000

# Lasts until the end of the transaction.
DISABLE_STATEMENT_TIMEOUT = text("SET LOCAL statement_timeout = 0")

logger = logging.getLogger(__name__)


class Database:
    """The current application's engine, and one session per application context."""

    @property
    def engine(self) -> Engine:
        engine: Engine = current_app.extensions["database_engine"]
        return engine

    @property
    def session(self) -> Session:
        session: Session | None = g.get("database_session")
        if session is None:
            session = g.database_session = Session(self.engine, expire_on_commit=False)
        return session


db = Database()


def init_database(app: Flask, settings: Settings) -> None:
    import_all_models()
    session_settings = {
        "timezone": "UTC",
        # JIT compilation takes longer than it saves on report queries.
        "jit": "off",
        "statement_timeout": f"{settings.database_statement_timeout_seconds}s",
        "tcp_keepalives_idle": KEEPALIVE_INTERVAL_SECONDS,
        "tcp_keepalives_interval": KEEPALIVE_INTERVAL_SECONDS,
        "tcp_user_timeout": UNRESPONSIVE_PEER_TIMEOUT_MS,
    }
    app.extensions["database_engine"] = create_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=POOL_OVERFLOW_COUNT,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Keeps positions and password hashes out of logged exceptions.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "keepalives_idle": KEEPALIVE_INTERVAL_SECONDS,
            "keepalives_interval": KEEPALIVE_INTERVAL_SECONDS,
            "tcp_user_timeout": UNRESPONSIVE_PEER_TIMEOUT_MS,
            "options": " ".join(f"-c {name}={value}" for name, value in session_settings.items()),
        },
    )
    app.teardown_appcontext(_close_session)


def _close_session(error: BaseException | None) -> None:
    if session := g.pop("database_session", None):
        session.close()


def execute_core_statement(
    statement: Executable, parameters: Mapping[str, Any]
) -> CursorResult[*tuple[Any, ...]]:
    """Flush the session, then run `statement` in its transaction without the ORM's overhead.

    For the statements of frequent requests that load no entity.
    """
    session = db.session
    session.flush()
    return session.connection().execute(statement, parameters)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a best-effort side effect. Its failure is logged and never fails the write."""
    db.session.info.setdefault("after_commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop("after_commit_callbacks", []):
        try:
            callback()
        except ServiceUnavailableError as error:
            logger.warning("An after-commit callback failed: %s", error)
        except Exception:
            logger.exception("An after-commit callback failed")


def release_connection() -> None:
    """End a transaction that has only read, so that slow I/O does not occupy a pooled connection.

    Loaded rows stay usable, and the next query starts a new transaction.
    """
    db.session.commit()
