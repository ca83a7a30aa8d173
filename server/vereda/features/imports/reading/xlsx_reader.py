import io
import re
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import chain, islice
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell import Cell, MergedCell

from vereda.features.imports.errors import FileErrorReason, FileTooLargeError, UnreadableFileError
from vereda.features.imports.reading.sheet import LEADING_ROW_COUNT, Sheet, enumerate_filled_rows

MAX_EXPANDED_BYTES = 100 * 1024 * 1024
# Excel keeps 15 significant digits and replaces the rest with zeros.
MAX_EXACT_INTEGER = 10**15 - 1
# A number format that pads a code, such as 00000, 000\-000 or "T-"0000.
CODE_FORMAT = re.compile(r'(?:"(?P<prefix>[^"]*)")?(?P<mask>0[0-]*0)')


def read_xlsx_sheets(content: bytes) -> list[Sheet]:
    """Return one candidate per visible worksheet."""
    with _convert_workbook_errors(), ZipFile(io.BytesIO(content)) as archive:
        expanded_size = sum(member.file_size for member in archive.infolist())
    if expanded_size > MAX_EXPANDED_BYTES:
        raise FileTooLargeError(MAX_EXPANDED_BYTES, "expanded_bytes")
    with _convert_workbook_errors():
        workbook = load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    return [
        _build_sheet(workbook, worksheet.title)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _build_sheet(workbook: Workbook, worksheet_name: str) -> Sheet:
    rows = enumerate_filled_rows(_read_rows(workbook, worksheet_name))
    leading_rows = list(islice(rows, LEADING_ROW_COUNT))
    return Sheet(leading_rows, chain(leading_rows, rows), worksheet_name)


def _read_rows(workbook: Workbook, worksheet_name: str) -> Iterator[list[str]]:
    worksheet = workbook[worksheet_name]
    # Some programs declare wrong dimensions, which would truncate the table.
    worksheet.reset_dimensions()
    with _convert_workbook_errors():
        for cells in worksheet.iter_rows():
            yield [_format_cell(cell) for cell in cells]


def _format_cell(cell: Cell | MergedCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, bool) or not isinstance(value, int | float) or value < 0 or value % 1:
        return str(value)
    if value > MAX_EXACT_INTEGER:
        return f"{value:E}"
    return _format_integer(int(value), cell.number_format)


def _format_integer(value: int, number_format: str) -> str:
    """Return `value` as the spreadsheet shows it, with the leading zeros of `number_format`."""
    code_format = CODE_FORMAT.fullmatch(number_format.replace("\\", ""))
    if code_format is None:
        return str(value)
    remaining_digits = str(value).zfill(code_format["mask"].count("0"))
    groups: list[str] = []
    for group_mask in reversed(code_format["mask"].split("-")[1:]):
        split_index = len(remaining_digits) - len(group_mask)
        groups.insert(0, remaining_digits[split_index:])
        remaining_digits = remaining_digits[:split_index]
    return (code_format["prefix"] or "") + "-".join([remaining_digits, *groups])


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    # openpyxl has no common exception: damaged input raises KeyError, TypeError, ParseError, etc.
    except Exception as error:
        raise UnreadableFileError(
            FileErrorReason.UNSUPPORTED_FORMAT,
            "is a damaged XLSX workbook or another format, such as ODS; save it as XLSX or CSV",
        ) from error
