import datetime as dt

import pytest

from vereda.features.imports.errors import RowError
from vereda.features.imports.parsing.dates import DateOrder, infer_date_order, parse_date
from vereda.features.imports.parsing.keywords import parse_boolean, parse_role
from vereda.features.imports.parsing.numbers import parse_code, parse_degrees, parse_metres
from vereda.features.imports.parsing.weekdays import parse_weekdays


def capture_error(parse_text, *arguments):
    with pytest.raises(RowError) as exception_info:
        parse_text(*arguments)
    return exception_info.value


@pytest.mark.parametrize(
    "text", ["-99.141", "-99,141", "\N{MINUS SIGN}99.141", "-99.141°", "-9.9141E+01"]
)
def test_coordinate_spellings_are_equal(text):
    assert parse_degrees(text) == -99.141


@pytest.mark.parametrize("text", ["19.432.608", "19 43", "NaN", "inf", "1_9", "approx. 19", "9 W"])
def test_malformed_coordinate_is_rejected(text):
    assert capture_error(parse_degrees, text).code == "invalid_number"


@pytest.mark.parametrize("text", ["1500", "1500.0", "1500,00", "1 500", "1500 m", "1500m"])
def test_radius_spellings_are_equal(text):
    assert parse_metres(text) == 1500


@pytest.mark.parametrize("text", ["1,500", "1.000"])
def test_radius_with_one_separator_and_three_digits_is_ambiguous(text):
    assert capture_error(parse_metres, text).code == "ambiguous_number"


@pytest.mark.parametrize("text", ["150.5", "2 km"])
def test_radius_must_be_whole_metres(text):
    assert capture_error(parse_metres, text).code == "invalid_number"


def test_barcode_rounded_by_a_spreadsheet_is_rejected():
    assert capture_error(parse_code, "7.50123E+12").code == "code_saved_as_number"


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-16",
        "2026/3/16",
        "2026-03-16 00:00:00",
        "2026-03-16T00:00",
        "16/03/2026",
        "3/16/2026",
        "16.03.26",
        "16-Mar-26",
        "March 16th, 2026",
        "lunes, 16 de marzo de 2026",
        "segunda-feira, 16 de março de 2026",
    ],
)
def test_date_spellings_are_equal(text):
    assert parse_date(text, None) == dt.date(2026, 3, 16)


def test_ambiguous_date_error_offers_both_dates():
    error = capture_error(parse_date, "01/02/2026", None)

    assert error.code == "ambiguous_date"
    assert "write 2026-01-02 or 2026-02-01" in error.message


@pytest.mark.parametrize("text", ["31/02/2026", "46097", "March 2026", "tomorrow"])
def test_malformed_date_is_rejected(text):
    assert capture_error(parse_date, text, None).code == "invalid_date"


@pytest.mark.parametrize(
    ("texts", "expected_order"),
    [
        (["01/02/2026", "31/12/2026"], DateOrder.DAY_FIRST),
        (["01/02/2026", "12/31/2026"], DateOrder.MONTH_FIRST),
        (["31/12/2026", "12/31/2026"], None),
        (["01/02/2026", "2026-12-31", "31 Dec 2026"], None),
    ],
)
def test_date_order_needs_consistent_numeric_evidence(texts, expected_order):
    assert infer_date_order(texts) is expected_order


@pytest.mark.parametrize(
    ("text", "expected_weekdays"),
    [
        ("Mon, Wed and Fridays", [1, 3, 5]),
        ("lun., mié. y vie.", [1, 3, 5]),
        ("L-X-V", [1, 3, 5]),
        ("segunda-feira/quarta-feira e sexta", [1, 3, 5]),
        ("2ª, 4.ª, 6ª feira", [1, 3, 5]),
        ("5;3;1", [1, 3, 5]),
        ("Mon - Fri", [1, 2, 3, 4, 5]),
        ("de lunes a sábado", [1, 2, 3, 4, 5, 6]),
        ("Sat to Mon", [1, 6, 7]),
        ("Sat-Sun", [6, 7]),
        ("Todos los días", [1, 2, 3, 4, 5, 6, 7]),
    ],
)
def test_weekday_lists_and_ranges_are_parsed(text, expected_weekdays):
    assert parse_weekdays(text) == expected_weekdays


@pytest.mark.parametrize("text", ["L, M, V", "Tue-Thu"])
def test_ambiguous_weekdays_are_rejected(text):
    assert capture_error(parse_weekdays, text).code == "ambiguous_weekdays"


@pytest.mark.parametrize("text", ["0", "8", "monthly", ",", "Mon-", "2 feira"])
def test_unknown_weekdays_are_rejected(text):
    assert capture_error(parse_weekdays, text).code == "invalid_weekdays"


@pytest.mark.parametrize(
    ("text", "expected_role"),
    [
        ("Field worker", "worker"),
        ("PROMOTORA", "worker"),
        ("Funcionário", "worker"),
        ("Supervisora", "supervisor"),
        ("Admin.", "admin"),
    ],
)
def test_role_names_are_parsed(text, expected_role):
    assert parse_role(text) == expected_role


def test_job_title_that_resembles_admin_is_rejected():
    assert capture_error(parse_role, "Administrativo").code == "invalid_role"


@pytest.mark.parametrize(
    ("text", "expected_value"), [("Sí", True), ("TRUE", True), ("Não", False), ("0", False)]
)
def test_booleans_are_parsed(text, expected_value):
    assert parse_boolean(text) is expected_value
