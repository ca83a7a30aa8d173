"""A valid request to an endpoint, with a `$name` placeholder wherever it carries an id."""

import json
import re
from dataclasses import dataclass, field

EVERY_ROLE = ("worker", "supervisor", "admin")
SUPERVISOR_AND_ADMIN = ("supervisor", "admin")
ADMIN_ONLY = ("admin",)

PLACEHOLDER_PATTERN = re.compile(r"\$(\w+)")
# Matches `storeId=$store`, `"storeIds": ["$store` and `"imageUrl": "/media/$media`.
ID_PARAMETER_PATTERN = re.compile(r'(\w+)(?:=|": \[?"(?:/media/)?)\$')
# `$new_visit` is the unused id of the visit that the request creates.
NEW_ID_PREFIX = "new_"


@dataclass(frozen=True)
class Case:
    # The method and the path with its query, such as "GET /visits?storeId=$store".
    request_line: str
    roles: tuple[str, ...]
    payload: dict | None = None
    # When set, `payload` is sent as multipart fields beside this file.
    file_content: bytes | None = None
    token_key: str = "accessToken"
    # The placeholders whose foreign id is invalid input instead of an unknown row.
    validated_placeholders: list[str] = field(default_factory=list)

    @property
    def template(self):
        return json.dumps([*self.request_line.split(), self.payload])

    @property
    def placeholders(self):
        return PLACEHOLDER_PATTERN.findall(self.template)

    @property
    def id_parameters(self):
        return ID_PARAMETER_PATTERN.findall(self.template)

    def build_request(self, values):
        """Return the method, URL and payload, given one value per item of `placeholders`."""
        remaining_values = iter(values)
        return json.loads(PLACEHOLDER_PATTERN.sub(lambda _: next(remaining_values), self.template))

    def get_refusal_status(self, placeholder):
        if placeholder.startswith(NEW_ID_PREFIX):
            return 409
        return 422 if placeholder in self.validated_placeholders else 404
