"""Drives the invitation and password-reset flows as a signed-out user does."""

import re

NEW_PASSWORD = "a-new-password"


class AccountDriver:
    def __init__(self, client, clients):
        self._client = client
        self._clients = clients

    def deliver_mail(self):
        """Run the pending tasks and return every message sent so far."""
        self._clients.task_queue.run_pending_tasks()
        return self._clients.mail.messages

    def read_latest_code(self):
        return re.search(r"^\d{8}$", self.deliver_mail()[-1].body, re.MULTILINE)[0]

    def request_reset(self, email, headers=None, **values):
        response = self._client.post(
            "/auth/password-reset", json={"email": email, **values}, headers=headers
        )
        self.deliver_mail()
        return response

    def confirm_code(self, email, code, password=NEW_PASSWORD):
        return self._client.post(
            "/auth/password-reset/confirm",
            json={"email": email, "code": code, "newPassword": password},
        )

    def sign_in(self, email, password=NEW_PASSWORD):
        return self._client.post("/auth/login", json={"email": email, "password": password})
