from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailClient(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Hand a plain-text message to the mail server."""
