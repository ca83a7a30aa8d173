import datetime as dt

import pytest
from sqlalchemy import func, select, update

from vereda.database import commit_transaction, db
from vereda.models.organisation import Organisation
from vereda.models.outbox import OutboxChannel, OutboxMessage
from vereda.outbox import add_outbox_message, add_outbox_messages, deliver_next_message


@pytest.fixture
def add_message(app, factory):
    def add_committed_message(name, channel=OutboxChannel.MAIL):
        with app.app_context():
            add_outbox_message(
                factory.organisation.id, channel, {"name": name}, dt.timedelta(hours=1)
            )
            commit_transaction()

    return add_committed_message


@pytest.fixture
def run_delivery(app):
    """Return a function that runs one delivery and returns the name of the attempted message."""

    def run_committed_delivery(send=lambda: None):
        attempted_payload = {}

        def record_and_send(payload):
            attempted_payload.update(payload)
            send()

        with app.app_context():
            deliver_next_message(OutboxChannel.MAIL, record_and_send)
            commit_transaction()
        return attempted_payload.get("name")

    return run_committed_delivery


def raise_connection_error():
    raise ConnectionError("The mail server refused the connection")


def test_message_is_delivered_once(add_message, run_delivery):
    add_message("A")

    assert [run_delivery(), run_delivery()] == ["A", None]


def test_message_of_another_channel_is_not_delivered(add_message, run_delivery):
    add_message("A", OutboxChannel.PUSH)

    assert run_delivery() is None


def test_retry_delay_grows_to_ten_minutes(add_message, run_delivery, clock):
    add_message("A")

    attempt_offsets = []
    for offset_seconds in range(0, 1400, 30):
        if run_delivery(raise_connection_error):
            attempt_offsets.append(offset_seconds)
        clock.advance_time(seconds=30)

    assert attempt_offsets == [0, 30, 150, 750, 1350]


def test_failed_message_does_not_block_the_next(add_message, run_delivery, clock):
    add_message("A")
    clock.advance_time(seconds=1)
    add_message("B")

    assert [run_delivery(raise_connection_error), run_delivery()] == ["A", "B"]


def test_failed_delivery_rolls_back_its_writes(add_message, run_delivery, session):
    def rename_and_raise():
        db.session.execute(update(Organisation).values(name="Renamed"))
        raise_connection_error()

    add_message("A")

    run_delivery(rename_and_raise)

    assert session.scalar(select(Organisation.name)) == "Refrescos del Valle"


def test_message_in_delivery_is_skipped_by_another_worker(add_message, run_delivery):
    add_message("A")
    other_worker_results = []

    run_delivery(lambda: other_worker_results.append(run_delivery()))

    assert other_worker_results == [None]


def test_expired_message_is_deleted_undelivered(add_message, run_delivery, clock, session):
    add_message("A")
    clock.advance_time(hours=1)

    assert run_delivery() is None
    assert session.scalar(select(func.count(OutboxMessage.id))) == 0


def test_periodic_task_delivers_after_a_broker_outage(admin_client, clients):
    clients.task_queue.available = False
    response = admin_client.post("/users", json={"name": "Ana Soto", "email": "ana@example.com"})
    clients.task_queue.available = True

    clients.task_queue.run_periodic_task("mail.deliver_messages")

    assert response.status_code == 201
    assert [message.recipient for message in clients.mail.messages] == ["ana@example.com"]


def test_single_message_is_delivered_before_older_bulk_messages(
    app, factory, clock, add_message, run_delivery
):
    with app.app_context():
        payloads = [{"name": "invitation"}] * 2
        add_outbox_messages(
            factory.organisation.id, OutboxChannel.MAIL, payloads, dt.timedelta(hours=1)
        )
        commit_transaction()
    clock.advance_time(seconds=1)
    add_message("reset")

    assert [run_delivery(), run_delivery()] == ["reset", "invitation"]
