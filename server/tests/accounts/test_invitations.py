import pytest

from tests.support.factories import PASSWORD
from vereda.database import commit_transaction
from vereda.features.accounts.service import invite_users
from vereda.models.user import Language

EMAIL = "ana@example.com"
PAYLOAD = {"name": "Ana Soto", "email": EMAIL}


@pytest.fixture
def user_path(admin_client):
    """The path of a user whose invitation is queued."""
    return f"/users/{admin_client.post('/users', json=PAYLOAD).json['id']}"


def get_recipients(accounts):
    return sorted(message.recipient for message in accounts.deliver_mail())


def test_invited_user_signs_in_after_choosing_a_password(accounts, user_path):
    accounts.confirm_code(EMAIL, accounts.read_latest_code())

    assert accounts.sign_in(EMAIL).status_code == 200


def test_invitation_is_pending_until_confirmed(admin_client, accounts, user_path):
    assert admin_client.get(user_path).json["invitationPending"] is True

    accounts.confirm_code(EMAIL, accounts.read_latest_code())

    assert admin_client.get(user_path).json["invitationPending"] is False


def test_user_with_an_initial_password_is_not_invited(admin_client, accounts):
    admin_client.post("/users", json=PAYLOAD | {"password": PASSWORD})

    assert get_recipients(accounts) == []


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "Refrescos del Valle has invited you"), ("es", "Refrescos del Valle te invitó")],
)
def test_invitation_names_the_organisation(admin_client, accounts, language, expected_text):
    admin_client.post("/users", json=PAYLOAD | {"language": language})

    assert expected_text in accounts.deliver_mail()[0].body


@pytest.mark.parametrize(("days", "expected_status"), [(6, 204), (7, 422)])
def test_invitation_expires_after_seven_days(accounts, user_path, clock, days, expected_status):
    code = accounts.read_latest_code()

    clock.advance_time(days=days)

    assert accounts.confirm_code(EMAIL, code).status_code == expected_status


def test_invitation_can_be_resent(admin_client, accounts, user_path, clock):
    accounts.deliver_mail()
    clock.advance_time(minutes=1)

    response = admin_client.post(f"{user_path}/invitation")

    assert (response.status_code, get_recipients(accounts)) == (204, [EMAIL, EMAIL])


def test_immediate_resend_is_rate_limited(admin_client, user_path):
    assert admin_client.post(f"{user_path}/invitation").status_code == 429


def test_user_with_a_password_cannot_be_invited(admin_client, worker):
    response = admin_client.post(f"/users/{worker.id}/invitation")

    assert (response.status_code, response.json["code"]) == (409, "invitation_not_pending")


def test_corrected_email_receives_the_invitation(admin_client, accounts, user_path):
    admin_client.patch(user_path, json={"email": "ana.soto@example.com"})

    assert get_recipients(accounts) == ["ana.soto@example.com"]


def test_code_sent_to_the_previous_email_is_revoked(admin_client, accounts, user_path):
    code = accounts.read_latest_code()

    admin_client.patch(user_path, json={"email": "ana.soto@example.com"})

    assert accounts.confirm_code("ana.soto@example.com", code).status_code == 422


def test_reactivation_does_not_restore_the_code(admin_client, accounts, user_path):
    code = accounts.read_latest_code()

    admin_client.delete(user_path)
    admin_client.patch(user_path, json={"active": True})

    assert accounts.confirm_code(EMAIL, code).status_code == 422


def test_bulk_invitation_reaches_only_active_users_without_a_password(app, factory, accounts):
    users = [
        factory.create_user(email="a@example.com", password_hash=None),
        factory.create_user(email="b@example.com", password_hash=None),
        factory.create_user(password_hash=None, active=False),
        factory.create_user(),
    ]

    with app.app_context():
        invite_users(factory.organisation.id, [user.id for user in users], Language.ENGLISH)
        commit_transaction()

    assert get_recipients(accounts) == ["a@example.com", "b@example.com"]
