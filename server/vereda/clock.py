"""The current time. A date is always a calendar date in the organisation's time zone."""

import datetime as dt

from vereda.clients import get_clients
from vereda.local_time import convert_to_local_date
from vereda.models.organisation import Organisation


def get_current_time() -> dt.datetime:
    return get_clients().clock.get_time()


def get_current_date(organisation: Organisation) -> dt.date:
    return convert_to_local_date(get_current_time(), organisation.timezone)
