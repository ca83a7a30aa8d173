"""The database session and its transaction boundary.

A request or task is one transaction. Services flush and never commit: the boundary calls
`commit_transaction` on success, and closing the session rolls back otherwise.
"""

import logging
from collections.abc import Callable

from flask import Flask
from flask_sqlalchemy_lite import SQLAlchemy

from vereda.config import Settings
from vereda.models import import_all_models

CONNECT_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)

db = SQLAlchemy(session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    import_all_models()
    app.config["SQLALCHEMY_ENGINES"] = {
        "default": {
            "url": settings.sqlalchemy_url,
            "pool_pre_ping": True,
            # Keeps positions and password hashes out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                # JIT compilation takes longer than it saves on report queries.
                "options": "-c timezone=UTC -c jit=off",
            },
        }
    }
    db.init_app(app)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a best-effort side effect. Its failure is logged and never fails the write."""
    db.session.info.setdefault("after_commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop("after_commit_callbacks", []):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed")


def release_connection() -> None:
    """End a transaction that has only read, so that slow I/O does not occupy a pooled connection.

    Loaded rows stay usable, and the next query starts a new transaction.
    """
    db.session.commit()
