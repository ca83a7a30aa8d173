import datetime as dt
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from vereda.models.attendance import WorkDay
from vereda.models.user import Role


def create_user(client, **overrides):
    return client.post("/users", json={"name": "Ana Soto", "email": "ana@example.com"} | overrides)


def create_work_day(factory, user, day, clocked_out):
    instant = dt.datetime(2026, 3, day, 15, tzinfo=dt.UTC)
    factory.create_row(
        WorkDay,
        user_id=user.id,
        date=instant.date(),
        clock_in_at=instant,
        clock_out_at=instant if clocked_out else None,
        late_after=instant,
        auto_close_at=instant,
        late=False,
    )


def test_email_is_unique_ignoring_case(admin_client):
    create_user(admin_client)

    response = create_user(admin_client, email="ANA@example.com")

    assert (response.status_code, response.json["code"]) == (409, "duplicate_email")


def test_code_is_unique(admin_client, factory):
    factory.create_user(code="007")

    assert create_user(admin_client, code="007").json["code"] == "duplicate_code"


def test_blank_code_is_null(admin_client):
    assert create_user(admin_client, code=" ").json["code"] is None


@pytest.mark.parametrize("patch", [{"active": False}, {"role": "supervisor"}])
def test_last_active_admin_keeps_the_role(admin_client, admin, factory, other_factory, patch):
    factory.create_user(role=Role.ADMIN, active=False)
    other_factory.create_user(role=Role.ADMIN)

    response = admin_client.patch(f"/users/{admin.id}", json=patch)

    assert (response.status_code, response.json["code"]) == (409, "last_admin")


def test_last_admin_cannot_be_deleted(admin_client, admin):
    assert admin_client.delete(f"/users/{admin.id}").json["code"] == "last_admin"


def test_one_admin_remains_when_all_resign_concurrently(factory, create_client):
    admins = [factory.create_user(role=Role.ADMIN) for _ in range(4)]

    responses = run_concurrently(
        *[partial(create_client(admin).delete, f"/users/{admin.id}") for admin in admins]
    )

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 409]


def test_admin_may_supervise(admin_client, admin):
    assert create_user(admin_client, supervisorId=admin.id).status_code == 201


def test_worker_may_not_supervise(admin_client, worker):
    assert create_user(admin_client, supervisorId=worker.id).json["code"] == "invalid_supervisor"


def test_user_may_not_supervise_themselves(admin_client, supervisor):
    response = admin_client.patch(f"/users/{supervisor.id}", json={"supervisorId": supervisor.id})

    assert response.json["code"] == "invalid_supervisor"


def test_supervisor_of_another_organisation_is_not_found(admin_client, other_factory):
    supervisor = other_factory.create_user(role=Role.SUPERVISOR)

    assert create_user(admin_client, supervisorId=supervisor.id).status_code == 404


def test_zone_of_another_organisation_is_not_found(admin_client, other_factory):
    assert create_user(admin_client, zoneId=other_factory.create_zone().id).status_code == 404


def test_demotion_to_worker_unassigns_direct_reports(admin_client, supervisor, worker):
    admin_client.patch(f"/users/{supervisor.id}", json={"role": "worker"})

    assert admin_client.get(f"/users/{worker.id}").json["supervisorId"] is None


def test_reactivated_user_needs_a_new_sign_in(admin_client, worker, worker_client, create_client):
    admin_client.delete(f"/users/{worker.id}")
    admin_client.patch(f"/users/{worker.id}", json={"active": True})

    assert worker_client.get("/auth/me").status_code == 401
    assert create_client(worker).get("/auth/me").json["id"] == str(worker.id)


@pytest.mark.parametrize(("clocked_out", "expected_date"), [(False, "2026-03-13"), (True, None)])
def test_deactivation_check_reports_an_open_last_day(
    admin_client, factory, worker, clocked_out, expected_date
):
    create_work_day(factory, worker, day=12, clocked_out=False)
    create_work_day(factory, worker, day=13, clocked_out=clocked_out)

    response = admin_client.get(f"/users/{worker.id}/deactivation-check")

    assert response.json["openWorkDate"] == expected_date


def test_deactivation_check_counts_direct_reports(admin_client, supervisor, worker):
    response = admin_client.get(f"/users/{supervisor.id}/deactivation-check")

    assert response.json == {"openWorkDate": None, "directReportCount": 1}


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("role=worker", ["Lucía Ríos"]),
        ("canSupervise=true", ["Carlos Peña", "Marta Vidal"]),
        ("search=mx-7", ["Lucía Ríos"]),
        ("search=lrios@", ["Lucía Ríos"]),
    ],
)
def test_list_is_filtered(admin_client, factory, supervisor, query, expected_names):
    factory.create_user(code="MX-7", email="lrios@example.com")

    users = admin_client.get(f"/users?{query}").json["items"]

    assert [user["name"] for user in users] == expected_names


def test_supervisor_lists_only_the_team(supervisor_client, worker, admin):
    users = supervisor_client.get("/users").json["items"]

    assert [user["name"] for user in users] == ["Carlos Peña", "Lucía Ríos"]
