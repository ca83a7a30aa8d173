import datetime as dt
from uuid import UUID

from pydantic import Field

from vereda.catalogue import CatalogueInput, CatalogueQuery, Code
from vereda.features.accounts.schemas import MailLanguage
from vereda.models.user import Role
from vereda.pagination import PageSchema
from vereda.patching import build_patch_schema
from vereda.schemas import Email, Name, NewPassword, Schema


class UserInput(CatalogueInput):
    name: Name
    email: Email
    role: Role = Role.WORKER
    code: Code = None
    zone_id: UUID | None = None
    supervisor_id: UUID | None = None
    active: bool = True
    password: NewPassword | None = None
    language: MailLanguage = None


UserPatch = build_patch_schema("UserPatch", UserInput)


class InvitationQuery(Schema):
    language: MailLanguage = None


class UserQuery(CatalogueQuery):
    role: Role | None = None
    can_supervise: bool | None = Field(None, description="True lists supervisors and admins.")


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
    invitation_pending: bool


class UserPage(PageSchema[UserSchema]):
    pass


class DeactivationCheck(Schema):
    open_work_date: dt.date | None = Field(
        description="The last work day, if it has no clock-out: the phone may hold unsent records."
    )
    direct_report_count: int
