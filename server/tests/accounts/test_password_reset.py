import pytest
from sqlalchemy import select

from tests.support.factories import PASSWORD
from vereda.models.account_code import AccountCode

WRONG_CODE = "0"


@pytest.fixture
def code(accounts, worker):
    accounts.request_reset(worker.email)
    return accounts.read_latest_code()


def test_mailed_code_replaces_the_password(accounts, worker, code):
    assert accounts.confirm_code(worker.email, code).status_code == 204
    assert accounts.sign_in(worker.email).status_code == 200
    assert accounts.sign_in(worker.email, PASSWORD).status_code == 401


def test_confirmation_ignores_email_case_and_spaces_in_the_code(accounts, worker, code):
    response = accounts.confirm_code(worker.email.upper(), f" {code[:4]} {code[4:]}")

    assert response.status_code == 204


def test_reset_revokes_existing_sessions(accounts, worker, worker_client, code):
    accounts.confirm_code(worker.email, code)

    assert worker_client.get("/auth/me").status_code == 401


def test_code_is_single_use(accounts, worker, code):
    accounts.confirm_code(worker.email, code)

    response = accounts.confirm_code(worker.email, code)

    assert (response.status_code, response.json["code"]) == (422, "invalid_code")


def test_code_is_stored_hashed(session, code):
    assert session.scalar(select(AccountCode.code_hash)).startswith("$argon2id$")


def test_code_is_invalid_for_another_user(accounts, supervisor, code):
    assert accounts.confirm_code(supervisor.email, code).status_code == 422


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, 204), (30, 422)])
def test_code_expires_after_thirty_minutes(accounts, worker, code, clock, minutes, expected_status):
    clock.advance_time(minutes=minutes)

    assert accounts.confirm_code(worker.email, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
def test_code_allows_five_attempts(accounts, worker, code, failure_count, expected_status):
    for _ in range(failure_count):
        accounts.confirm_code(worker.email, WRONG_CODE)

    assert accounts.confirm_code(worker.email, code).status_code == expected_status


def test_new_code_has_new_attempts(accounts, worker, code, clock):
    for _ in range(5):
        accounts.confirm_code(worker.email, WRONG_CODE)
    clock.advance_time(minutes=1)

    accounts.request_reset(worker.email)

    assert accounts.confirm_code(worker.email, accounts.read_latest_code()).status_code == 204


def test_new_code_invalidates_the_previous_one(accounts, worker, code, clock):
    clock.advance_time(minutes=1)

    accounts.request_reset(worker.email)

    assert accounts.confirm_code(worker.email, code).status_code == 422


def test_short_password_does_not_consume_the_code(accounts, worker, code):
    assert accounts.confirm_code(worker.email, code, "short").json["code"] == "invalid_input"
    assert accounts.confirm_code(worker.email, code).status_code == 204


def test_second_request_within_a_minute_is_silently_ignored(accounts, worker, code, clock):
    clock.advance_time(seconds=59)

    response = accounts.request_reset(worker.email)

    assert (response.status_code, len(accounts.deliver_mail())) == (204, 1)


@pytest.mark.parametrize(("hours", "expected_mail_count"), [(23, 5), (24, 6)])
def test_sixth_code_waits_a_day(accounts, worker, clock, hours, expected_mail_count):
    for _ in range(5):
        clock.advance_time(minutes=1)
        accounts.request_reset(worker.email)
    clock.advance_time(hours=hours)

    accounts.request_reset(worker.email)

    assert len(accounts.deliver_mail()) == expected_mail_count


@pytest.mark.parametrize("email", ["unknown@example.com", "deactivated@example.com"])
def test_request_without_an_active_user_succeeds_and_sends_nothing(accounts, factory, email):
    factory.create_user(email="deactivated@example.com", active=False)

    response = accounts.request_reset(email)

    assert (response.status_code, accounts.deliver_mail()) == (204, [])


def test_wrong_code_and_unknown_email_get_the_same_answer(accounts, worker, code):
    wrong_code = accounts.confirm_code(worker.email, WRONG_CODE)
    unknown_email = accounts.confirm_code("unknown@example.com", WRONG_CODE)

    assert (unknown_email.status_code, unknown_email.json) == (422, wrong_code.json)


@pytest.mark.parametrize(
    ("language", "accept_language", "expected_subject"),
    [
        (None, "es-MX", "Restablece tu contraseña de Vereda"),
        (None, "es-MX,en;q=0.5", "Restablece tu contraseña de Vereda"),
        (None, "de", "Reset your Vereda password"),
        ("en", "es", "Reset your Vereda password"),
    ],
)
def test_mail_language_follows_the_input_then_the_header(
    accounts, worker, language, accept_language, expected_subject
):
    accounts.request_reset(worker.email, {"Accept-Language": accept_language}, language=language)

    assert accounts.deliver_mail()[0].subject == expected_subject


def test_mail_outage_does_not_shorten_the_code_lifetime(accounts, worker, clients):
    clients.mail.available = False
    accounts.request_reset(worker.email)
    clients.mail.available = True
    clients.clock.advance_time(hours=1)

    clients.task_queue.run_periodic_task("mail.deliver_messages")

    assert accounts.confirm_code(worker.email, accounts.read_latest_code()).status_code == 204
