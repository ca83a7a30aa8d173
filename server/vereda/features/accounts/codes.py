"""The life cycle of one-time codes.

A request stores only an outbox message. The code is generated when that message is delivered,
so the database never holds it in clear text and a mail outage does not shorten its lifetime.
"""

import datetime as dt
import secrets
from uuid import UUID

from sqlalchemy import SQLColumnExpression, case, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from vereda.clock import get_current_time
from vereda.database import db
from vereda.features.accounts.schemas import CodeRequest
from vereda.models.account_code import AccountCode
from vereda.models.outbox import OutboxChannel
from vereda.models.user import Language, User
from vereda.outbox import add_outbox_messages
from vereda.passwords import hash_password, verify_password

CODE_LENGTH = 8
MAX_ATTEMPT_COUNT = 5
MAX_REQUEST_COUNT = 5
MIN_REQUEST_INTERVAL = dt.timedelta(minutes=1)
REQUEST_COUNT_RESET_INTERVAL = dt.timedelta(days=1)
MAIL_TIME_TO_LIVE = dt.timedelta(days=1)


def request_codes(user_condition: SQLColumnExpression[bool], language: Language) -> int:
    """Queue a mail for each matching active user within the rate limits, and return the count.

    `user_condition` must match users of a single organisation.
    """
    now = get_current_time()
    new_requests = select(User.org_id, User.id, func.gen_random_uuid(), literal(now)).where(
        User.active, user_condition
    )
    next_request_count = case(
        (AccountCode.requested_at <= now - REQUEST_COUNT_RESET_INTERVAL, 1),
        else_=AccountCode.request_count + 1,
    )
    interval_elapsed = AccountCode.requested_at <= now - MIN_REQUEST_INTERVAL
    requests = db.session.execute(
        insert(AccountCode)
        .from_select(["org_id", "user_id", "request_id", "requested_at"], new_requests)
        .on_conflict_do_update(
            index_elements=[AccountCode.user_id],
            set_={
                "request_id": func.gen_random_uuid(),
                "requested_at": now,
                "request_count": next_request_count,
            },
            where=interval_elapsed & (next_request_count <= MAX_REQUEST_COUNT),
        )
        .returning(AccountCode.org_id, AccountCode.request_id)
    ).all()
    if not requests:
        return 0
    payloads = [
        CodeRequest(request_id=request.request_id, language=language).model_dump(mode="json")
        for request in requests
    ]
    add_outbox_messages(requests[0].org_id, OutboxChannel.MAIL, payloads, MAIL_TIME_TO_LIVE)
    return len(payloads)


def find_recipient(request_id: UUID) -> User | None:
    """Return the user of a request, unless the request has been superseded or revoked."""
    return db.session.scalar(
        select(User).join(AccountCode).where(AccountCode.request_id == request_id, User.active)
    )


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def activate_code(request_id: UUID, code: str, lifetime: dt.timedelta) -> None:
    """Make `code` the only valid code of the request's user."""
    db.session.execute(
        update(AccountCode)
        .where(AccountCode.request_id == request_id)
        .values(
            code_hash=hash_password(code), expires_at=get_current_time() + lifetime, attempt_count=0
        )
    )


def verify_code(email: str, code: str) -> User | None:
    """Count one attempt, and return the user with `email` if `code` is their valid code."""
    # One UPDATE checks and increments the counter, so concurrent attempts cannot exceed the limit.
    account_code = db.session.scalar(
        update(AccountCode)
        .where(
            AccountCode.user_id.in_(select(User.id).where(User.email == email, User.active)),
            AccountCode.expires_at > get_current_time(),
            AccountCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=AccountCode.attempt_count + 1)
        .returning(AccountCode)
    )
    code_matches = verify_password(code, account_code.code_hash if account_code else None)
    return db.session.get(User, account_code.user_id) if account_code and code_matches else None


def revoke_code(user_id: UUID) -> None:
    db.session.execute(delete(AccountCode).where(AccountCode.user_id == user_id))
