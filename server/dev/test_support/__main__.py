"""Serves the API and runs a Celery worker on a temporary database, Redis prefix and port.

Prints the URLs of the API and the database as one JSON line, then runs until standard input closes,
so it also cleans up after a test runner that was killed.
"""

import json
import shutil
import sys
from contextlib import ExitStack
from threading import Thread

from celery.contrib.testing.worker import start_worker
from werkzeug.serving import make_server

from dev.databases import create_database_if_absent, drop_database
from dev.factory import create_development_app
from dev.test_support.data import delete_redis_keys
from dev.test_support.environment import clients, settings
from dev.test_support.views import blueprint
from vereda.migration import upgrade_database
from vereda.worker import create_worker


def run_server() -> None:
    app = create_development_app(settings, clients)
    app.register_blueprint(blueprint)

    with ExitStack() as cleanup:
        create_database_if_absent(settings.sqlalchemy_url)
        cleanup.callback(drop_database, settings.sqlalchemy_url)
        cleanup.callback(delete_redis_keys, settings)
        cleanup.callback(shutil.rmtree, settings.data_directory, ignore_errors=True)
        with app.app_context():
            upgrade_database()

        cleanup.enter_context(start_worker(create_worker(app, settings), perform_ping_check=False))
        server = make_server("127.0.0.1", 0, app, threaded=True)
        Thread(target=server.serve_forever).start()
        cleanup.callback(server.shutdown)

        urls = {
            "apiUrl": f"http://127.0.0.1:{server.port}",
            "databaseUrl": settings.database_url.get_secret_value(),
        }
        print(json.dumps(urls), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    run_server()
