"""Builds the settings and the production clients from environment variables."""

from typing import TypeVar

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings

from vereda.clients import Clients
from vereda.clients.clock import SystemClock
from vereda.clients.event_publisher import RedisEventPublisher
from vereda.clients.event_subscriber import RedisEventSubscriber
from vereda.clients.geocoder import GeocoderSettings, create_geocoder
from vereda.clients.mail import MailSettings, SmtpMailClient
from vereda.clients.object_storage import S3ObjectStorage, S3Settings
from vereda.clients.push import ExpoPushClient, PushSettings
from vereda.clients.task_queue import CeleryTaskQueue
from vereda.config import Settings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ConfigurationError(Exception):
    """The message names every missing or invalid variable, and no value."""


def load_production_configuration() -> tuple[Settings, Clients]:
    problems: list[str] = []

    def read_settings(settings_class: type[SettingsT]) -> SettingsT | None:
        try:
            return settings_class()
        except ValidationError as error:
            prefix = settings_class.model_config["env_prefix"]
            problems.extend(_describe_problem(problem, prefix) for problem in error.errors())
            return None

    settings = read_settings(Settings)
    storage = read_settings(S3Settings)
    mail = read_settings(MailSettings)
    push = read_settings(PushSettings)
    geocoder = read_settings(GeocoderSettings)
    if not (settings and storage and mail and push and geocoder):
        raise ConfigurationError(
            "\n  ".join(["Vereda cannot start. Correct these settings:", *problems])
        )

    return settings, Clients(
        clock=SystemClock(),
        event_publisher=RedisEventPublisher(settings),
        event_subscriber=RedisEventSubscriber(settings),
        geocoder=create_geocoder(geocoder),
        mail=SmtpMailClient(mail),
        object_storage=S3ObjectStorage(storage),
        push=ExpoPushClient(push),
        task_queue=CeleryTaskQueue(settings),
    )


def _describe_problem(problem: ErrorDetails, prefix: str) -> str:
    if problem["type"] == "value_error":
        # The validators of the settings classes name their variables themselves.
        return str(problem["ctx"]["error"])
    variable = f"{prefix}{problem['loc'][0]}".upper()
    if problem["type"] == "missing":
        return f"{variable} is not set"
    return f"{variable}: {problem['msg']}"
