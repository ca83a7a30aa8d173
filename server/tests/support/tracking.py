"""Builds and uploads pings. A time is a local "HH:MM" on 2026-03-16 in America/Mexico_City."""

import datetime as dt
from zoneinfo import ZoneInfo

from tests.support.factories import INSIDE_ZONE, OUTSIDE_ZONE


def format_timestamp(time):
    return f"2026-03-16T{time}:00-06:00"


def format_local_time(timestamp):
    if timestamp is None:
        return None
    instant = dt.datetime.fromisoformat(timestamp)
    return f"{instant.astimezone(ZoneInfo('America/Mexico_City')):%H:%M}"


def build_inside_ping(time, **overrides):
    return {"at": format_timestamp(time), "accuracyM": 10} | INSIDE_ZONE | overrides


def build_outside_ping(time, **overrides):
    return build_inside_ping(time, **OUTSIDE_ZONE | overrides)


def upload_pings(client, *pings, **fields):
    response = client.post("/pings", json={"pings": pings} | fields)
    assert response.status_code == 200, response.json
    return response.json


def list_ping_times(client):
    return [format_local_time(ping["at"]) for ping in client.get("/pings").json["items"]]


def list_breach_periods(client):
    """Return the local start and end time of each breach, newest first."""
    return [
        (format_local_time(breach["startAt"]), format_local_time(breach["endAt"]))
        for breach in client.get("/breaches").json["items"]
    ]


def get_only_team_member(client):
    (member,) = client.get("/pings/latest").json["items"]
    return member
