from vereda.record_filters import RecordFilter
from vereda.schemas import Date, ShortText


class ReportFilter(RecordFilter):
    start_date: Date
    end_date: Date


class ChainReportFilter(ReportFilter):
    # An empty string selects the stores that belong to no chain.
    chain: ShortText | None = None
