import socket
import ssl

import pytest
import trustme
from flask import Flask
from pydantic import ValidationError

from tests.support.smtp import LOOPBACK_ADDRESS, SMTP_CREDENTIALS, run_smtp_server
from vereda.clients.mail import MailMessage, MailSettings, SmtpMailClient
from vereda.errors import ServiceUnavailableError

MESSAGE = MailMessage("ana@example.com", "Restablece tu contraseña de Vereda", "Hola, Lucía")

parametrize_tls_modes = pytest.mark.parametrize(
    ("security", "server_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)


def build_settings(**overrides):
    defaults = {
        "server": LOOPBACK_ADDRESS,
        "default_sender": "Vereda <vereda@example.com>",
        "username": None,
        "password": None,
    }
    return MailSettings(**defaults | overrides)


def send_message(port, **overrides):
    with Flask(__name__).app_context():
        SmtpMailClient(build_settings(port=port, **overrides)).send_message(MESSAGE)


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def ca_file(certificate_authority):
    with certificate_authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_ADDRESS).configure_cert(context)
    return context


def test_message_arrives_intact():
    with run_smtp_server() as server:
        send_message(server.port, security="none")

    [message] = server.handler.messages
    assert (message["From"], message["To"]) == ("Vereda <vereda@example.com>", "ana@example.com")
    assert message["Subject"] == "Restablece tu contraseña de Vereda"
    assert message.get_content().strip() == "Hola, Lucía"


@parametrize_tls_modes
def test_trusted_certificate_is_accepted(tls_context, ca_file, security, server_option):
    with run_smtp_server(**{server_option: tls_context}) as server:
        send_message(server.port, security=security, ca_file=ca_file)

    assert len(server.handler.messages) == 1


@parametrize_tls_modes
def test_untrusted_certificate_is_refused(tls_context, security, server_option):
    with (
        run_smtp_server(**{server_option: tls_context}) as server,
        pytest.raises(ServiceUnavailableError, match="SSLCertVerificationError"),
    ):
        send_message(server.port, security=security)


def test_server_without_starttls_is_refused_by_default():
    with run_smtp_server() as server, pytest.raises(ServiceUnavailableError, match="NotSupported"):
        send_message(server.port)


def test_client_authenticates(tls_context, ca_file):
    with run_smtp_server(tls_context=tls_context, auth_required=True) as server:
        send_message(server.port, ca_file=ca_file, **SMTP_CREDENTIALS)

    assert len(server.handler.messages) == 1


def test_refused_credentials_are_named(tls_context, ca_file):
    with (
        run_smtp_server(tls_context=tls_context) as server,
        pytest.raises(ServiceUnavailableError, match="SMTPAuthenticationError"),
    ):
        send_message(server.port, ca_file=ca_file, username="vereda", password="incorrect")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_silent_server_times_out(security):
    with (
        socket.create_server((LOOPBACK_ADDRESS, 0)) as listener,
        pytest.raises(ServiceUnavailableError) as error,
    ):
        send_message(listener.getsockname()[1], security=security, timeout_seconds=0.1)

    assert "timed out" in str(error.value.__cause__)


def test_credentials_require_tls():
    with pytest.raises(ValidationError, match="MAIL_PASSWORD requires MAIL_SECURITY"):
        build_settings(security="none", **SMTP_CREDENTIALS)


def test_username_requires_a_password():
    with pytest.raises(ValidationError, match="must be set together"):
        build_settings(username="vereda")
