import re
from dataclasses import replace
from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import pytest
from PIL import Image

from app.factory import MAX_BODY_BYTES
from app.services.rate_limits import SessionRateLimiter
from tests.support.openapi import OPERATIONS
from tests.support.server import get_error_code, get_instant

FOUR_YEARS = {"first_date": "2028-01-01", "last_date": "2031-12-31"}
# A file is bounded by the body size.
BOUNDED_FORMATS = {"binary", "date", "date-time", "email", "uuid"}
UNBOUNDED_QUANTIFIER = re.compile(r"[*+]|,}")


def is_bounded_string(schema):
    pattern = schema.get("pattern", "")
    is_anchored = pattern.startswith("^") and pattern.endswith("$")
    has_bounded_pattern = is_anchored and not UNBOUNDED_QUANTIFIER.search(pattern)
    return "maxLength" in schema or schema.get("format") in BOUNDED_FORMATS or has_bounded_pattern


def is_bounded_number(schema):
    has_minimum = "minimum" in schema or "exclusiveMinimum" in schema
    has_maximum = "maximum" in schema or "exclusiveMaximum" in schema
    return has_minimum and has_maximum


def get_invalid_field(response):
    assert get_error_code(response) == "invalid_input"
    return response.json()["params"]["field"]


@pytest.mark.parametrize(
    ("json_type", "is_bounded"),
    [
        ("string", is_bounded_string),
        ("integer", is_bounded_number),
        ("number", is_bounded_number),
        ("array", lambda schema: "maxItems" in schema),
        ("object", lambda schema: not schema.get("additionalProperties")),
    ],
)
def test_every_request_field_is_bounded(json_type, is_bounded):
    unbounded_fields = [
        (operation_id, field.name)
        for operation_id, operation in OPERATIONS.items()
        for field in operation.fields
        if field.schema["type"] == json_type and "enum" not in field.schema
        if not is_bounded(field.schema)
    ]

    assert unbounded_fields == []


async def test_body_above_the_size_limit_is_refused(client):
    response = await client.post("/customers", json={"notes": "a" * MAX_BODY_BYTES})

    assert response.status_code == 413


async def test_name_of_101_characters_is_refused(client):
    body = {"idempotency_key": uuid4(), "name": "a" * 101, "phone": ""}

    assert get_invalid_field(await client.post("/customers", json=body)) == "name"


async def test_page_of_201_rows_is_refused(client):
    assert get_invalid_field(await client.get("/customers", params={"limit": 201})) == "limit"


async def test_batch_of_2001_reassignments_is_refused(client):
    items = [{"appointment_id": uuid4(), "version": 1, "staff_id": None} for _ in range(2001)]

    response = await client.post("/reassignments", json={"reassignments": items})

    assert get_invalid_field(response) == "reassignments"


async def test_closure_of_four_years_is_refused(client):
    body = FOUR_YEARS | {"idempotency_key": uuid4(), "reason": ""}

    assert get_error_code(await client.post("/closures", json=body)) == "period_too_long"


async def test_blocked_time_of_four_years_is_refused(client, coach):
    start_at, end_at = (get_instant("10:00", date) for date in FOUR_YEARS.values())
    body = {
        "idempotency_key": uuid4(),
        "staff_id": coach.id,
        "start_at": start_at,
        "end_at": end_at,
        "reason": "",
    }

    assert get_error_code(await client.post("/blocked-times", json=body)) == "period_too_long"


async def test_revenue_total_of_four_years_is_refused(client):
    response = await client.get("/revenue-totals", params=FOUR_YEARS)

    assert get_error_code(response) == "period_too_long"


async def test_image_above_64_megapixels_is_refused(client):
    image_file = BytesIO()
    Image.new("1", (8000, 8001)).save(image_file, "PNG")

    response = await client.put("/brand/logo", files={"file": image_file.getvalue()})

    assert get_error_code(response) == "invalid_image"


@pytest.fixture
async def exhausted_limiter_timer(server, client):
    """Use up the owner's two requests per minute, and return the limiter's timer."""
    timer = Mock(return_value=0)
    limiter = SessionRateLimiter(requests_per_minute=2, get_seconds=timer)
    original_limiter = server.runtime.session_rate_limiter
    server.app.state.runtime = replace(server.runtime, session_rate_limiter=limiter)
    for _ in range(2):
        assert (await client.get("/customers")).is_success
    yield timer
    server.app.state.runtime = replace(server.runtime, session_rate_limiter=original_limiter)


@pytest.mark.usefixtures("exhausted_limiter_timer")
async def test_request_above_the_session_rate_is_refused(client):
    response = await client.get("/customers")

    assert get_error_code(response) == "rate_limited"
    assert response.json()["params"] == {"retry_after_minutes": 1}


@pytest.mark.usefixtures("exhausted_limiter_timer")
async def test_session_rate_does_not_limit_a_colleague(coach):
    assert (await coach.client.get("/customers")).is_success


async def test_session_rate_resets_after_a_minute(client, exhausted_limiter_timer):
    exhausted_limiter_timer.return_value = 60

    assert (await client.get("/customers")).is_success
