"""Stand-ins that a test can set or inspect."""

import datetime as dt
from uuid import uuid4

from dev.clients import LoggingPushClient
from vereda.clients.mail import MailMessage
from vereda.clients.push import PushMessage


class AdjustableClock:
    """Runs at normal speed from the instant that it was last set to."""

    def __init__(self) -> None:
        self._offset = dt.timedelta()

    def get_time(self) -> dt.datetime:
        return dt.datetime.now(dt.UTC) + self._offset

    def set_time(self, instant: dt.datetime) -> None:
        self._offset = instant - dt.datetime.now(dt.UTC)


class RecordingMailClient:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send_message(self, message: MailMessage) -> None:
        self.messages.append(message)


class RecordingPushClient(LoggingPushClient):
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send_message(self, message: PushMessage) -> str:
        self.messages.append(message)
        return str(uuid4())
