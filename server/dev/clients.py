"""Stand-ins for the hosted services."""

import logging
import shutil
from collections.abc import Sequence
from pathlib import Path
from typing import IO
from uuid import uuid4

from vereda.clients.mail import MailMessage
from vereda.clients.push import PushMessage

logger = logging.getLogger(__name__)


class DirectoryObjectStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            shutil.copyfileobj(content, file)

    def open_object(self, key: str) -> IO[bytes]:
        return (self._root_directory / key).open("rb")

    def delete_object(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)


class LoggingMailClient:
    def send_message(self, message: MailMessage) -> None:
        logger.warning("Mail to %s: %s\n%s", message.recipient, message.subject, message.body)


class LoggingPushClient:
    def send_message(self, message: PushMessage) -> str:
        logger.warning("Push to %s: %s. %s", message.token, message.title, message.body)
        return str(uuid4())

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, str | None]:
        return dict.fromkeys(ticket_ids)
