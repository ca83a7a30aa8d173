"""A loopback SMTP server that records the messages it accepts."""

import email
import email.policy
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

LOOPBACK_ADDRESS = "127.0.0.1"
SMTP_CREDENTIALS = {"username": "vereda", "password": "dummy-password"}


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # aiosmtpd's hook name.
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


def check_credentials(server, session, envelope, mechanism, credentials):
    received = {"username": credentials.login.decode(), "password": credentials.password.decode()}
    return AuthResult(success=received == SMTP_CREDENTIALS, handled=False)


@contextmanager
def run_smtp_server(**options):
    # aiosmtpd's controller does not accept port 0.
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(
        RecordingHandler(), LOOPBACK_ADDRESS, port, authenticator=check_credentials, **options
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
