import datetime as dt
import logging
from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.clients.push import UNREGISTERED_TOKEN_ERROR_CODE, PushMessage, UnregisteredTokenError
from vereda.clock import get_current_time
from vereda.database import db
from vereda.features.push.schemas import DeviceInput
from vereda.idempotency import lock_user_records
from vereda.models.base import JsonObject
from vereda.models.outbox import OutboxChannel
from vereda.models.push import PushDevice, PushTicket
from vereda.models.user import Language
from vereda.outbox import add_outbox_message, deliver_next_message

OUTBOX_TIME_TO_LIVE = dt.timedelta(hours=12)
# Expo advises reading a receipt after 15 minutes, and deletes it after 24 hours.
RECEIPT_DELAY = dt.timedelta(minutes=15)
RECEIPT_LIFETIME = dt.timedelta(hours=24)
RECEIPT_BATCH_SIZE = 1000

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PushText:
    title: str
    body: str


def register_device(payload: DeviceInput, session_id: UUID, caller: Caller) -> None:
    """Bind the token to the session, replacing the token's owner and the session's token."""
    lock_user_records(caller.user.id)
    db.session.execute(
        delete(PushDevice).where(
            PushDevice.session_id == session_id, PushDevice.token != payload.token
        )
    )
    values = {
        "org_id": caller.organisation.id,
        "user_id": caller.user.id,
        "session_id": session_id,
        "language": payload.language,
    }
    db.session.execute(
        insert(PushDevice)
        .values(token=payload.token, **values)
        .on_conflict_do_update(index_elements=[PushDevice.token], set_=values)
    )


def enqueue_push(
    recipient_ids: Sequence[UUID],
    text_by_language: Mapping[Language, PushText],
    data: dict[str, str],
) -> None:
    """Add one outbox message per device of the recipients, in that device's language."""
    devices = db.session.scalars(select(PushDevice).where(PushDevice.user_id.in_(recipient_ids)))
    for device in devices:
        text = text_by_language[device.language]
        message = PushMessage(token=device.token, title=text.title, body=text.body, data=data)
        payload = {"recipient_id": str(device.user_id), "message": asdict(message)}
        add_outbox_message(device.org_id, OutboxChannel.PUSH, payload, OUTBOX_TIME_TO_LIVE)


def deliver_next_push() -> None:
    deliver_next_message(OutboxChannel.PUSH, _send_push)


def _send_push(payload: JsonObject) -> None:
    message = PushMessage(**payload["message"])
    device = db.session.get(PushDevice, message.token)
    if device is None or device.user_id != UUID(payload["recipient_id"]):
        # The recipient has signed out of this phone since the message was enqueued.
        return
    try:
        ticket_id = get_clients().push.send_message(message)
    except UnregisteredTokenError:
        db.session.delete(device)
    else:
        db.session.add(PushTicket(id=ticket_id, token=device.token, sent_at=get_current_time()))


def check_receipts() -> None:
    """Read the receipts that are due, and remove the devices that they report as unregistered."""
    now = get_current_time()
    db.session.execute(delete(PushTicket).where(PushTicket.sent_at < now - RECEIPT_LIFETIME))
    tickets = db.session.scalars(
        select(PushTicket)
        .where(PushTicket.sent_at <= now - RECEIPT_DELAY)
        .order_by(PushTicket.sent_at)
        .limit(RECEIPT_BATCH_SIZE)
    ).all()
    if not tickets:
        return
    error_by_ticket_id = get_clients().push.fetch_receipts([ticket.id for ticket in tickets])
    for ticket in tickets:
        error_code = error_by_ticket_id.get(ticket.id)
        if error_code == UNREGISTERED_TOKEN_ERROR_CODE:
            db.session.execute(delete(PushDevice).where(PushDevice.token == ticket.token))
        elif error_code:
            logger.error("The push with ticket %s was not delivered: %s", ticket.id, error_code)
    db.session.execute(delete(PushTicket).where(PushTicket.id.in_(list(error_by_ticket_id))))
