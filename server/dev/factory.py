"""Builds the application with stand-ins, for development and for the end-to-end tests."""

import logging

from apiflask import APIFlask
from flask_cors import CORS

from dev.clients import DirectoryObjectStorage, LoggingMailClient, LoggingPushClient
from dev.commands import register_development_commands
from dev.geocoder import DemoGeocoder
from dev.settings import DevelopmentSettings
from vereda.app import create_app
from vereda.clients import Clients
from vereda.clients.clock import SystemClock
from vereda.clients.event_publisher import RedisEventPublisher
from vereda.clients.event_subscriber import RedisEventSubscriber
from vereda.clients.task_queue import CeleryTaskQueue


def create_development_clients(settings: DevelopmentSettings) -> Clients:
    return Clients(
        clock=SystemClock(),
        event_publisher=RedisEventPublisher(settings),
        event_subscriber=RedisEventSubscriber(settings),
        geocoder=DemoGeocoder(),
        mail=LoggingMailClient(),
        object_storage=DirectoryObjectStorage(settings.data_directory / "objects"),
        push=LoggingPushClient(),
        task_queue=CeleryTaskQueue(settings),
    )


def create_development_app(settings: DevelopmentSettings, clients: Clients) -> APIFlask:
    app = create_app(settings, clients)
    # The browser preview is served from another port. Phones need no CORS.
    CORS(app, expose_headers=["ETag", "Content-Disposition", "Retry-After"], max_age=3600)
    register_development_commands(app)
    # The access log would bury the mails and pushes that the stand-ins log.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    return app
