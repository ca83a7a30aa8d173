"""In-memory clients that record what the application sends."""

import datetime as dt
import io
from dataclasses import dataclass

from vereda.clients import Clients
from vereda.clients.push import UnregisteredTokenError
from vereda.errors import ServiceUnavailableError

# A Monday, at the start of the workday in America/Mexico_City.
DEFAULT_TIME = "2026-03-16T09:00:00-06:00"


class FakeClock:
    def __init__(self):
        self.set_time(DEFAULT_TIME)

    def set_time(self, iso_timestamp):
        self._time = dt.datetime.fromisoformat(iso_timestamp).astimezone(dt.UTC)

    def advance_time(self, **duration):
        self._time += dt.timedelta(**duration)

    def get_time(self):
        return self._time


class FakeService:
    """Set `available` to False to simulate an outage."""

    available = True

    def check_availability(self):
        if not self.available:
            raise ServiceUnavailableError(f"{type(self).__name__} is unavailable")


@dataclass
class PublishedEvent:
    channels: list
    event_type: str
    data: dict


class FakeEventPublisher(FakeService):
    def __init__(self):
        self.events = []

    def publish_event(self, channels, event_type, data):
        self.check_availability()
        self.events.append(PublishedEvent(list(channels), event_type, data))


class FakeSubscription:
    """Reports a lost connection at once, so that a test can read the whole stream."""

    def receive_event(self, timeout_seconds):
        raise ServiceUnavailableError("The fake subscription has no events")

    def close(self):
        pass


class FakeEventSubscriber(FakeService):
    def open_subscription(self, channel):
        self.check_availability()
        return FakeSubscription()


class FakeGeocoder(FakeService):
    def __init__(self):
        self.match_by_address = {}

    def geocode_address(self, address):
        self.check_availability()
        return self.match_by_address.get(address)


class FakeMailClient(FakeService):
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.check_availability()
        self.messages.append(message)


class FakeObjectStorage(FakeService):
    def __init__(self):
        self.content_by_key = {}

    def put_object(self, key, content, content_type):
        self.check_availability()
        self.content_by_key[key] = content.read()

    def open_object(self, key):
        self.check_availability()
        if key not in self.content_by_key:
            raise FileNotFoundError(key)
        return io.BytesIO(self.content_by_key[key])

    def delete_object(self, key):
        self.check_availability()
        self.content_by_key.pop(key, None)


class FakePushClient(FakeService):
    def __init__(self):
        self.messages = []
        self.unregistered_tokens = set()
        self.receipt_by_ticket_id = {}

    def send_message(self, message):
        self.check_availability()
        if message.token in self.unregistered_tokens:
            raise UnregisteredTokenError
        self.messages.append(message)
        return f"ticket-{len(self.messages)}"

    def fetch_receipts(self, ticket_ids):
        self.check_availability()
        receipts = self.receipt_by_ticket_id.items()
        return {ticket_id: receipt for ticket_id, receipt in receipts if ticket_id in ticket_ids}


class FakeTaskQueue(FakeService):
    def __init__(self, celery):
        self._celery = celery
        self.pending_tasks = []

    def enqueue_task(self, task_name, *arguments):
        self.check_availability()
        self.pending_tasks.append((task_name, arguments))

    def run_pending_tasks(self):
        """Run the enqueued tasks, and those that they enqueue, as a worker would."""
        while self.pending_tasks:
            task_name, arguments = self.pending_tasks.pop(0)
            self._celery.tasks[task_name](*arguments)

    def run_periodic_task(self, task_name):
        self.enqueue_task(self._celery.conf.beat_schedule[task_name]["task"])
        self.run_pending_tasks()


def create_fake_clients(celery=None):
    return Clients(
        clock=FakeClock(),
        event_publisher=FakeEventPublisher(),
        event_subscriber=FakeEventSubscriber(),
        geocoder=FakeGeocoder(),
        mail=FakeMailClient(),
        object_storage=FakeObjectStorage(),
        push=FakePushClient(),
        task_queue=FakeTaskQueue(celery),
    )
