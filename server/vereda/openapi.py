"""Completes the OpenAPI document that APIFlask derives from the views."""

import json
import re
from typing import Any

from apiflask import APIFlask
from flask import Flask
from pydantic.alias_generators import to_camel
from werkzeug.routing import Rule

from vereda.authorization import get_access_policy
from vereda.schemas import ErrorBody

Document = dict[str, Any]

API_VERSION = "1.0.0"
SCHEMA_REFERENCE_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_REFERENCE_PREFIX}ErrorBody"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
    )


def build_openapi_document(app: APIFlask) -> Document:
    document: Document = json.loads(json.dumps(app.spec))
    _add_error_schema(document)
    _describe_operations(document, app)
    return _simplify_schema_names(document)


def format_path(rule: Rule) -> str:
    """Return the rule's path as OpenAPI writes it, such as `/stores/{id}`."""
    return re.sub(r"<(?:[^>]+:)?(\w+)>", r"{\1}", rule.rule)


def list_endpoints(app: Flask) -> list[str]:
    """Return the method and path of each operation, such as `GET /stores/{id}`."""
    return [
        f"{method} {format_path(rule)}"
        for rule in app.url_map.iter_rules()
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}
    ]


def _add_error_schema(document: Document) -> None:
    schema = ErrorBody.model_json_schema(ref_template=SCHEMA_REFERENCE_PREFIX + "{model}")
    document["components"]["schemas"].update(schema.pop("$defs"), ErrorBody=schema)


def _describe_operations(document: Document, app: APIFlask) -> None:
    """Name each operation after its view, and add its security and error responses."""
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        policy = get_access_policy(view)
        for method, operation in document["paths"].get(format_path(rule), {}).items():
            if method.upper() not in (rule.methods or ()):
                continue
            operation["operationId"] = to_camel(view.__name__)
            operation["security"] = [] if policy.public else [{"bearer": list(policy.roles)}]
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            responses = operation["responses"]
            if "200" in responses and "201" in responses:
                responses["200"] = responses["201"] | {"description": "Replay of a stored record"}
            responses.update({"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE})


def _simplify_schema_names(document: Document) -> Document:
    """Merge the copies that APIFlask makes of a nested model: `ZonePage.ZoneSchema` is `Zone`."""
    simplified: Document = json.loads(
        re.sub(
            f'(?<={SCHEMA_REFERENCE_PREFIX})[^"]+',
            lambda match: _simplify_schema_name(match[0]),
            json.dumps(document),
        )
    )
    schemas: Document = {}
    for qualified_name, schema in simplified["components"]["schemas"].items():
        name = _simplify_schema_name(qualified_name)
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas are named {name!r}")
    simplified["components"]["schemas"] = dict(sorted(schemas.items()))
    simplified["paths"] = dict(sorted(simplified["paths"].items()))
    return simplified


def _simplify_schema_name(qualified_name: str) -> str:
    return qualified_name.rpartition(".")[2].removesuffix("Schema")
