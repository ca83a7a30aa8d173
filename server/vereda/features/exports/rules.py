from werkzeug.utils import secure_filename

from vereda.errors import ApiError, ErrorCode
from vereda.features.exports.schemas import ExportFormat, ExportInput
from vereda.features.exports.table import Table

# Excludes the header row.
MAX_EXCEL_ROW_COUNT = 1_048_575
MAX_EXCEL_COLUMN_COUNT = 16_384
MAX_FILE_NAME_PREFIX_LENGTH = 80


def build_file_name(table: Table, parameters: ExportInput) -> str:
    prefix = secure_filename(f"{table.title} {table.subject}")[:MAX_FILE_NAME_PREFIX_LENGTH]
    return f"{prefix}_{parameters.start_date}_{parameters.end_date}.{parameters.format}"


def validate_table_size(file_format: ExportFormat, row_count: int, column_count: int) -> None:
    exceeds_excel = row_count > MAX_EXCEL_ROW_COUNT or column_count > MAX_EXCEL_COLUMN_COUNT
    if file_format is ExportFormat.XLSX and exceeds_excel:
        raise ApiError(
            ErrorCode.EXCEL_LIMIT_EXCEEDED,
            f"format: xlsx holds {MAX_EXCEL_ROW_COUNT} rows and {MAX_EXCEL_COLUMN_COUNT} columns, "
            f"but the export has {row_count} and {column_count}; use csv or a shorter range",
        )
