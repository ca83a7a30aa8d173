import pytest
from sqlalchemy import select

from tests.support.records import clock_in, format_local_time
from tests.support.tracking import (
    PUSH_TOKEN,
    deliver_push_messages,
    open_breach,
    register_device,
)
from vereda.clients.push import PushMessage
from vereda.models.push import PushDevice, PushTicket
from vereda.models.user import Role

OTHER_TOKEN = "ExponentPushToken[other]"


@pytest.fixture(autouse=True)
def start_shift(clock, worker_client, supervisor_client):
    clock.set_time(format_local_time("10:25"))
    register_device(supervisor_client)
    clock_in(worker_client, "09:00")


def list_notified_tokens(clients):
    return sorted(message.token for message in deliver_push_messages(clients))


def list_registered_tokens(session):
    return session.scalars(select(PushDevice.token)).all()


def test_breach_is_pushed_to_the_supervisor_alone(clients, worker, worker_client, admin_client):
    register_device(admin_client, OTHER_TOKEN)

    open_breach(worker_client)

    (breach,) = worker_client.get("/breaches").json["items"]
    assert deliver_push_messages(clients) == [
        PushMessage(
            token=PUSH_TOKEN,
            title="Lucía Ríos left their zone",
            body="Outside Centro since 10:20.",
            data={"breachId": breach["id"], "userId": str(worker.id), "date": "2026-03-16"},
        )
    ]


def test_text_is_in_the_language_last_registered(clients, worker_client, supervisor_client):
    register_device(supervisor_client, language="es")

    open_breach(worker_client)

    (message,) = deliver_push_messages(clients)
    assert message.title == "Lucía Ríos salió de su zona"
    assert message.body == "Fuera de Centro desde las 10:20."


def test_each_phone_of_the_supervisor_is_notified(
    clients, supervisor, create_client, worker_client
):
    register_device(create_client(supervisor), OTHER_TOKEN)

    open_breach(worker_client)

    assert list_notified_tokens(clients) == [OTHER_TOKEN, PUSH_TOKEN]


def test_admins_of_the_organisation_are_notified_without_a_supervisor(
    clients, factory, other_factory, worker, create_client, worker_client, admin_client
):
    foreign_admin = other_factory.create_user(role=Role.ADMIN)
    register_device(create_client(foreign_admin), "ExponentPushToken[foreign]")
    register_device(admin_client, OTHER_TOKEN)
    factory.update_row(worker, supervisor_id=None)

    open_breach(worker_client)

    assert list_notified_tokens(clients) == [OTHER_TOKEN]


@pytest.mark.parametrize("change", [{"active": False}, {"role": Role.WORKER}], ids=str)
def test_admins_replace_a_former_supervisor(
    clients, factory, supervisor, worker_client, admin_client, change
):
    register_device(admin_client, OTHER_TOKEN)
    factory.update_row(supervisor, **change)

    open_breach(worker_client)

    assert list_notified_tokens(clients) == [OTHER_TOKEN]


def test_malformed_token_is_rejected(supervisor_client):
    response = supervisor_client.post("/devices", json={"token": "fcm-native-token"})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["token"])


def test_rotated_token_replaces_the_previous_one(session, supervisor_client):
    register_device(supervisor_client, OTHER_TOKEN)

    assert list_registered_tokens(session) == [OTHER_TOKEN]


def test_sign_out_removes_the_device(session, supervisor_client):
    supervisor_client.post("/auth/logout")

    assert list_registered_tokens(session) == []


def test_pending_push_is_not_sent_to_the_next_user_of_the_phone(clients, worker_client):
    open_breach(worker_client)

    register_device(worker_client, PUSH_TOKEN)

    assert list_notified_tokens(clients) == []


def test_push_is_retried_after_an_outage(clock, clients, worker_client):
    clients.push.available = False
    open_breach(worker_client)
    clients.task_queue.run_pending_tasks()
    clients.push.available = True
    clock.advance_time(seconds=30)

    clients.task_queue.run_periodic_task("push.deliver_messages")

    assert list_notified_tokens(clients) == [PUSH_TOKEN]


def test_token_that_is_unregistered_at_sending_is_removed(session, clients, worker_client):
    clients.push.unregistered_tokens.add(PUSH_TOKEN)
    open_breach(worker_client)

    clients.task_queue.run_pending_tasks()

    assert list_registered_tokens(session) == []


@pytest.fixture
def check_receipts(clock, clients, worker_client):
    open_breach(worker_client)
    clients.task_queue.run_pending_tasks()

    def run_task(receipts, elapsed_minutes):
        clients.push.receipt_by_ticket_id = receipts
        clock.advance_time(minutes=elapsed_minutes)
        clients.task_queue.run_periodic_task("push.check_receipts")

    return run_task


def test_unregistered_receipt_removes_the_device(session, check_receipts):
    check_receipts({"ticket-1": "DeviceNotRegistered"}, elapsed_minutes=15)

    assert list_registered_tokens(session) == []


def test_other_error_is_logged_and_keeps_the_device(session, caplog, check_receipts):
    check_receipts({"ticket-1": "InvalidCredentials"}, elapsed_minutes=15)

    assert "ticket-1 was not delivered: InvalidCredentials" in caplog.text
    assert list_registered_tokens(session) == [PUSH_TOKEN]


@pytest.mark.parametrize(
    ("receipts", "elapsed_minutes", "expected_ticket_ids"),
    [
        pytest.param({"ticket-1": None}, 14, ["ticket-1"], id="not due"),
        pytest.param({"ticket-1": None}, 15, [], id="delivered"),
        pytest.param({}, 15, ["ticket-1"], id="no receipt yet"),
        pytest.param({}, 24 * 60 + 1, [], id="receipt expired"),
    ],
)
def test_ticket_is_kept_while_its_receipt_may_arrive(
    session, check_receipts, receipts, elapsed_minutes, expected_ticket_ids
):
    check_receipts(receipts, elapsed_minutes)

    assert session.scalars(select(PushTicket.id)).all() == expected_ticket_ids
