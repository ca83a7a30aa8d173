"""Development entry point: `flask --app dev.app` and `celery --app dev.app:worker`."""

from dev.factory import create_development_app, create_development_clients
from dev.settings import DevelopmentSettings
from vereda.worker import create_worker

settings = DevelopmentSettings()
app = create_development_app(settings, create_development_clients(settings))
worker = create_worker(app, settings)
