"""Gunicorn settings of `/live/stream`, where an open stream costs a greenlet, not a thread."""

# Not preloaded: gevent must patch the standard library before the application is imported.
wsgi_app = "wsgi:app"
bind = "127.0.0.1:8001"
worker_class = "gevent"
workers = 1
# Equal to the event subscriber's `MAX_SUBSCRIPTION_COUNT`.
worker_connections = 2000
# A stream does not finish while the server waits for it, and the app reconnects by itself.
graceful_timeout = 1
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Make psycopg2 wait through the patched `select`, so that a query stalls no other stream."""
    from psycopg2.extensions import set_wait_callback
    from psycopg2.extras import wait_select

    set_wait_callback(wait_select)
