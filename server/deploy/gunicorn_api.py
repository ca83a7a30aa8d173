"""Gunicorn settings of the API. Command-line options and `GUNICORN_CMD_ARGS` override them."""

import gc
import os

wsgi_app = "wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY") or 4)
# Keep `DATABASE_POOL_SIZE` at or above this, so that no request waits for a connection.
threads = 4
# The workers share the memory of the imported modules.
preload_app = True
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
control_socket_disable = True


def pre_fork(server: object, worker: object) -> None:
    """Exempt the preloaded objects from garbage collection, whose scan would stall a request."""
    gc.freeze()
