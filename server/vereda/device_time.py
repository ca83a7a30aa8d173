"""Distinguishes a wrong device clock from a record that waited offline."""

import datetime as dt
from dataclasses import dataclass

from flask import request
from pydantic import TypeAdapter, ValidationError

from vereda.schemas import Timestamp

DEVICE_TIME_HEADER = "X-Device-Time"
TIMING_TOLERANCE = dt.timedelta(minutes=10)

_timestamp_adapter: TypeAdapter[dt.datetime] = TypeAdapter(Timestamp)


@dataclass(frozen=True)
class UploadTiming:
    # Device clock minus server clock; None when the device did not state its time.
    clock_skew_seconds: float | None
    clock_skewed: bool
    synced_late: bool


def read_device_time() -> dt.datetime | None:
    """Return the request's `X-Device-Time`. A malformed header must not fail a record."""
    try:
        return _timestamp_adapter.validate_python(request.headers.get(DEVICE_TIME_HEADER))
    except ValidationError:
        return None


def assess_upload_timing(
    recorded_at: dt.datetime, device_time: dt.datetime | None, server_time: dt.datetime
) -> UploadTiming:
    """Compare a record's device timestamp with both clocks at the moment of its upload."""
    if device_time is None:
        return UploadTiming(
            clock_skew_seconds=None,
            clock_skewed=False,
            synced_late=server_time - recorded_at > TIMING_TOLERANCE,
        )
    skew = device_time - server_time
    # A timestamp in the future reveals a clock that was corrected before the upload.
    recorded_in_future = recorded_at - server_time > TIMING_TOLERANCE
    return UploadTiming(
        clock_skew_seconds=skew.total_seconds(),
        clock_skewed=abs(skew) > TIMING_TOLERANCE or recorded_in_future,
        synced_late=device_time - recorded_at > TIMING_TOLERANCE,
    )
