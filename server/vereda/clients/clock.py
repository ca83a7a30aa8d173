import datetime as dt
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> dt.datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_time(self) -> dt.datetime:
        return dt.datetime.now(dt.UTC)
