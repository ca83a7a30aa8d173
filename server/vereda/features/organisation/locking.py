from vereda.database import db
from vereda.models.organisation import Organisation


def lock_organisation(organisation: Organisation) -> None:
    """Wait for the other transactions that hold this lock, then reload `organisation`.

    To avoid deadlocks, take it before locking any other row.
    """
    db.session.flush()
    db.session.refresh(organisation, with_for_update={"key_share": True})
