"""Production entry point: `gunicorn wsgi:app`, `celery --app wsgi:worker` and `flask <command>`."""

import sys

from vereda.app import create_app
from vereda.json_logging import configure_json_logging
from vereda.production import ConfigurationError, load_production_configuration
from vereda.worker import create_worker

# Gunicorn shuts down when a worker exits with this status; it restarts the worker after any other.
BOOT_FAILURE_STATUS = 3

try:
    settings, clients = load_production_configuration()
except ConfigurationError as error:
    print(error, file=sys.stderr)
    sys.exit(BOOT_FAILURE_STATUS)

configure_json_logging(settings.log_level)
app = create_app(settings, clients)
worker = create_worker(app, settings)
