"""Set-based reads and writes. The number of statements does not grow with the number of rows."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    TableValuedAlias,
    cast,
    column,
    func,
    insert,
    literal,
    update,
)

from vereda.authorization import Caller
from vereda.database import db
from vereda.features.imports.plan import Change, EntityT
from vereda.features.imports.rows import Values
from vereda.models.base import Entity
from vereda.scoping import select_visible


def load_entities(model: type[EntityT], caller: Caller) -> Sequence[EntityT]:
    statement = select_visible(model, caller).execution_options(populate_existing=True)
    return db.session.scalars(statement).all()


def write_changes(model: type[EntityT], changes: Iterable[Change[EntityT]], caller: Caller) -> None:
    """Run one statement per set of changed columns, so that no other column is overwritten."""
    new_records: list[Values] = []
    changed_records: list[Values] = []
    for change in changes:
        if change.stored is None:
            new_records.append({"id": change.id, "org_id": caller.organisation.id} | change.values)
        elif changed_values := change.get_changed_values():
            changed_records.append({"id": change.id} | changed_values)

    for source in build_record_sets(model, new_records):
        db.session.execute(insert(model).from_select(source.c.keys(), source.select()))
    for source in build_record_sets(model, changed_records):
        db.session.execute(
            update(model)
            .where(model.id == source.c.id)
            .values({name: value for name, value in source.c.items() if name != "id"})
            .execution_options(synchronize_session=False)
        )


def build_record_sets(model: type[Entity], records: list[Values]) -> list[TableValuedAlias]:
    """Group `records` by their keys, and pass each group to PostgreSQL as one JSON parameter."""
    records_by_names = defaultdict(list)
    for record in records:
        records_by_names[frozenset(record)].append(record)
    return [
        func.json_to_recordset(cast(literal(to_json(group).decode()), JSON))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in sorted(names)))
        .render_derived(with_types=True)
        for names, group in records_by_names.items()
    ]
