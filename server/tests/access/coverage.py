"""Lists what the cases must cover. An endpoint is written as "GET /stores/{id}"."""

from urllib.parse import urlsplit
from uuid import uuid4

from vereda.openapi import build_openapi_document, format_path
from vereda.schemas import MEDIA_URL_PATTERN


def find_case_endpoint(app, case):
    method, url, _ = case.build_request(str(uuid4()) for _ in case.placeholders)
    rule, _ = app.url_map.bind("localhost").match(urlsplit(url).path, method, return_rule=True)
    return f"{method} {format_path(rule)}"


def list_id_parameters(app):
    """Return the endpoint and name of each query parameter or payload field that holds an id."""
    document = build_openapi_document(app)
    schemas = document["components"]["schemas"]
    return {
        (f"{method.upper()} {path}", id_name)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
        for name, schema in _list_inputs(operation)
        for id_name in _find_id_names(name, schema, schemas)
    }


def _list_inputs(operation):
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "query":
            yield parameter["name"], parameter["schema"]
    for content in operation.get("requestBody", {}).get("content", {}).values():
        yield "payload", content["schema"]


def _find_id_names(name, schema, schemas):
    if "$ref" in schema:
        schema = schemas[schema["$ref"].rpartition("/")[2]]
    if schema.get("format") == "uuid" or schema.get("pattern") == MEDIA_URL_PATTERN:
        yield name
    if "items" in schema:
        yield from _find_id_names(name, schema["items"], schemas)
    for alternative in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from _find_id_names(name, alternative, schemas)
    for property_name, property_schema in schema.get("properties", {}).items():
        yield from _find_id_names(property_name, property_schema, schemas)
