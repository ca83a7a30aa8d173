from typing import Annotated

from pydantic import StringConstraints

from vereda.features.users.schemas import UserSchema
from vereda.schemas import Schema, ShortText


class Credentials(Schema):
    # Not `Email`: a malformed address gets the same answer as an unknown one.
    email: ShortText
    password: Annotated[str, StringConstraints(max_length=1000)]


class SessionSchema(Schema):
    access_token: str
    refresh_token: str
    user: UserSchema
