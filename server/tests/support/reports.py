"""Reads reports and exports as the app does."""

import csv
import io

from openpyxl import load_workbook

from tests.support.records import MONDAY, check_in, check_out, save_capture

MONDAY_RANGE = {"startDate": MONDAY, "endDate": MONDAY}
TUESDAY_MORNING = "2026-03-17T08:55:00-06:00"


def get_attendance(client, **query):
    return client.get("/reports/attendance", query_string=query or {"date": MONDAY}).json


def get_report(client, path, **query):
    """Return the body of `/reports/<path>`, by default for Monday."""
    return client.get(f"/reports/{path}", query_string=MONDAY_RANGE | query).json


def pick_values(item, *keys):
    return tuple(item[key] for key in keys)


def pick_rows(items, *keys):
    return [pick_values(item, *keys) for item in items]


def fetch_all_items(client, path, **query):
    page = get_report(client, path, **query)
    items = page["items"]
    while page["nextCursor"]:
        page = get_report(client, path, **query, cursor=page["nextCursor"])
        items += page["items"]
    return items


def submit_answers(client, store, form, values, time="09:05", **overrides):
    """Complete a visit with one capture, and return the visit's id."""
    visit_id = check_in(client, store).json["id"]
    assert save_capture(client, visit_id, form, values, time, **overrides).status_code == 201
    return check_out(client, visit_id).json["id"]


def request_export(client, report="attendance", **parameters):
    payload = {"report": report, "format": "csv"} | MONDAY_RANGE | parameters
    return client.post("/exports", json=payload)


def read_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def read_xlsx_cells(content):
    headers, *rows = load_workbook(io.BytesIO(content)).active.iter_rows()
    return [{header.value: cell for header, cell in zip(headers, row, strict=True)} for row in rows]
