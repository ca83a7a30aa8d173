from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: dict[str, str]


class UnregisteredTokenError(Exception):
    """The push service no longer delivers to this token."""


class PushClient(Protocol):
    def send_message(self, message: PushMessage) -> str:
        """Return the id of the ticket, or raise `UnregisteredTokenError`."""

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, str | None]:
        """Map each ticket that has a receipt to its error code, or to None if it was delivered."""
