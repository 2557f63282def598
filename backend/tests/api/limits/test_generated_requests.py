"""Sends requests that Schemathesis generates from openapi.json, as the owner of a branch."""

from urllib.parse import unquote

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings

from tests.api.access.sending import CASES, send_request
from tests.support.openapi import DOCUMENT, OPERATIONS

EXAMPLE_COUNT = 3
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
CASES_BY_OPERATION_ID = {case.operation_id: case for case in CASES}


def generate_examples(operation):
    """Hypothesis cannot share the event loop of the fixtures, so examples are sent afterwards."""
    examples = []

    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(SCHEMA[operation.path][operation.method].as_strategy())
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_generated_request_causes_no_server_error(operation_id, branch):
    client = branch.server.create_client(branch.owner.token)

    for example in generate_examples(OPERATIONS[operation_id]):
        path_values = {name: unquote(str(value)) for name, value in example.path_parameters.items()}
        values = {
            "path": path_values | {"branch_id": branch.id},
            "query": example.query,
            "body": example.body if example.media_type == "application/json" else None,
        }
        response = await send_request(client, CASES_BY_OPERATION_ID[operation_id], values)

        assert not response.is_server_error, values
