"""At-least-once delivery of push and mail messages.

A message is stored in the transaction that causes it. The task `<channel>.deliver_messages` is
enqueued after the commit and also runs periodically, so a message survives a Redis outage.
"""

import datetime as dt
import logging
from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import select

from vereda.clients import get_clients
from vereda.clock import get_current_time
from vereda.database import db, run_after_commit
from vereda.models.base import JsonObject
from vereda.models.outbox import OutboxChannel, OutboxMessage

RETRY_DELAYS = (dt.timedelta(seconds=30), dt.timedelta(minutes=2), dt.timedelta(minutes=10))

logger = logging.getLogger(__name__)


def add_outbox_message(
    org_id: UUID, channel: OutboxChannel, payload: JsonObject, time_to_live: dt.timedelta
) -> None:
    add_outbox_messages(org_id, channel, [payload], time_to_live)


def add_outbox_messages(
    org_id: UUID, channel: OutboxChannel, payloads: Sequence[JsonObject], time_to_live: dt.timedelta
) -> None:
    now = get_current_time()
    db.session.add_all(
        OutboxMessage(
            org_id=org_id,
            channel=channel,
            payload=payload,
            bulk=len(payloads) > 1,
            next_attempt_at=now,
            expires_at=now + time_to_live,
        )
        for payload in payloads
    )
    _enqueue_delivery_after_commit(channel)


def deliver_next_message(channel: OutboxChannel, send: Callable[[JsonObject], None]) -> None:
    """Pass the payload of one due message to `send`, then enqueue the task again for the next.

    With one message per transaction, a crash repeats at most one delivery.
    """
    now = get_current_time()
    message = db.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.channel == channel, OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.bulk, OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return
    _enqueue_delivery_after_commit(channel)
    if message.expires_at <= now:
        logger.error("The %s message %s expired undelivered", channel, message.id)
        db.session.delete(message)
        return
    try:
        with db.session.begin_nested():
            send(message.payload)
    except Exception:
        # Any failure postpones the message, so that it cannot block those behind it.
        logger.exception("Delivery of the %s message %s failed", channel, message.id)
        delay_index = min(message.attempt_count, len(RETRY_DELAYS) - 1)
        message.next_attempt_at = now + RETRY_DELAYS[delay_index]
        message.attempt_count += 1
    else:
        db.session.delete(message)


def _enqueue_delivery_after_commit(channel: OutboxChannel) -> None:
    task_queue = get_clients().task_queue
    run_after_commit(lambda: task_queue.enqueue_task(f"{channel}.deliver_messages"))
