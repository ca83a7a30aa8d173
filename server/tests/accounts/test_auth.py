import datetime as dt
import time

import pytest

from tests.support.concurrency import run_until_blocked
from tests.support.factories import PASSWORD, ZONE_POLYGON
from vereda.features.auth import service
from vereda.models.user import Role
from vereda.passwords import hash_password


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def tokens(anonymous_client, worker):
    return sign_in(anonymous_client, worker.email).json


def test_sign_in_returns_the_role_and_organisation(tokens, worker):
    assert (tokens["user"]["role"], tokens["user"]["orgId"]) == ("worker", str(worker.org_id))


def test_email_ignores_case_and_surrounding_spaces(anonymous_client, worker):
    assert sign_in(anonymous_client, f" {worker.email.upper()} ").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_answer(anonymous_client, worker):
    wrong_password = sign_in(anonymous_client, worker.email, "incorrect")
    unknown_email = sign_in(anonymous_client, "nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json["code"]) == (401, "wrong_credentials")
    assert unknown_email.json == wrong_password.json


@pytest.mark.parametrize("overrides", [{"active": False}, {"password_hash": None}])
def test_deactivated_or_invited_user_cannot_sign_in(anonymous_client, factory, overrides):
    user = factory.create_user(**overrides)

    assert sign_in(anonymous_client, user.email).status_code == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Basic abc", "Bearer a b"])
def test_malformed_token_answers_401(anonymous_client, header):
    response = anonymous_client.get("/auth/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_expired_token_answers_401(create_client, worker, monkeypatch):
    monkeypatch.setattr(service, "ACCESS_TOKEN_LIFETIME", dt.timedelta(seconds=-1))

    assert create_client(worker).get("/auth/me").status_code == 401


def test_token_that_expires_after_its_first_use_answers_401(worker_client, monkeypatch):
    assert worker_client.get("/auth/me").status_code == 200
    expiry_time = time.time() + 15 * 60
    monkeypatch.setattr(time, "time", lambda: expiry_time)

    assert worker_client.get("/auth/me").status_code == 401


def test_used_token_with_another_signature_answers_401(anonymous_client, tokens):
    anonymous_client.get("/auth/me", headers=build_headers(tokens["accessToken"]))
    content = tokens["accessToken"].rpartition(".")[0]
    signature = tokens["refreshToken"].rpartition(".")[2]

    response = anonymous_client.get("/auth/me", headers=build_headers(f"{content}.{signature}"))

    assert response.status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    response = anonymous_client.get("/auth/me", headers=build_headers(tokens["refreshToken"]))

    assert response.status_code == 401


def test_refresh_returns_a_working_access_token(anonymous_client, tokens):
    refresh = anonymous_client.post("/auth/refresh", headers=build_headers(tokens["refreshToken"]))

    response = anonymous_client.get("/auth/me", headers=build_headers(refresh.json["accessToken"]))

    assert response.json["name"] == "Lucía Ríos"


def test_refresh_can_be_repeated_after_a_lost_reply(anonymous_client, tokens):
    headers = build_headers(tokens["refreshToken"])
    anonymous_client.post("/auth/refresh", headers=headers)

    assert anonymous_client.post("/auth/refresh", headers=headers).status_code == 200


def test_sign_out_revokes_the_refresh_token(anonymous_client, tokens):
    anonymous_client.post("/auth/logout", headers=build_headers(tokens["accessToken"]))

    response = anonymous_client.post("/auth/refresh", headers=build_headers(tokens["refreshToken"]))

    assert response.status_code == 401


def test_deactivation_applies_to_the_next_request(worker_client, worker, factory):
    factory.update_row(worker, active=False)

    assert worker_client.get("/auth/me").status_code == 401


def test_role_change_applies_to_the_next_request(admin_client, admin, factory):
    factory.update_row(admin, role=Role.WORKER)

    response = admin_client.post("/zones", json={"name": "Centro", "polygon": ZONE_POLYGON})

    assert response.status_code == 403


@pytest.mark.parametrize(("idle_days", "expected_status"), [(29, 200), (31, 401)])
def test_session_is_deleted_after_thirty_idle_days(
    worker_client, clients, idle_days, expected_status
):
    clients.clock.advance_time(days=idle_days)

    clients.task_queue.run_periodic_task("auth.delete_expired_sessions")

    assert worker_client.get("/auth/me").status_code == expected_status


def test_old_password_is_refused_during_a_concurrent_change(anonymous_client, session, worker):
    worker.password_hash = hash_password("a-new-password")
    session.flush()

    with run_until_blocked(session, lambda: sign_in(anonymous_client, worker.email)) as future:
        session.commit()

    assert future.result().status_code == 401
