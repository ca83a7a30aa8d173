"""Reads and writes JSON bodies with pydantic's codec.

It is faster than the standard library's, and refuses more than 200 levels of nesting instead of
exhausting the stack.
"""

from typing import Any, NoReturn

from flask import Request, Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json

from vereda.errors import ApiError, ErrorCode


class PydanticJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **options: Any) -> Any:
        return from_json(s)

    def response(self, *values: Any, **members: Any) -> Response:
        body = values[0] if len(values) == 1 else values or members
        return Response(to_json(body), mimetype=self.mimetype)


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        """Report the parser's message, which Flask hides outside debug mode."""
        raise ApiError(ErrorCode.INVALID_INPUT, f"body: invalid JSON: {e}")
