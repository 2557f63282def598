"""Values at and beyond the limits of a request field, chosen by its JSON schema."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

LONE_SURROGATE = "\ud800"
NIL_UUID = str(UUID(int=0))


def _encode_cursor(*values):
    return urlsafe_b64encode(json.dumps(values).encode()).decode()


TEXTS = ["", "a\x00b", LONE_SURROGATE, "%_\\'\"{0}<İ²\x7f\u2028\uffff"]
AMOUNTS = ["0", "0.0001", "-1", "9999999999", "1e999999", "1e-999999", "NaN"]
VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "1970-01-01", "2199-12-31", "9999-12-31"],
    "date-time": [
        "2027-03-02T10:00:00",
        "0001-01-01T00:00:00+14:00",
        "1970-01-01T00:00:00Z",
        "2199-12-31T23:45:00Z",
        "9999-12-31T23:59:59-12:00",
    ],
    "email": [*TEXTS, "a\x00@example.com", "測試@example.com"],
    "uuid": [NIL_UUID],
}
VALUES_BY_NAME = {
    "cursor": [
        *TEXTS,
        _encode_cursor("\x00", NIL_UUID),
        _encode_cursor("2027-03-02T10:00:00", NIL_UUID),
        _encode_cursor("9999-12-31T23:59:59-23:59", NIL_UUID),
        _encode_cursor("9999-12-31", NIL_UUID),
        _encode_cursor("0001-01-01"),
    ],
    "month": ["0000-00", "1970-01", "2199-12", "9999-12", *VALUES_BY_FORMAT["date"]],
    "timezone": [*TEXTS, "Mars/Olympus", "Asia", "Factory", "localtime"],
}


def _list_integers(schema):
    minimum = int(schema.get("minimum", 1))
    maximum = int(schema.get("maximum") or schema.get("exclusiveMaximum", 2**31) - 1)
    return [minimum, maximum, -(10**30), 10**30]


def list_edge_values(name, schema):
    if name in VALUES_BY_NAME:
        return VALUES_BY_NAME[name]
    if schema.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[schema["format"]]
    if "enum" in schema:
        return [schema["enum"][-1], "unknown"]
    if "\\d" in schema.get("pattern", ""):
        return AMOUNTS
    values_by_type = {
        "array": [[]],
        "integer": _list_integers(schema),
        "null": [None],
        "string": [*TEXTS, "𠮷" * schema.get("maxLength", 1000)],
    }
    return values_by_type.get(schema["type"], [])


def is_url_encodable(value):
    return value != LONE_SURROGATE
