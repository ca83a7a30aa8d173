import csv
import io
import math
import re
from collections.abc import Iterator
from itertools import islice

import charset_normalizer

from vereda.features.imports.errors import FileErrorReason, UnreadableFileError
from vereda.features.imports.reading.sheet import LEADING_ROW_COUNT, Sheet, enumerate_filled_rows

# In order of preference. Unrestricted detection reads Spanish text as Windows-1250.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# In order of preference. The comma is last, because it also occurs in numbers and addresses.
DELIMITERS = "\t;|,"
DELIMITER_DECLARATION = re.compile(r'"?sep=([^\w\r\n" ])[^\r\n]*(\r\n|\r|\n)', re.IGNORECASE)
# PDF, HTML, XML and JSON
OTHER_FORMAT_PREFIX = re.compile(r"\s*(%PDF|<|\{|\[\s*\{)")


def read_csv_sheets(content: bytes) -> list[Sheet]:
    """Return one candidate per possible delimiter."""
    text = _decode_text(content)
    delimiters = DELIMITERS
    if declaration := DELIMITER_DECLARATION.match(text):
        # Excel hides this line, so it has no row number.
        delimiters, text = declaration[1], text[declaration.end() :]
    return [_build_sheet(text, delimiter) for delimiter in delimiters]


def _decode_text(content: bytes) -> str:
    # The library's scores are ignored: they reject or misread short files dense in accents.
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None or OTHER_FORMAT_PREFIX.match(str(match)):
        raise UnreadableFileError(
            FileErrorReason.UNSUPPORTED_FORMAT,
            "is neither an XLSX workbook nor CSV text in UTF-8, UTF-16 or Windows-1252",
        )
    return str(match)


def _build_sheet(text: str, delimiter: str) -> Sheet:
    # Valid quoting looks malformed under a wrong delimiter, so candidates are compared leniently.
    lenient_rows = enumerate_filled_rows(_split_rows(text, delimiter, strict=False))
    return Sheet(
        leading_rows=list(islice(lenient_rows, LEADING_ROW_COUNT)),
        rows=enumerate_filled_rows(_split_rows(text, delimiter, strict=True)),
    )


def _split_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    row_number = 1
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            yield cells
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            FileErrorReason.MALFORMED_CSV,
            f"row {row_number} is not valid CSV ({error}); check its quotation marks",
            row=row_number,
        ) from error
