from typing import Annotated

from pydantic import StringConstraints

from vereda.models.user import Language
from vereda.schemas import Schema

ExpoPushToken = Annotated[
    str, StringConstraints(max_length=200, pattern=r"^ExponentPushToken\[[!-~]+\]$")
]


class DeviceInput(Schema):
    token: ExpoPushToken
    language: Language = Language.ENGLISH
