"""Sends cases to an installation with two organisations, which is populated only once."""

import io
import json
import re
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy.orm import Session

from tests.access.cases import NEW_ID_PREFIX
from tests.access.population import PopulatedOrganisation
from tests.support.database_rows import load_all_rows, replace_all_rows
from vereda.schemas import UUID_PATTERN

FOREIGN_LABEL = "Foreign organisation"
OTHER_TEAM_LABEL = "Other team"


class AccessDriver:
    def __init__(self, app, engine):
        self._app = app
        self._engine = engine
        replace_all_rows(engine, {})
        with Session(engine, expire_on_commit=False) as session:
            # The callers come last, so that their exports could contain the others' rows.
            self.foreign = PopulatedOrganisation(app, session, FOREIGN_LABEL)
            self.foreign.add_callers()
            self.own = PopulatedOrganisation(app, session, "Own organisation")
            self._other_team_ids = self.own.add_other_team(OTHER_TEAM_LABEL)
            self.own.add_callers()
        self.initial_rows = load_all_rows(engine)
        self._needs_restore = False

    def send_request(self, case, role, id_by_index=None):
        """Send `case` to the initial rows. `id_by_index` overrides single placeholders."""
        if self._needs_restore:
            self.restore_rows()
        values = self.list_own_ids(case, role)
        for index, row_id in (id_by_index or {}).items():
            values[index] = row_id
        method, url, payload = case.build_request(values)
        self._needs_restore = method != "GET"
        body = {"json": payload}
        if case.file_content:
            body = {"data": payload | {"file": (io.BytesIO(case.file_content), "upload")}}
        return self._app.test_client().open(
            url, method=method, headers=self.build_headers(case, role), buffered=True, **body
        )

    def restore_rows(self):
        replace_all_rows(self._engine, self.initial_rows)

    def list_own_ids(self, case, role):
        """Return an id that `role` may use for each placeholder of `case`."""
        return [self._get_own_id(name, role) for name in case.placeholders]

    def build_headers(self, case, role):
        return {"Authorization": f"Bearer {self.own.tokens_by_role[role][case.token_key]}"}

    @contextmanager
    def remove_foreign_organisation(self):
        own_rows = {
            table_name: [row for row in rows if not self._is_foreign(row)]
            for table_name, rows in self.initial_rows.items()
        }
        replace_all_rows(self._engine, own_rows)
        self._needs_restore = False
        try:
            yield
        finally:
            self._needs_restore = True

    def list_hidden_values(self, role):
        """Return the ids and names that no reply to `role` may contain."""
        rows = [row for rows in self.initial_rows.values() for row in rows if self._is_foreign(row)]
        values = {FOREIGN_LABEL, *re.findall(UUID_PATTERN, json.dumps(rows))}
        if role != "admin":
            values |= {OTHER_TEAM_LABEL, *self._other_team_ids.values()}
        return values

    def list_hidden_ids(self, placeholder, role):
        """Return the foreign organisation's id and, except for an admin, the other team's."""
        hidden_ids = [self.foreign.ids_by_role[role][placeholder]]
        if role != "admin" and placeholder in self._other_team_ids:
            hidden_ids.append(self._other_team_ids[placeholder])
        return hidden_ids

    def _is_foreign(self, row):
        return self.foreign.id in (row.get("org_id"), row.get("id"))

    def _get_own_id(self, placeholder, role):
        if placeholder.startswith(NEW_ID_PREFIX):
            return str(uuid4())
        return self.own.ids_by_role[role][placeholder]
