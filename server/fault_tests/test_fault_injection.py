"""200 phones upload a day while the API, Redis, PostgreSQL and object storage fail in turn."""

import datetime as dt
import json
from collections import Counter

import pytest

from benchmarks.support.processes import wait_until
from fault_tests.support.faults import FaultyDay
from fault_tests.support.organisation import Organisation
from fault_tests.support.phone import LONGITUDE
from tests.support.factories import PASSWORD


@pytest.fixture(scope="module")
def organisation(deployment):
    return Organisation(deployment)


@pytest.fixture(scope="module", autouse=True)
def phones(deployment, organisation):
    return FaultyDay(deployment, organisation).upload_records()


@pytest.mark.parametrize(
    ("path", "expected_count"), [("/attendance", 360), ("/visits", 800), ("/captures", 800)]
)
def test_each_acknowledged_record_is_stored_once(organisation, phones, path, expected_count):
    acknowledged_ids = [record_id for phone in phones for record_id in phone.ids_by_path[path]]

    stored_ids = [record["id"] for record in organisation.admin.list_items(path)]

    assert len(stored_ids) == expected_count
    assert sorted(stored_ids) == sorted(acknowledged_ids)


def test_each_acknowledged_ping_is_stored_once(organisation, phones):
    parse_time = dt.datetime.fromisoformat
    acknowledged_keys = [
        (phone.client.user["id"], parse_time(at)) for phone in phones for at in phone.ping_times
    ]

    pings = organisation.admin.list_items("/pings")

    assert len(pings) == 16_000
    assert {(ping["userId"], parse_time(ping["at"])) for ping in pings} == set(acknowledged_keys)


def test_each_acknowledged_check_out_is_stored(organisation):
    visits = organisation.admin.list_items("/visits")

    assert Counter(visit["status"] for visit in visits) == {"completed": 800}


def test_each_acknowledged_photo_opens_from_storage(organisation):
    urls = [capture["photoUrls"][0] for capture in organisation.admin.list_items("/captures")]

    signatures = Counter(organisation.admin.get(url).content[:3] for url in urls)

    assert signatures == {b"\xff\xd8\xff": 800}


def test_each_worker_outside_the_zone_has_one_open_breach(organisation):
    breaches = organisation.admin.list_items("/breaches")

    assert Counter(breach["state"] for breach in breaches) == {"open": 40}
    assert len({breach["userId"] for breach in breaches}) == 40


def test_each_open_breach_has_its_push(deployment, organisation):
    """Delivery is at least once: a crash between sending and committing repeats a push."""
    wait_until(lambda: len(set(deployment.push.list_breach_ids())) >= 40, "40 pushes have arrived")

    breaches = organisation.admin.list_items("/breaches", state="open")

    assert set(deployment.push.list_breach_ids()) == {breach["id"] for breach in breaches}


def test_logged_outages_contain_no_secret_or_position(deployment, organisation, phones):
    secrets = [PASSWORD, organisation.push_token, *(phone.client.access_token for phone in phones)]

    logs = deployment.read_server_logs()

    assert "The database is unavailable" in logs
    assert [text for text in (*secrets, str(LONGITUDE)) if text in logs] == []


@pytest.mark.parametrize("name", ["api-2", "jobs-worker", "beat"])
def test_every_log_line_is_json(deployment, name):
    lines = deployment.process_by_name[name].log_path.read_text().splitlines()

    assert {"timestamp" in json.loads(line) for line in lines} == {True}
