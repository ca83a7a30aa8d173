"""Reads and replaces the whole content of the database."""

import json
from functools import cache

from sqlalchemy import func, select, text
from sqlalchemy.dialects.postgresql import aggregate_order_by

from vereda.models.base import Base


def load_all_rows(engine):
    """Return each table's rows as JSON objects, in primary key order."""
    with engine.connect() as connection:
        rows_by_table = connection.execute(_select_all_rows()).mappings().one()
    return {name: rows or [] for name, rows in rows_by_table.items()}


def replace_all_rows(engine, rows_by_table):
    """Empty every table, then insert rows in the format of `load_all_rows`."""
    names = [table.name for table in Base.metadata.sorted_tables]
    statements = [f'DELETE FROM "{name}"' for name in reversed(names)] + [
        f'INSERT INTO "{name}" SELECT * FROM json_populate_recordset(NULL::"{name}", :{name})'
        for name in rows_by_table
    ]
    parameters = {name: json.dumps(rows) for name, rows in rows_by_table.items()}
    with engine.begin() as connection:
        connection.execute(text(";".join(statements)), parameters)


@cache
def _select_all_rows():
    columns = []
    for table in Base.metadata.sorted_tables:
        rows = func.jsonb_agg(aggregate_order_by(table.table_valued(), *table.primary_key))
        columns.append(select(rows).select_from(table).label(table.name))
    return select(*columns)
