"""The settings and stand-ins that this process's endpoints and Celery worker share."""

from dataclasses import replace
from uuid import uuid4

from dev.factory import create_development_clients
from dev.settings import DevelopmentSettings
from dev.test_support.clients import AdjustableClock, RecordingMailClient, RecordingPushClient

_database_name = f"vereda_e2e_{uuid4().hex}"
_database_url = DevelopmentSettings().sqlalchemy_url.set(database=_database_name)

settings = DevelopmentSettings(
    database_url=_database_url.render_as_string(hide_password=False),
    redis_prefix=f"{_database_name}:",
)
clock = AdjustableClock()
mail = RecordingMailClient()
push = RecordingPushClient()
clients = replace(create_development_clients(settings), clock=clock, mail=mail, push=push)
