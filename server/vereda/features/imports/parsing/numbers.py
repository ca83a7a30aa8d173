import re

from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.parsing.text import fold_text

DECIMAL_NUMBER = re.compile(r"[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?")
THOUSANDS_OR_DECIMALS = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
ROUNDED_CODE = re.compile(r"\d([.,]\d+)?[eE]\+\d+")


def is_number(text: str) -> bool:
    return DECIMAL_NUMBER.fullmatch(_normalize_number(text)) is not None


def parse_degrees(text: str) -> float:
    """Parse a coordinate. It is below 1,000, so a comma or a point is always a decimal mark."""
    return _parse_decimal(_normalize_number(text).removesuffix("°"))


def parse_metres(text: str) -> int:
    return parse_integer(_normalize_number(text).removesuffix("m"))


def parse_integer(text: str) -> int:
    number_text = _normalize_number(text)
    if THOUSANDS_OR_DECIMALS.fullmatch(number_text):
        raise RowError(
            ImportErrorCode.AMBIGUOUS_NUMBER,
            "the separator may mark thousands or decimals; write the number without it",
        )
    number = _parse_decimal(number_text)
    if not number.is_integer():
        raise RowError(ImportErrorCode.INVALID_NUMBER, "expected an integer")
    return int(number)


def parse_code(text: str) -> str:
    """Return an identifier unchanged, unless a spreadsheet has rounded it, as in 7.50123E+12."""
    if ROUNDED_CODE.fullmatch(text):
        raise RowError(
            ImportErrorCode.CODE_SAVED_AS_NUMBER,
            "the code was saved as a rounded number; format the column as text and enter it again",
        )
    return text


def _normalize_number(text: str) -> str:
    if DECIMAL_NUMBER.fullmatch(text):
        return text
    number_text = fold_text(text).replace("\N{MINUS SIGN}", "-").replace("\N{EN DASH}", "-")
    # A space is dropped before a unit or a group of thousands, so that "19 43" stays invalid.
    return re.sub(r" (?=\d{3}\b|\D)", "", number_text)


def _parse_decimal(number_text: str) -> float:
    if not DECIMAL_NUMBER.fullmatch(number_text):
        raise RowError(
            ImportErrorCode.INVALID_NUMBER, "expected a number such as 150, -99.14 or -99,14"
        )
    return float(number_text.replace(",", "."))
