from vereda.errors import ApiError, ErrorCode
from vereda.features.reports.schemas import ReportFilter

# Any two consecutive years.
MAX_RANGE_DAYS = 731


def count_days(filters: ReportFilter) -> int:
    return (filters.end_date - filters.start_date).days + 1


def validate_range_length(filters: ReportFilter) -> None:
    if count_days(filters) > MAX_RANGE_DAYS:
        raise ApiError(
            ErrorCode.RANGE_TOO_LONG,
            f"startDate {filters.start_date} to endDate {filters.end_date} spans "
            f"{count_days(filters)} days; the maximum is {MAX_RANGE_DAYS}",
            {"maxDays": MAX_RANGE_DAYS},
        )


def calculate_percent(count: int, total_count: int) -> int | None:
    """Return the percentage rounded half up, or None when `total_count` is 0."""
    if total_count == 0:
        return None
    return (200 * count + total_count) // (2 * total_count)
