from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

import exponent_server_sdk as expo
import requests
from pydantic import HttpUrl, PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from vereda.errors import ServiceUnavailableError

UNREGISTERED_TOKEN_ERROR_CODE = "DeviceNotRegistered"
# The app creates the notification channel with this id.
ANDROID_CHANNEL_ID = "geofence-alerts"
# How long Apple and Google keep a message for a phone that is offline.
TIME_TO_LIVE_SECONDS = 4 * 60 * 60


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


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="EXPO_PUSH_", env_ignore_empty=True, hide_input_in_errors=True
    )

    url: HttpUrl = HttpUrl("https://exp.host")
    # Required only when the Expo project has enhanced push security.
    access_token: SecretStr | None = None
    timeout_seconds: PositiveFloat = 10


class ExpoPushClient:
    def __init__(self, settings: PushSettings) -> None:
        self._client = expo.PushClient(
            host=str(settings.url).rstrip("/"), timeout=settings.timeout_seconds
        )
        if settings.access_token:
            access_token = settings.access_token.get_secret_value()
            self._client.session.headers["Authorization"] = f"Bearer {access_token}"

    def send_message(self, message: PushMessage) -> str:
        expo_message = expo.PushMessage(
            to=message.token,
            title=message.title,
            body=message.body,
            data=message.data,
            sound="default",
            priority="high",
            ttl=TIME_TO_LIVE_SECONDS,
            channel_id=ANDROID_CHANNEL_ID,
        )
        try:
            ticket = self._client.publish(expo_message)
            ticket.validate_response()
        except expo.DeviceNotRegisteredError as error:
            raise UnregisteredTokenError from error
        except expo.PushTicketError:
            # The cause is dropped, because Expo's message quotes the token.
            error_code = _get_error_code(ticket)
            raise ServiceUnavailableError(f"Expo rejected the message: {error_code}") from None
        except (expo.PushServerError, requests.RequestException) as error:
            raise _build_request_error(error) from error
        return str(ticket.id)

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, str | None]:
        tickets = [
            expo.PushTicket(push_message=None, status="ok", message="", details=None, id=ticket_id)
            for ticket_id in ticket_ids
        ]
        try:
            # `check_receipts` bypasses the session, and with it the access token.
            receipts = self._client.check_receipts_multiple(tickets)
        except (expo.PushServerError, requests.RequestException) as error:
            raise _build_request_error(error) from error
        return {receipt.id: _get_error_code(receipt) for receipt in receipts}


def _get_error_code(result: expo.PushTicket | expo.PushReceipt) -> str | None:
    return None if result.is_success() else str((result.details or {}).get("error", "Unknown"))


def _build_request_error(
    error: expo.PushServerError | requests.RequestException,
) -> ServiceUnavailableError:
    cause = type(error).__name__ if error.response is None else f"HTTP {error.response.status_code}"
    return ServiceUnavailableError(f"The request to Expo's push service failed: {cause}")
