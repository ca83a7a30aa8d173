import datetime as dt

import pytest

from tests.support.factories import build_field
from tests.support.records import (
    TUESDAY,
    check_out,
    clock_in,
    clock_out,
    complete_visit,
    save_response,
    skip_store,
)
from tests.support.reports import pick_rows, pick_values, read_csv, read_xlsx_cells, submit_answers

FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)"]
SUBMISSION_COLUMN_COUNT = 8


@pytest.fixture
def shift(factory, worker, worker_client):
    factory.update_row(worker, code="007")
    clock_in(worker_client, "09:15")
    clock_out(worker_client, "18:35")


@pytest.fixture
def export_answer(factory, worker_client, store, export_file):
    """Return a function that exports one answer to a field labelled Facings."""

    def export_value(value, file_format, **definition):
        form = factory.create_form(fields=[build_field(**definition)])
        submit_answers(worker_client, store, form, {"facings": value})
        return export_file("answers", formId=str(form.id), format=file_format)

    return export_value


def read_answer_columns(content):
    return [list(row.items())[SUBMISSION_COLUMN_COUNT:] for row in read_csv(content)]


def test_csv_has_local_times_and_employee_codes(shift, export_file):
    assert export_file().decode().splitlines()[1] == (
        "007,Lucía Ríos,2026-03-16,2026-03-16 09:15:00,2026-03-16 18:35:00,9.3333,33600,"
        "Yes,No,No,No,No,Yes,No,No,No,No"
    )


def test_csv_starts_with_a_byte_order_mark(export_file):
    assert export_file().startswith(b"\xef\xbb\xbfEmployee code,Person,Date,")


def test_spanish_export_translates_headers_and_values(shift, export_file):
    [row] = read_csv(export_file(language="es"))

    assert pick_values(row, "Código de empleado", "Retraso") == ("007", "Sí")


def test_language_defaults_to_the_accept_language_header(supervisor_client, export_file):
    supervisor_client.environ_base["HTTP_ACCEPT_LANGUAGE"] = "es-MX"

    assert export_file().decode("utf-8-sig").startswith("Código de empleado,Persona,")


def test_xlsx_cells_are_typed(shift, export_file):
    [row] = read_xlsx_cells(export_file(format="xlsx"))

    cells = pick_values(row, "Employee code", "Person", "Date", "Clock-out", "Time in seconds")
    assert [cell.value for cell in cells] == [
        "007",
        "Lucía Ríos",
        dt.datetime.fromisoformat("2026-03-16"),
        dt.datetime.fromisoformat("2026-03-16T18:35"),
        33600,
    ]


def test_xlsx_rounds_hours_only_for_display(shift, export_file):
    cell = read_xlsx_cells(export_file(format="xlsx"))[0]["Hours"]

    assert (cell.value, cell.number_format) == (pytest.approx(9.333333333), "0.00")


def test_totals_cover_a_half_month(clock, worker_client, export_file):
    clock.set_time("2026-04-02T09:00:00-06:00")
    for date in ("2026-03-15", TUESDAY, "2026-03-31", "2026-04-01"):
        clock_in(worker_client, date=date)
        clock_out(worker_client, "17:30", date)

    rows = read_csv(export_file("attendance_totals", endDate="2026-03-31"))

    assert pick_rows(rows, "Person", "From", "To", "Hours", "Days present") == [
        ("Lucía Ríos", "2026-03-16", "2026-03-31", "17.0", "2")
    ]


def test_visits_export_has_stops_and_unplanned_visits(
    factory, schedule, stores, store, worker_client, export_file
):
    factory.update_row(store, code="007")
    complete_visit(worker_client, stores[0], "10:00")
    skip_store(worker_client, stores[1])
    complete_visit(worker_client, store, "09:00")

    rows = read_csv(export_file("visits"))

    assert pick_rows(rows, "Store code", "Store", "Status", "Reason", "Check-in") == [
        ("", "A", "Visited", "", "2026-03-16 10:00:00"),
        ("", "B", "Unvisited", "Store closed", ""),
        ("", "C", "Pending", "", ""),
        ("007", "Mercadia Durango", "Unplanned", "", "2026-03-16 09:00:00"),
    ]


def test_outcome_filters_the_visits_export(schedule, stores, worker_client, export_file):
    skip_store(worker_client, stores[1])

    assert pick_rows(read_csv(export_file("visits", outcome="unvisited")), "Store") == [("B",)]


@pytest.mark.parametrize("text", FORMULAS)
def test_csv_text_is_never_a_formula(export_answer, text):
    assert read_csv(export_answer(text, "csv", type="text"))[0]["Facings"] == f"'{text}"


@pytest.mark.parametrize("text", [*FORMULAS, "#N/A"])
def test_xlsx_text_is_never_a_formula(export_answer, text):
    cell = read_xlsx_cells(export_answer(text, "xlsx", type="text"))[0]["Facings"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_csv_escapes_headers_and_options(export_answer):
    content = export_answer(
        ["=A", "B"], "csv", label="=C", type="multiple_choice", options=["=A", "B"]
    )

    assert read_answer_columns(content) == [[("'=C", "'=A; B")]]


def test_csv_negative_number_stays_a_number(export_answer):
    assert read_csv(export_answer(-12.5, "csv"))[0]["Facings"] == "-12.5"


def test_xlsx_negative_number_stays_a_number(export_answer):
    assert read_xlsx_cells(export_answer(-12.5, "xlsx"))[0]["Facings"].value == -12.5


def test_csv_keeps_separators_inside_text(export_answer):
    text = 'São João, "centro"\nsecond line'

    assert read_csv(export_answer(text, "csv", type="text"))[0]["Facings"] == text


def test_xlsx_replaces_characters_that_xml_forbids(export_answer):
    [row] = read_xlsx_cells(export_answer("a\x07b\x0bc\uffffd", "xlsx", type="text"))

    assert row["Facings"].value == "a b c d"


def test_answer_to_a_removed_option_stays_in_its_column(
    factory, edit_form, worker_client, store, export_file
):
    display = {"key": "display", "label": "Display", "type": "multiple_choice"}
    form = factory.create_form(
        fields=[build_field(**display, options=["A", "B", "C"]), build_field()]
    )
    edit_form(form, build_field(**display, options=["A", "C"]), build_field())
    submit_answers(worker_client, store, form, {"display": ["B", "C"], "facings": 4})

    rows = read_answer_columns(export_file("answers", formId=str(form.id)))

    assert rows == [[("Display", "B; C"), ("Facings", "4")]]


def test_new_version_only_appends_columns(form, edit_form, worker_client, store, export_file):
    submit_answers(worker_client, store, form, {"facings": 0})
    edit_form(form, build_field(key="price", label="Price"), build_field(type="yes_no"))
    values = {"price": 18, "facings": False}
    submit_answers(worker_client, store, form, values, "10:00", formVersion=2)

    assert read_answer_columns(export_file("answers", formId=str(form.id))) == [
        [("Facings", "0"), ("Price", ""), ("Facings (v2)", "")],
        [("Facings", ""), ("Price", "18"), ("Facings (v2)", "No")],
    ]


def test_header_uses_the_newest_label(form, edit_form, worker_client, store, export_file):
    submit_answers(worker_client, store, form, {"facings": 4})
    edit_form(form, build_field(label="Shelf facings"))

    rows = read_answer_columns(export_file("answers", formId=str(form.id)))

    assert rows == [[("Shelf facings", "4")]]


def test_survey_is_exported_like_a_form(worker_client, visit_id, survey, export_file):
    save_response(worker_client, visit_id, survey, {"facings": 4})
    check_out(worker_client, visit_id)

    rows = read_answer_columns(export_file("answers", surveyId=str(survey.id)))

    assert rows == [[("Facings", "4")]]


def test_each_product_has_a_column(factory, export_answer):
    cola_id = str(factory.create_product("Cola", sku="C1").id)
    water_id = str(factory.create_product("Water", sku="W1").id)

    content = export_answer(
        {water_id: 0}, "csv", type="product_list", product_ids=[cola_id, water_id]
    )

    assert read_answer_columns(content) == [
        [("Facings: Cola (C1)", ""), ("Facings: Water (W1)", "0")]
    ]
