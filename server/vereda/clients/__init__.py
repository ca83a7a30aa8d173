"""Everything outside the process and its database. The entry point supplies the instances.

A client raises `ServiceUnavailableError` for a failure that a retry may overcome.
"""

from dataclasses import dataclass

from flask import current_app

from vereda.clients.clock import Clock
from vereda.clients.event_publisher import EventPublisher
from vereda.clients.event_subscriber import EventSubscriber
from vereda.clients.geocoder import Geocoder
from vereda.clients.mail import MailClient
from vereda.clients.object_storage import ObjectStorage
from vereda.clients.push import PushClient
from vereda.clients.task_queue import TaskQueue


@dataclass(frozen=True)
class Clients:
    clock: Clock
    event_publisher: EventPublisher
    event_subscriber: EventSubscriber
    # None when no geocoder is configured; admins then place store pins themselves.
    geocoder: Geocoder | None
    mail: MailClient
    object_storage: ObjectStorage
    push: PushClient
    task_queue: TaskQueue


def get_clients() -> Clients:
    clients: Clients = current_app.extensions["clients"]
    return clients
