import smtplib
import ssl
from dataclasses import dataclass
from typing import Literal, Protocol, Self

from flask import current_app
from flask_mail import Connection, Mail, Message
from pydantic import FilePath, PositiveFloat, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from vereda.errors import ServiceUnavailableError


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailClient(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Hand a plain-text message to the mail server."""


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="MAIL_", env_ignore_empty=True, hide_input_in_errors=True
    )

    server: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    default_sender: str
    # Replaces the system's certificate authorities, for a server with a private certificate.
    ca_file: FilePath | None = None
    timeout_seconds: PositiveFloat = 10

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("MAIL_USERNAME and MAIL_PASSWORD must be set together")
        if self.password and self.security == "none":
            raise ValueError("MAIL_PASSWORD requires MAIL_SECURITY 'starttls' or 'tls'")
        return self


class SmtpMailClient:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_message(self, message: MailMessage) -> None:
        try:
            with _VerifiedConnection(Mail(current_app), self._settings) as connection:
                connection.send(
                    Message(
                        subject=message.subject,
                        recipients=[message.recipient],
                        body=message.body,
                        sender=self._settings.default_sender,
                    )
                )
        except OSError as error:  # The base class of SMTP, TLS and timeout errors.
            raise ServiceUnavailableError(
                f"The mail server failed with {type(error).__name__}"
            ) from error


class _VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def __init__(self, mail: Mail, settings: MailSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        tls_context = ssl.create_default_context(cafile=settings.ca_file)
        host = self._connect_to_server(tls_context)
        try:
            if settings.security == "starttls":
                host.starttls(context=tls_context)
            if settings.username and settings.password:
                host.login(settings.username, settings.password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host

    def _connect_to_server(self, tls_context: ssl.SSLContext) -> smtplib.SMTP:
        server, port = self._settings.server, self._settings.port
        timeout = self._settings.timeout_seconds
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(server, port, timeout=timeout, context=tls_context)
        return smtplib.SMTP(server, port, timeout=timeout)
