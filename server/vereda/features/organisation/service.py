import datetime as dt

from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.organisation.schemas import NewOrganisation
from vereda.models.organisation import Organisation
from vereda.models.user import Role, User
from vereda.passwords import hash_password


def create_organisation(payload: NewOrganisation) -> User:
    """Create an empty organisation and return its first admin."""
    organisation = Organisation(name=payload.name, timezone=payload.timezone)
    organisation.stops_materialized_through = get_current_date(organisation) - dt.timedelta(days=1)
    db.session.add(organisation)
    db.session.flush()
    admin = User(
        org_id=organisation.id,
        name=payload.admin_name,
        email=payload.admin_email,
        role=Role.ADMIN,
        password_hash=hash_password(payload.password),
    )
    db.session.add(admin)
    db.session.flush()
    return admin
