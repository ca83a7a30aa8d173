from uuid import UUID

from vereda.models.user import Role
from vereda.schemas import Schema


class UserSchema(Schema):
    id: UUID
    org_id: UUID
    name: str
    email: str
    role: Role
    code: str | None
    zone_id: UUID | None
    supervisor_id: UUID | None
    active: bool
