"""The production push client, against a loopback server that speaks Expo's protocol."""

import traceback

import pytest

from tests.support.loopback import run_loopback_server
from vereda.clients.push import ExpoPushClient, PushMessage, PushSettings, UnregisteredTokenError
from vereda.errors import ServiceUnavailableError

MESSAGE = PushMessage("ExponentPushToken[abc]", "Lucía salió", "Fuera", {"breachId": "1"})
OK_TICKET = {"status": "ok", "id": "ticket-1"}


@pytest.fixture
def server():
    with run_loopback_server() as server:
        server.set_json_reply({"data": [OK_TICKET]})
        yield server


def create_push_client(server, access_token="dummy-access-token", **overrides):
    return ExpoPushClient(PushSettings(url=server.url, access_token=access_token, **overrides))


def build_error_result(error_code):
    message = f'"{MESSAGE.token}" failed'
    return {"status": "error", "message": message, "details": {"error": error_code}}


def test_message_is_sent_with_high_priority_on_the_alert_channel(server):
    ticket_id = create_push_client(server).send_message(MESSAGE)

    (request,) = server.requests
    assert (ticket_id, request.path) == ("ticket-1", "/--/api/v2/push/send")
    assert request.json == [
        {
            "to": "ExponentPushToken[abc]",
            "title": "Lucía salió",
            "body": "Fuera",
            "data": {"breachId": "1"},
            "sound": "default",
            "priority": "high",
            "ttl": 14400,
            "channelId": "geofence-alerts",
        }
    ]


@pytest.mark.parametrize(
    ("access_token", "expected_header"), [("dummy", "Bearer dummy"), (None, None)]
)
def test_access_token_is_sent_when_configured(server, access_token, expected_header):
    client = create_push_client(server, access_token)

    client.send_message(MESSAGE)
    server.set_json_reply({"data": {}})
    client.fetch_receipts(["ticket-1"])

    headers = [request.headers.get("Authorization") for request in server.requests]
    assert headers == [expected_header, expected_header]


def test_unregistered_token_has_its_own_error(server):
    server.set_json_reply({"data": [build_error_result("DeviceNotRegistered")]})

    with pytest.raises(UnregisteredTokenError):
        create_push_client(server).send_message(MESSAGE)


def test_rejected_message_is_reported_by_code_without_the_token(server):
    server.set_json_reply({"data": [build_error_result("MessageRateExceeded")]})

    with pytest.raises(ServiceUnavailableError, match="MessageRateExceeded") as raised:
        create_push_client(server).send_message(MESSAGE)

    assert MESSAGE.token not in "".join(traceback.format_exception(raised.value))


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (429, '{"errors": [{"code": "TOO_MANY_REQUESTS"}]}'),
        (401, '{"errors": [{"code": "UNAUTHORIZED"}]}'),
        (502, "Bad Gateway"),
        (200, "<html></html>"),
    ],
)
def test_failed_request_is_retryable(server, status, body):
    server.set_reply(body, status)

    with pytest.raises(ServiceUnavailableError, match=f"HTTP {status}"):
        create_push_client(server).send_message(MESSAGE)


def test_stalled_request_times_out(server):
    server.stall_replies()

    with pytest.raises(ServiceUnavailableError, match="Timeout"):
        create_push_client(server, timeout_seconds=0.05).send_message(MESSAGE)


def test_receipts_map_each_known_ticket_to_its_error_code(server):
    receipts = {"a": {"status": "ok"}, "b": build_error_result("DeviceNotRegistered")}
    server.set_json_reply({"data": receipts})

    error_by_ticket_id = create_push_client(server).fetch_receipts(["a", "b", "c"])

    (request,) = server.requests
    assert (request.path, request.json) == ("/--/api/v2/push/getReceipts", {"ids": ["a", "b", "c"]})
    assert error_by_ticket_id == {"a": None, "b": "DeviceNotRegistered"}


def test_failed_receipt_request_is_retryable(server):
    server.set_reply("Service Unavailable", 503)

    with pytest.raises(ServiceUnavailableError, match="HTTP 503"):
        create_push_client(server).fetch_receipts(["a"])
