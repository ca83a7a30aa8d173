from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from vereda.models.user import Language
from vereda.schemas import Email, NewPassword, Schema, ShortText

MailLanguage = Annotated[
    Language | None, Field(description="The language of the mail. Defaults to `Accept-Language`.")
]


def _remove_whitespace(text: str) -> str:
    return "".join(text.split())


class PasswordChange(Schema):
    current_password: Annotated[str, StringConstraints(max_length=1000)]
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email
    language: MailLanguage = None


class PasswordResetConfirmation(Schema):
    email: Email
    code: Annotated[ShortText, AfterValidator(_remove_whitespace)]
    new_password: NewPassword


class CodeRequest(Schema):
    """The outbox payload of a mail with a one-time code."""

    request_id: UUID
    language: Language
