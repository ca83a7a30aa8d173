import datetime as dt

import pytest


def test_worker_reads_the_settings(worker_client, factory):
    assert worker_client.get("/organisation").json == {
        "id": str(factory.organisation.id),
        "name": "Refrescos del Valle",
        "timezone": "America/Mexico_City",
        "workdayStart": "09:00",
        "lateToleranceMin": 10,
        "averageSpeedKmh": 20,
        "pingRetentionDays": 365,
    }


def test_patch_changes_only_the_given_settings(admin_client):
    original = admin_client.get("/organisation").json
    patch = {"workdayStart": "07:30", "timezone": "America/Lima", "lateToleranceMin": 0}

    admin_client.patch("/organisation", json=patch)

    assert admin_client.get("/organisation").json == original | patch


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("workdayStart", "24:00"),
        ("workdayStart", "9:00"),
        ("timezone", "Mars/Olympus"),
        ("averageSpeedKmh", 0),
        ("pingRetentionDays", 0),
    ],
)
def test_invalid_setting_is_named(admin_client, name, value):
    response = admin_client.patch("/organisation", json={name: value})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [name])


def test_supervisor_may_not_change_the_settings(supervisor_client):
    assert supervisor_client.patch("/organisation", json={"name": "Acme"}).status_code == 403


def test_summary_counts_active_rows_of_the_organisation(
    admin_client, worker, factory, other_factory
):
    store = factory.create_store()
    factory.create_store(active=False)
    other_factory.create_store()
    factory.create_form()
    factory.create_schedule(worker, [store], valid_to=dt.date(2026, 3, 16))
    factory.create_schedule(worker, [store], valid_to=dt.date(2026, 3, 15))

    assert admin_client.get("/organisation/summary").json == {
        "userCount": 3,
        "workerCount": 1,
        "zoneCount": 1,
        "storeCount": 1,
        "productCount": 0,
        "formCount": 1,
        "surveyCount": 0,
        "scheduleCount": 1,
        "geocodingAvailable": True,
    }


def get_timezone(client, name, language="en"):
    timezones = client.get(f"/organisation/timezones?language={language}").json["timezones"]
    return next(timezone for timezone in timezones if timezone["name"] == name)


def test_timezone_has_its_city_offset_and_position(admin_client):
    assert get_timezone(admin_client, "America/Mexico_City") == {
        "name": "America/Mexico_City",
        "label": "Mexico City, Mexico",
        "utcOffset": "-06:00",
        "lat": 19.4,
        "lng": -99.15,
    }


def test_timezone_is_named_in_the_requested_language(admin_client):
    timezone = get_timezone(admin_client, "America/New_York", "es")

    assert timezone["label"] == "Nueva York, Estados Unidos"


def test_negative_timezone_offset_keeps_its_minutes(admin_client):
    assert get_timezone(admin_client, "Pacific/Marquesas")["utcOffset"] == "-09:30"
