import json
import re
from collections import Counter

import pytest

from vereda.openapi import SCHEMA_REFERENCE_PREFIX, build_openapi_document


@pytest.fixture(scope="module")
def document(migrated_app):
    return build_openapi_document(migrated_app)


def test_no_schema_is_a_bare_object(document):
    """APIFlask silently substitutes a bare object for a schema that it fails to generate."""
    bare_schema_names = [
        name
        for name, schema in document["components"]["schemas"].items()
        if schema.get("type") == "object" and schema.keys() <= {"type", "title"}
    ]

    assert bare_schema_names == []


def test_operation_ids_are_unique(document):
    count_by_operation_id = Counter(
        operation["operationId"]
        for path_item in document["paths"].values()
        for operation in path_item.values()
    )

    assert [name for name, count in count_by_operation_id.items() if count > 1] == []


def test_every_reference_resolves(document):
    references = set(re.findall(r'"\$ref": "([^"]+)"', json.dumps(document)))
    targets = {SCHEMA_REFERENCE_PREFIX + name for name in document["components"]["schemas"]}

    assert "#/components/schemas/Store" in references
    assert references - targets == set()
