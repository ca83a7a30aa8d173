"""Builds and uploads pings. A time is a local "HH:MM" on 2026-03-16 in America/Mexico_City."""

import datetime as dt
from zoneinfo import ZoneInfo

from tests.support.factories import INSIDE_ZONE, OUTSIDE_ZONE
from tests.support.records import build_correction, format_local_time

PUSH_TOKEN = "ExponentPushToken[supervisor]"


def extract_local_time(timestamp):
    if timestamp is None:
        return None
    instant = dt.datetime.fromisoformat(timestamp)
    return f"{instant.astimezone(ZoneInfo('America/Mexico_City')):%H:%M}"


def build_inside_ping(time, **overrides):
    return {"at": format_local_time(time), "accuracyM": 10} | INSIDE_ZONE | overrides


def build_outside_ping(time, **overrides):
    return build_inside_ping(time, **OUTSIDE_ZONE | overrides)


def upload_pings(client, *pings, **fields):
    response = client.post("/pings", json={"pings": pings} | fields)
    assert response.status_code == 200, response.json
    return response.json


def upload_pings_one_by_one(client, *pings):
    for ping in pings:
        upload_pings(client, ping)


def open_breach(client):
    upload_pings(client, build_outside_ping("10:20"), build_outside_ping("10:25"))


def correct_clock_out(client, user, time):
    correction = build_correction(user, clock_out_time=time)
    response = client.post("/attendance/corrections", json=correction)
    assert response.status_code == 201, response.json


def register_device(client, token=PUSH_TOKEN, **fields):
    response = client.post("/devices", json={"token": token} | fields)
    assert response.status_code == 204, response.json


def deliver_push_messages(clients):
    """Run the pending tasks, and return every message that has been pushed."""
    clients.task_queue.run_pending_tasks()
    return clients.push.messages


def list_ping_times(client):
    return [extract_local_time(ping["at"]) for ping in client.get("/pings").json["items"]]


def list_breach_periods(client):
    """Return the local start and end time of each breach, newest first."""
    return [
        (extract_local_time(breach["startAt"]), extract_local_time(breach["endAt"]))
        for breach in client.get("/breaches").json["items"]
    ]


def get_only_team_member(client):
    (member,) = client.get("/pings/latest").json["items"]
    return member
