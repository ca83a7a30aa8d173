import pytest
from pydantic import SecretStr

from dev.test_support.data import delete_redis_keys
from tests.support.factories import PASSWORD
from tests.support.redis_proxy import run_redis_proxy
from vereda.app import create_app
from vereda.features.auth import service as auth_service
from vereda.rate_limits import limiter

OFFICE_ADDRESS = "192.0.2.1"
STRANGER_ADDRESS = "198.51.100.1"


@pytest.fixture(autouse=True)
def reset_counters(settings):
    yield
    delete_redis_keys(settings)


@pytest.fixture(autouse=True)
def skip_password_hashing(monkeypatch):
    """These tests sign in more than a thousand times."""
    monkeypatch.setattr(auth_service, "verify_password", lambda password, _: password == PASSWORD)


@pytest.fixture
def create_client_with_settings(settings, clients, session):
    yield lambda other_settings: create_app(other_settings, clients).test_client()
    # The limiter uses the Redis connection of the application that was created last.
    create_app(settings, clients)


def sign_in(client, email, password=PASSWORD, address=OFFICE_ADDRESS, headers=None):
    return client.post(
        "/auth/login",
        json={"email": email, "password": password},
        environ_base={"REMOTE_ADDR": address},
        headers=headers,
    )


def fail_sign_ins(client, email, count, **options):
    return [sign_in(client, email, "wrong", **options).status_code for _ in range(count)]


def test_eleventh_wrong_password_is_refused(anonymous_client, worker):
    assert fail_sign_ins(anonymous_client, worker.email, 11) == [401] * 10 + [429]


def test_right_password_is_refused_past_the_limit(anonymous_client, worker):
    fail_sign_ins(anonymous_client, worker.email, 10)

    response = sign_in(anonymous_client, worker.email)

    assert response.json["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 901


def test_password_reset_lifts_the_sign_in_limit(anonymous_client, accounts, worker):
    fail_sign_ins(anonymous_client, worker.email, 10)
    accounts.request_reset(worker.email)

    accounts.confirm_code(worker.email, accounts.read_latest_code(), PASSWORD)

    assert sign_in(anonymous_client, worker.email).status_code == 200


def test_unconfirmed_reset_keeps_the_sign_in_limit(anonymous_client, accounts, worker):
    fail_sign_ins(anonymous_client, worker.email, 10)

    accounts.request_reset(worker.email)

    assert sign_in(anonymous_client, worker.email).status_code == 429


def test_password_set_by_an_admin_lifts_the_sign_in_limit(anonymous_client, admin_client, worker):
    fail_sign_ins(anonymous_client, worker.email, 10)

    admin_client.patch(f"/users/{worker.id}", json={"password": PASSWORD})

    assert sign_in(anonymous_client, worker.email).status_code == 200


def test_spellings_of_an_email_share_one_counter(anonymous_client, worker):
    fail_sign_ins(anonymous_client, f" {worker.email.upper()} ", 10)

    assert sign_in(anonymous_client, worker.email).status_code == 429


def test_unknown_account_is_limited_like_a_real_one(anonymous_client):
    assert fail_sign_ins(anonymous_client, "nobody@example.com", 11) == [401] * 10 + [429]


def test_successful_sign_ins_are_not_counted(anonymous_client, worker):
    assert {sign_in(anonymous_client, worker.email).status_code for _ in range(11)} == {200}


def test_stranger_does_not_lock_the_worker_out(anonymous_client, worker):
    fail_sign_ins(anonymous_client, worker.email, 110, address=STRANGER_ADDRESS)

    assert sign_in(anonymous_client, worker.email).status_code == 200


def test_guessing_from_many_addresses_stops_after_100_failures(anonymous_client, worker):
    for host in range(10):
        fail_sign_ins(anonymous_client, worker.email, 10, address=f"198.51.100.{host}")

    assert sign_in(anonymous_client, worker.email).status_code == 429


def test_addresses_of_one_ipv6_network_share_one_counter(anonymous_client, worker):
    fail_sign_ins(anonymous_client, worker.email, 10, address="2001:db8::1")

    assert sign_in(anonymous_client, worker.email, address="2001:db8::2").status_code == 429


def test_team_behind_one_address_may_fail_1000_times(anonymous_client):
    statuses = [
        sign_in(anonymous_client, f"{index}@example.com").status_code for index in range(1001)
    ]

    assert statuses == [401] * 1000 + [429]


def test_forwarded_address_is_ignored_by_default(anonymous_client, worker):
    fail_sign_ins(anonymous_client, worker.email, 10, headers={"X-Forwarded-For": STRANGER_ADDRESS})

    assert sign_in(anonymous_client, worker.email).status_code == 429


def test_only_the_address_that_a_trusted_proxy_appended_counts(
    create_client_with_settings, settings, worker
):
    client = create_client_with_settings(settings.model_copy(update={"trusted_proxy_count": 1}))
    forged_header = {"X-Forwarded-For": f"{OFFICE_ADDRESS}, {STRANGER_ADDRESS}"}
    fail_sign_ins(client, worker.email, 10, headers=forged_header)

    response = sign_in(client, worker.email, headers={"X-Forwarded-For": OFFICE_ADDRESS})

    assert response.status_code == 200


def test_eleventh_wrong_current_password_is_refused(worker_client):
    payload = {"currentPassword": "wrong", "newPassword": "a-new-password"}

    statuses = [worker_client.post("/auth/password", json=payload).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


def test_eleventh_wrong_code_is_refused(accounts, worker):
    statuses = [accounts.confirm_code(worker.email, "00000000").status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


def test_one_address_may_request_1000_resets(accounts):
    statuses = [accounts.request_reset("nobody@example.com").status_code for _ in range(1001)]

    assert statuses == [204] * 1000 + [429]


@pytest.fixture(params=["disconnect", "stall"])
def client_without_redis(request, create_client_with_settings, settings, monkeypatch):
    # Ends the in-memory fallback with the test; the limiter would end it in the middle of another.
    monkeypatch.setattr(limiter, "_storage_dead", False)
    with run_redis_proxy(settings) as proxy:
        proxy.mode = request.param
        yield create_client_with_settings(proxy.settings)


def test_sign_in_works_without_redis(client_without_redis, worker):
    assert sign_in(client_without_redis, worker.email).status_code == 200


def test_guessing_is_limited_without_redis(client_without_redis, worker):
    assert fail_sign_ins(client_without_redis, worker.email, 11) == [401] * 10 + [429]


def test_database_outage_does_not_disable_the_redis_counters(
    create_client_with_settings, settings, caplog
):
    missing_url = settings.sqlalchemy_url.set(database="vereda_test_missing")
    database_url = SecretStr(missing_url.render_as_string(hide_password=False))
    client = create_client_with_settings(settings.model_copy(update={"database_url": database_url}))

    assert sign_in(client, "nobody@example.com").status_code == 503
    assert "falling back to in-memory storage" not in caplog.text
