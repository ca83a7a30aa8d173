"""Imports users. The key is the e-mail address."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from vereda.database import db
from vereda.features.accounts.service import invite_users
from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.fields import USER_FIELDS
from vereda.features.imports.persistence import load_entities, write_changes
from vereda.features.imports.plan import Change, ImportContext, ImportPlan
from vereda.features.imports.references import ReferenceIndex, build_user_index
from vereda.features.imports.rows import MappedRow, Values, parse_row, validate_values
from vereda.features.users.schemas import UserInput, UserPatch
from vereda.features.users.service import revoke_access, unassign_direct_reports
from vereda.models.user import Role, User
from vereda.models.zone import Zone


class UserImporter:
    def __init__(self, context: ImportContext) -> None:
        self.plan = ImportPlan[User](context.report_progress)
        self._context = context
        users = load_entities(User, context.caller)
        self._user_by_id = {user.id: user for user in users}
        self._id_by_email = defaultdict(uuid4, {user.email: user.id for user in users})
        self._id_by_code = {user.code: user.id for user in users if user.code}
        # Admins that the file adds do not count, because their invitation may never arrive.
        self._admin_ids = {user.id for user in users if user.active and user.role is Role.ADMIN}
        self._foreign_emails: set[str] = set()
        self._user_index = build_user_index(users)
        self._zone_index = ReferenceIndex("zone", "name")
        for zone in load_entities(Zone, context.caller):
            if zone.active:
                self._zone_index.add_entity(zone.id, name=zone.name)

    def plan_rows(self, rows: Sequence[MappedRow]) -> None:
        self._index_file_users(rows)
        self._foreign_emails = self._find_foreign_emails()
        self.plan.process_rows(rows, self._plan_row)
        self._reject_invalid_supervisors()

    def apply_plan(self) -> None:
        caller = self._context.caller
        changes = [_fill_defaults(change) for change in self.plan.change_by_id.values()]
        write_changes(User, changes, caller)

        updates = {change.id: change.get_changed_values() for change in changes if change.stored}
        demoted_ids = [
            user_id for user_id, values in updates.items() if values.get("role") is Role.WORKER
        ]
        unassign_direct_reports(demoted_ids)
        for user_id, values in updates.items():
            if values.get("active") is False:
                revoke_access(user_id)
        new_ids = [change.id for change in changes if change.stored is None]
        invite_users(caller.organisation.id, new_ids, self._context.language)

    def _index_file_users(self, rows: Sequence[MappedRow]) -> None:
        """Give each user an id in advance, so that a row can name a supervisor further down."""
        for row in rows:
            if email := row.texts.get("email", "").lower():
                self._user_index.add_entity(
                    self._id_by_email[email],
                    email=email,
                    code=row.texts.get("code"),
                    name=row.texts.get("name"),
                )

    def _find_foreign_emails(self) -> set[str]:
        statement = select(User.email).where(
            User.email.in_(self._id_by_email), User.org_id != self._context.caller.organisation.id
        )
        return set(db.session.scalars(statement))

    def _plan_row(self, row: MappedRow) -> None:
        values = self._parse_user(row)
        user_id = self._id_by_email[values["email"]]
        if values["email"] in self._foreign_emails:
            raise RowError(
                ImportErrorCode.DUPLICATE_EMAIL, "the address is already in use", "email"
            )
        if "code" in values and self._id_by_code.get(values["code"], user_id) != user_id:
            raise RowError(ImportErrorCode.DUPLICATE_CODE, "another user has this code", "code")
        if _ends_admin_access(values) and self._admin_ids == {user_id}:
            raise RowError(
                ImportErrorCode.LAST_ADMIN,
                "the last active admin cannot be deactivated or demoted",
                "role" if values.get("active", True) else "active",
            )
        self.plan.add_change(row, Change(user_id, self._user_by_id.get(user_id), values), "email")
        if "code" in values:
            self._id_by_code[values["code"]] = user_id
        if _ends_admin_access(values):
            self._admin_ids.discard(user_id)

    def _parse_user(self, row: MappedRow) -> Values:
        values = validate_values(parse_row(row, USER_FIELDS), UserPatch)
        if "zone" in row.texts:
            values["zone_id"] = self._zone_index.resolve_id(row, "zone")
        if "supervisor" in row.texts:
            values["supervisor_id"] = self._user_index.resolve_id(row, "supervisor")
        return values

    def _reject_invalid_supervisors(self) -> None:
        """Check supervisors against the planned roles. A rejection re-checks that user's team."""
        report_ids_by_supervisor_id = defaultdict(list)
        for change in self.plan.change_by_id.values():
            if "supervisor_id" in change.values:
                report_ids_by_supervisor_id[change.values["supervisor_id"]].append(change.id)
        error = RowError(
            ImportErrorCode.INVALID_SUPERVISOR,
            "expected another user with role supervisor or admin, stored or in a valid row",
            "supervisor",
        )
        pending_ids = list(report_ids_by_supervisor_id)
        while pending_ids:
            supervisor_id = pending_ids.pop()
            for user_id in report_ids_by_supervisor_id[supervisor_id]:
                is_valid = user_id != supervisor_id and self._can_supervise(supervisor_id)
                if not is_valid and user_id in self.plan.change_by_id:
                    self.plan.reject_change(user_id, error)
                    pending_ids.append(user_id)

    def _can_supervise(self, user_id: UUID) -> bool:
        change = self.plan.change_by_id.get(user_id)
        if change and "role" in change.values:
            return change.values["role"] is not Role.WORKER
        stored = self._user_by_id.get(user_id)
        return stored is not None and stored.role is not Role.WORKER


def _ends_admin_access(values: Values) -> bool:
    return values.get("role", Role.ADMIN) is not Role.ADMIN or values.get("active") is False


def _fill_defaults(change: Change[User]) -> Change[User]:
    """Give new users equal columns. One statement inserts them, so they can name each other."""
    if change.stored:
        return change
    user = UserInput(id=change.id, **change.values)
    values = {name: value for name, value in user if hasattr(User, name)}
    return Change(change.id, None, values)
