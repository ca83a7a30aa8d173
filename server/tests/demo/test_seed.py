import json
from operator import itemgetter

import pytest

from dev.demo_data import DEMO_DATA_DIRECTORY
from dev.seed.command import run_seed
from tests.support.database_rows import load_all_rows
from tests.support.records import MONDAY, list_values

MONDAY_MORNING = "2026-03-16T11:42:00-06:00"
THURSDAY_MORNING = "2026-03-19T11:42:00-06:00"
CATALOGUES = ["zones", "users", "stores", "products", "forms", "surveys", "schedules"]


def test_api_returns_the_json_files_unchanged(seed_demo, sign_in):
    seed_demo(MONDAY_MORNING)
    client = sign_in("marta@example.com")

    for name in CATALOGUES:
        items = client.get(f"/{name}?limit=1000").json["items"]
        expected_items = json.loads((DEMO_DATA_DIRECTORY / f"{name}.json").read_bytes())
        assert sorted(items, key=itemgetter("id")) == expected_items


def test_second_run_changes_nothing(seed_demo, engine):
    seed_demo(MONDAY_MORNING, day_count=3)
    expected_rows = load_all_rows(engine)

    seed_demo(MONDAY_MORNING, day_count=3)

    assert load_all_rows(engine) == expected_rows


def test_demo_worker_starts_off_duty_with_eight_pending_stops(seed_demo, sign_in):
    seed_demo(MONDAY_MORNING, day_count=1)
    client = sign_in("lucia@example.com")

    assert list_values(client, "/pings/latest", "dutyState") == ["not_started"]
    assert list_values(client, "/route", "status") == ["pending"] * 8


@pytest.mark.parametrize(
    "timestamp", ["2026-03-15T00:03:00-06:00", MONDAY_MORNING, "2026-03-21T23:50:00-06:00"]
)
def test_team_shows_every_state_at_any_hour(seed_demo, fetch_team, timestamp):
    seed_demo(timestamp)

    team = fetch_team()

    assert [name for name, member in team.items() if member["breachStartAt"]] == ["Diego"]
    assert team["Paula"]["trackingMode"] == "foreground"
    assert team["Julia"]["dutyState"] == "off_duty"
    assert (team["Andrés"]["dutyState"], team["Andrés"]["inZone"]) == ("on_duty", True)


def test_one_teammate_was_last_seen_26_minutes_ago(seed_demo, fetch_team):
    seed_demo(MONDAY_MORNING)

    assert fetch_team()["Mateo"]["at"] == "2026-03-16T17:16:00Z"


def test_later_run_fills_the_missed_days(seed_demo, sign_in):
    seed_demo(MONDAY_MORNING)

    seed_demo(THURSDAY_MORNING, day_count=3)

    dates = list_values(sign_in("marta@example.com"), "/attendance", "date", limit=1000)
    assert set(dates) == {"2026-03-16", "2026-03-17", "2026-03-18", "2026-03-19"}


def test_later_run_finishes_an_interrupted_shift(seed_demo, sign_in):
    seed_demo(MONDAY_MORNING)

    seed_demo(THURSDAY_MORNING, day_count=3)

    client = sign_in("andres@example.com")
    assert list_values(client, "/attendance", "type", endDate=MONDAY) == ["clock_in", "clock_out"]
    assert set(list_values(client, "/visits", "status", endDate=MONDAY)) == {"completed"}


def test_supervisor_can_open_every_photo_of_the_team(seed_demo, sign_in):
    seed_demo(MONDAY_MORNING)
    client = sign_in("carlos@example.com")

    photo_urls = {url for urls in list_values(client, "/captures", "photoUrls") for url in urls}
    selfie_urls = set(list_values(client, "/attendance", "selfieUrl")) - {None}

    assert {client.get(url).status_code for url in photo_urls | selfie_urls} == {200}


def test_command_rejects_a_timestamp_without_an_offset(app):
    result = app.test_cli_runner().invoke(run_seed, ["--now", "2026-03-16T11:42"])

    assert result.exit_code == 2
    assert "'2026-03-16T11:42' has no UTC offset" in result.output
