"""Reads the operations of openapi.json and the fields of their requests."""

import json
from dataclasses import dataclass

from dev.openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
# In a field's location, this stands for any item of an array.
ITEM = "[]"


@dataclass(frozen=True)
class RequestField:
    """`location` starts with "path", "query" or "body"."""

    location: tuple[str, ...]
    schema: dict

    @property
    def name(self):
        return ".".join(self.location)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    fields: list[RequestField]


def _find_fields(location, schema):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    if alternatives:
        for alternative in alternatives:
            yield from _find_fields(location, alternative)
        return
    yield RequestField(location, schema)
    children = {ITEM: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child_schema in children.items():
        yield from _find_fields((*location, key), child_schema)


def _find_request_fields(operation):
    for parameter in operation.get("parameters", []):
        yield from _find_fields((parameter["in"], parameter["name"]), parameter["schema"])
    for content in operation.get("requestBody", {}).get("content", {}).values():
        yield from _find_fields(("body",), content["schema"])


OPERATIONS = {
    operation["operationId"]: Operation(method, path, list(_find_request_fields(operation)))
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
