"""Replaces one value at a time in each valid request of the access table.

Random requests stop at the first unknown id. These reach the services and the database.
"""

from copy import deepcopy
from dataclasses import dataclass, replace
from uuid import uuid4

from tests.api.access.sending import CASES, create_request_values, parametrize_cases, send_request
from tests.api.access.table import RouteCase
from tests.support.edge_values import is_url_encodable, list_edge_values
from tests.support.openapi import ITEM, OPERATIONS
from tests.support.organization import create_organization
from tests.support.server import Server

STATE_REFUSAL_STATUS_CODES = {401, 403, 404, 409}


def find_container(values, location):
    """Return the dict or list that holds the value at `location`, if `values` has one."""
    container = values
    for key in location[:-1]:
        container = next(iter(container), None) if key == ITEM else container.get(key)
        if container is None:
            return None
    return container


def replace_value(values, location, value):
    changed_values = deepcopy(values)
    container = find_container(changed_values, location)
    if location[-1] == ITEM:
        container[:1] = [value]
    else:
        container[location[-1]] = value
    return changed_values


def list_replacements(case):
    """Ids are left out: the access table tries unknown ones."""
    return [
        (field.location, value)
        for field in OPERATIONS[case.operation_id].fields
        if field.schema.get("format") != "uuid"
        if find_container(case.values, field.location) is not None
        for value in list_edge_values(field.location[-1], field.schema)
        if field.location[0] == "body" or is_url_encodable(value)
    ]


@dataclass
class ValidRequest:
    """The request of `case`, with its records in an organization of their own."""

    case: RouteCase
    server: Server
    token: str
    values: dict
    has_changed_records: bool = False

    @classmethod
    async def create_records(cls, case, server):
        branch = await create_organization(change_client_address(server))
        return cls(case, server, branch.owner.token, await create_request_values(case, branch))

    async def send_variant(self, location, value):
        values = self.values
        if "idempotency_key" in (values["body"] or {}):
            values = replace_value(values, ("body", "idempotency_key"), uuid4())
        client = change_client_address(self.server).create_client(self.token)
        response = await send_request(client, self.case, replace_value(values, location, value))
        if response.is_success and response.request.method != "GET":
            self.has_changed_records = True
        return response


def change_client_address(server):
    """Return `server` as seen from a new address, whose rate limits are unused."""
    return replace(server, client_address=uuid4().hex)


# Cases that differ only in their requirement send the same request.
DISTINCT_CASES = {(case.operation_id, repr(case.values)): case for case in CASES}.values()


@parametrize_cases([case for case in DISTINCT_CASES if list_replacements(case)])
async def test_edge_value_causes_no_server_error(case, server):
    request = await ValidRequest.create_records(case, server)

    for location, value in list_replacements(case):
        response = await request.send_variant(location, value)
        # A refusal that an earlier variant may have caused says nothing about `value`.
        if request.has_changed_records and response.status_code in STATE_REFUSAL_STATUS_CODES:
            request = await ValidRequest.create_records(case, server)
            response = await request.send_variant(location, value)

        assert not response.is_server_error, (location, value)
