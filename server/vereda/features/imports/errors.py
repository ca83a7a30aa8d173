"""Why a file or one of its rows is rejected. The app translates these stable codes."""

from enum import StrEnum

from vereda.errors import ApiError, ErrorCode


class FileErrorReason(StrEnum):
    """The `details.reason` of an `unreadable_file` error."""

    EMPTY_FILE = "empty_file"
    LEGACY_OR_ENCRYPTED_WORKBOOK = "legacy_or_encrypted_workbook"
    UNSUPPORTED_FORMAT = "unsupported_format"
    MALFORMED_CSV = "malformed_csv"


class UnreadableFileError(ApiError):
    def __init__(self, reason: FileErrorReason, message: str, **details: int) -> None:
        super().__init__(
            ErrorCode.UNREADABLE_FILE, f"file: {message}", {"reason": reason, **details}
        )


class FileTooLargeError(ApiError):
    def __init__(self, limit: int, unit: str) -> None:
        super().__init__(
            ErrorCode.TOO_LARGE,
            f"file: exceeds the limit of {limit:,} {unit.replace('_', ' ')}; split the file",
            {"limit": limit, "unit": unit},
        )


class ImportErrorCode(StrEnum):
    EXTRA_CELLS = "extra_cells"
    SPREADSHEET_ERROR = "spreadsheet_error"
    MISSING_VALUE = "missing_value"
    INVALID_VALUE = "invalid_value"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    CODE_SAVED_AS_NUMBER = "code_saved_as_number"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    INVALID_WEEKDAYS = "invalid_weekdays"
    AMBIGUOUS_WEEKDAYS = "ambiguous_weekdays"
    INVALID_BOOLEAN = "invalid_boolean"
    INVALID_EMAIL = "invalid_email"
    INVALID_ROLE = "invalid_role"
    DUPLICATE_ROW = "duplicate_row"
    REFERENCE_NOT_FOUND = "reference_not_found"
    AMBIGUOUS_REFERENCE = "ambiguous_reference"

    # Stores
    MISSING_POSITION = "missing_position"
    ADDRESS_NOT_FOUND = "address_not_found"

    # Users
    DUPLICATE_EMAIL = "duplicate_email"
    DUPLICATE_CODE = "duplicate_code"
    INVALID_SUPERVISOR = "invalid_supervisor"
    LAST_ADMIN = "last_admin"

    # Schedules
    AMBIGUOUS_SCHEDULE = "ambiguous_schedule"
    INVALID_DATE_RANGE = "invalid_date_range"
    CONFLICTING_END_DATE = "conflicting_end_date"
    TOO_MANY_STOPS = "too_many_stops"


class RowError(Exception):
    """Rejects one row. `field_name` identifies the cell at fault, where there is one."""

    def __init__(self, code: ImportErrorCode, message: str, field_name: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_name = field_name
