import pytest


@pytest.fixture
def create_organisation(app):
    def invoke_command(timezone="America/Lima", email="Ana@Example.com", password="long-enough"):
        arguments = ["create-organisation", "--name", "Acme", "--timezone", timezone]
        arguments += ["--admin-name", "Ana", "--admin-email", email]
        return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")

    return invoke_command


def test_first_admin_can_sign_in(create_organisation, anonymous_client):
    create_organisation()

    response = anonymous_client.post(
        "/auth/login", json={"email": "ana@example.com", "password": "long-enough"}
    )

    assert response.json["user"]["role"] == "admin"


def test_unknown_time_zone_is_named(create_organisation):
    assert "(received 'Mars/Olympus')" in create_organisation(timezone="Mars/Olympus").output


def test_short_password_is_refused(create_organisation):
    assert "at least 8 characters" in create_organisation(password="short").output


def test_email_in_use_is_refused(create_organisation, admin):
    assert "is already in use" in create_organisation(email=admin.email).output
