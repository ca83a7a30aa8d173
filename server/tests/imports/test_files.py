import io
import unicodedata
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.imports import build_workbook, get_counts, list_errors, save_workbook

HEADER = "code;name;lat;lng"
ROW = "007;São João;-23,55;-46,63"
EXPECTED_STORES = [("007", "São João", -23.55, -46.63)]
WORKBOOK_ROWS = [["code", "name", "lat", "lng"], ["007", "São João", -23.55, -46.63]]


def list_stores(import_client):
    return import_client.list_values("stores", "code", "name", "lat", "lng")


def build_archive(member_name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(member_name, content)
    return output.getvalue()


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8-sig", "utf-8", "utf-16"])
def test_code_and_accents_survive_each_encoding(import_client, encoding):
    import_client.import_file("stores", f"{HEADER}\r\n{ROW}\r\n".encode(encoding))

    assert list_stores(import_client) == EXPECTED_STORES


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8"])
@pytest.mark.parametrize("name", ["ÑANDÚ ÑANDÚ", "ÑÁÉÍ °º ª½"])
def test_short_file_dense_in_accents_is_decoded(import_client, name, encoding):
    import_client.import_file("products", f"sku;name\n0;{name}\n".encode(encoding))

    assert import_client.list_values("products", "name") == [name]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"{HEADER}\n{ROW}".replace(";", "\t"), id="tabs"),
        pytest.param('code, name, lat, lng\n007, São João, "-23,55", "-46,63"', id="commas"),
        pytest.param('"code";"name";"lat";"lng"\n"007";"São João";-23,55;-46,63', id="quotes"),
        pytest.param(f"sep=;\n{HEADER}\n{ROW}", id="delimiter declaration"),
        pytest.param(f"{HEADER}\r{ROW}\r", id="carriage returns"),
        pytest.param(f"Store\nExported by Ana, March 3, 2026\n\n{HEADER}\n{ROW}", id="titles"),
        pytest.param(f"{HEADER}\n\n  \n{ROW}\n;;;\n", id="empty rows"),
        pytest.param(f";{HEADER};;\n;{ROW};;", id="empty columns"),
        pytest.param(f"{HEADER}\n{ROW};", id="trailing delimiter"),
        pytest.param(f"{HEADER}\n{ROW}\n{HEADER}", id="repeated header"),
        pytest.param(unicodedata.normalize("NFD", f"{HEADER}\n{ROW}"), id="decomposed accents"),
        pytest.param(f"{HEADER}\n007 ;São\xa0João\0;-23,55;-46,63", id="invisible characters"),
    ],
)
def test_resaved_csv_reads_like_the_clean_file(import_client, text):
    job = import_client.import_file("stores", text)

    assert get_counts(job) == (1, 0, 0)
    assert list_stores(import_client) == EXPECTED_STORES


def test_file_without_header_keeps_its_first_row(import_client):
    import_client.import_file("stores", ROW, {"code": "A", "name": "B", "lat": "C", "lng": "D"})

    assert list_stores(import_client) == EXPECTED_STORES


def test_unknown_headers_are_found_below_a_title(import_client):
    preview = import_client.preview_file("stores", f"Filialen\nNr;Laden;Breite;Länge\n{ROW}")

    assert preview["columns"] == ["Nr", "Laden", "Breite", "Länge"]


def test_blank_and_repeated_headers_get_their_column_letter(import_client):
    preview = import_client.preview_file("products", "sku,name,,name\n1,Cola,x,Soda")

    assert preview["columns"] == ["sku", "name", "C", "name (D)"]


def test_error_has_the_row_number_that_a_spreadsheet_shows(import_client):
    text = f'sep=;\nTitle\n\n{HEADER}\n1;"Two\nlines";1;1\n\n2;;1;1'

    assert list_errors(import_client.preview_file("stores", text)) == [(6, "name", "missing_value")]


def test_unquoted_decimal_commas_do_not_shift_the_position(import_client):
    preview = import_client.preview_file("stores", f"{HEADER}\n{ROW}".replace(";", ","))

    assert list_errors(preview) == [(2, None, "extra_cells")]


def test_unclosed_quote_is_refused_with_its_row(import_client):
    error = import_client.preview_file("products", 'sku,name\n1,"Cola\n2,Water\n')

    assert error["details"] == {"reason": "malformed_csv", "row": 2}


def test_worksheet_with_the_table_is_selected(import_client):
    workbook = build_workbook([["Stores, March"], [], *WORKBOOK_ROWS])
    workbook.create_sheet("Notes", 0).append(["Ask Ana", "before editing"])

    import_client.import_file("stores", save_workbook(workbook))

    assert list_stores(import_client) == EXPECTED_STORES


def test_hidden_worksheet_is_ignored(import_client):
    workbook = build_workbook(WORKBOOK_ROWS)
    workbook.copy_worksheet(workbook.active).title = "Current"
    workbook.worksheets[0].sheet_state = "hidden"

    preview = import_client.preview_file("stores", save_workbook(workbook))

    assert preview["worksheetName"] == "Current"


@pytest.mark.parametrize(
    ("value", "number_format", "expected_sku"),
    [
        (7, "000", "007"),
        (1234, "000", "1234"),
        (1234, r"000\-000", "001-234"),
        (7, '"T-"0000', "T-0007"),
        (7501234567890, "0.00E+00", "7501234567890"),
    ],
)
def test_numeric_code_keeps_its_displayed_digits(import_client, value, number_format, expected_sku):
    workbook = build_workbook([["sku", "name"], [value, "Cola"]])
    workbook.active["A2"].number_format = number_format

    import_client.import_file("products", save_workbook(workbook))

    assert import_client.list_values("products", "sku") == [expected_sku]


def test_formula_error_is_not_imported_as_text(import_client):
    content = save_workbook(build_workbook([["sku", "name"], [], ["1", "#N/A"]]))

    preview = import_client.preview_file("products", content)

    assert list_errors(preview) == [(3, "name", "spreadsheet_error")]


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(HEADER, "empty_file", id="header only"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "legacy_or_encrypted_workbook", id="xls"),
        pytest.param(build_archive("content.xml", "<a/>"), "unsupported_format", id="ods"),
        pytest.param(b"PK\x03\x04truncated", "unsupported_format", id="damaged xlsx"),
        pytest.param(b"%PDF-1.7\n1 0 obj", "unsupported_format", id="pdf"),
        pytest.param(b"<html>\n<table>", "unsupported_format", id="html"),
        pytest.param(bytes(range(256)), "unsupported_format", id="binary"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(import_client, content, expected_reason):
    response = import_client.post_file("/imports", "stores", content)

    assert (response.status_code, response.json["code"]) == (422, "unreadable_file")
    assert response.json["details"]["reason"] == expected_reason


@pytest.mark.parametrize(
    ("build_content", "expected_unit"),
    [
        (lambda: b"x" * (20 * 1024 * 1024 + 1), "bytes"),
        (lambda: b"x" * (21 * 1024 * 1024), "bytes"),
        (lambda: "sku,name\n" + "1,Cola\n" * 100_001, "rows"),
        (lambda: "x," * 501, "columns"),
        (lambda: build_archive("sheet.xml", b" " * (100 * 1024 * 1024 + 1)), "expanded_bytes"),
    ],
)
def test_oversized_file_is_refused_without_a_job(import_client, build_content, expected_unit):
    response = import_client.post_file("/imports", "products", build_content())

    assert (response.status_code, response.json["details"]["unit"]) == (413, expected_unit)


def test_file_at_the_row_limit_is_accepted(import_client):
    content = "sku,name\n" + "1,Sparkling water 600 ml\n" * 100_000

    response = import_client.post_file("/imports", "products", content)

    assert (response.status_code, response.json["totalCount"]) == (202, 100_000)
