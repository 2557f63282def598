"""Puts every route of openapi.json through the same access checks."""

from uuid import uuid4

import pytest

from app.rules.permissions import EmployeeStatus, Permission, ReportGroup, get_effective_permissions
from tests.api.access.sending import (
    CASES,
    create_foreign_branch,
    create_request_values,
    parametrize_cases,
    send_request,
)
from tests.api.access.table import Audience, Level, find_record_ids, replace_record_ids
from tests.support.openapi import OPERATIONS
from tests.support.organization import (
    create_employee,
    disable_module,
)
from tests.support.server import get_body, get_error_code

SIGNED_IN_CASES = [case for case in CASES if case.requirement != Audience.ANYONE]
BRANCH_CASES = [case for case in SIGNED_IN_CASES if case.requirement != Audience.SIGNED_IN_USER]
# `branch_id` has checks of its own, and an idempotency key names no record.
NON_RECORD_LOCATIONS = {("path", "branch_id"), ("body", "idempotency_key")}


async def send_case(case, branch, token, branches_by_record_id=None, disabled_module=None):
    values = await create_request_values(case, branch, branches_by_record_id)
    if disabled_module:
        await disable_module(branch, disabled_module)
    return await send_request(branch.server.create_client(token), case, values)


async def list_unrefused_operations(cases, branch, token, expected_code):
    """The ids in the requests are unknown, since the refusal must come before any lookup."""
    client = branch.server.create_client(token)
    operation_ids = []
    for case in cases:
        values = replace_record_ids(case.values, dict.fromkeys(case.list_record_ids(), uuid4()))
        values["path"]["branch_id"] = branch.id
        response = await send_request(client, case, values)
        if response.is_success or get_error_code(response) != expected_code:
            operation_ids.append(case.operation_id)
    return operation_ids


def test_table_lists_every_route():
    assert {case.operation_id for case in CASES} == OPERATIONS.keys()


def test_every_route_under_a_branch_is_a_branch_case():
    expected_ids = {
        name for name, operation in OPERATIONS.items() if "{branch_id}" in operation.path
    }

    assert {case.operation_id for case in BRANCH_CASES} == expected_ids


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_every_uuid_of_a_request_is_a_record_id(operation_id):
    uuid_locations = {
        field.location
        for field in OPERATIONS[operation_id].fields
        if field.schema.get("format") == "uuid"
    }
    listed_locations = {
        location
        for case in CASES
        if case.operation_id == operation_id
        for location, _ in find_record_ids(case.values)
    }

    assert uuid_locations - NON_RECORD_LOCATIONS <= listed_locations


@parametrize_cases([case for case in CASES if case.requirement == Audience.ANYONE])
async def test_public_route_needs_no_token(case, branch):
    response = await send_case(case, branch, token=None)

    assert response.is_success, response.text


@parametrize_cases(SIGNED_IN_CASES)
async def test_default_merchant_is_admitted(case, branch):
    response = await send_case(case, branch, branch.owner.token)

    assert response.is_success, response.text


async def test_request_without_token_is_refused(branch):
    assert await list_unrefused_operations(SIGNED_IN_CASES, branch, None, "unauthenticated") == []


@parametrize_cases([case for case in CASES if not isinstance(case.requirement, Audience)])
async def test_every_other_permission_is_not_enough(case, branch):
    other_permissions = [
        permission
        for permission in Permission
        if case.requirement not in get_effective_permissions([permission])
    ]
    other_groups = [group for group in ReportGroup if group is not case.requirement]
    employee = await create_employee(branch, other_permissions, other_groups)

    response = await send_case(case, branch, employee.token)

    assert get_error_code(response) == "permission_denied"


@parametrize_cases([case for case in CASES if case.requirement == Audience.DEFAULT_MERCHANT])
async def test_every_permission_does_not_make_a_default_merchant(case, branch):
    employee = await create_employee(branch, Permission, ReportGroup)

    response = await send_case(case, branch, employee.token)

    assert response.status_code == 403


@parametrize_cases([case for case in CASES if case.module])
async def test_disabled_module_is_refused(case, branch):
    response = await send_case(case, branch, branch.owner.token, disabled_module=case.module)

    assert get_error_code(response) == "module_disabled"


@parametrize_cases([case for case in BRANCH_CASES if case.admits_onboarding])
async def test_onboarding_employee_is_admitted(case, branch):
    new_hire = await create_employee(branch, status=EmployeeStatus.ONBOARDING)

    response = await send_case(case, branch, new_hire.token)

    assert response.is_success, response.text


async def test_onboarding_employee_is_refused(branch):
    cases = [case for case in BRANCH_CASES if not case.admits_onboarding]
    new_hire = await create_employee(branch, Permission, status=EmployeeStatus.ONBOARDING)

    unrefused = await list_unrefused_operations(
        cases, branch, new_hire.token, "onboarding_required"
    )

    assert unrefused == []


@pytest.mark.parametrize("level", Level, ids=lambda level: level.name)
async def test_employee_from_elsewhere_is_refused(level, branch):
    foreign_employee = await create_employee(await create_foreign_branch(branch, level), Permission)

    unrefused = await list_unrefused_operations(
        BRANCH_CASES, branch, foreign_employee.token, "branch_access_denied"
    )

    assert unrefused == []


@pytest.mark.parametrize(
    ("case", "record_id", "level"),
    [
        pytest.param(
            case, record_id, level, id=f"{case.operation_id}-{record_id.name}-{level.name}"
        )
        for case in CASES
        if case.requirement != Audience.SIGNED_IN_USER
        for record_id in case.list_record_ids()
        for level in Level
        if record_id.level and level >= record_id.level
    ],
)
async def test_id_from_elsewhere_is_not_found(case, record_id, level, branch):
    foreign_branch = await create_foreign_branch(branch, level)

    response = await send_case(case, branch, branch.owner.token, {record_id: foreign_branch})

    assert get_error_code(response) == record_id.not_found_code


@pytest.mark.parametrize("level", Level, ids=lambda level: level.name)
async def test_visitor_sees_no_slots_of_staff_from_elsewhere(level, branch, visitor):
    foreign_employee = await create_employee(await create_foreign_branch(branch, level))

    slots = get_body(await visitor.list_slots(staff_id=foreign_employee.id))

    assert slots["start_times"] == []
