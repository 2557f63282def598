"""Puts every route of openapi.json through the same access checks."""

import json
from importlib import import_module
from pathlib import Path

import pytest

from app.rules.permissions import EmployeeStatus, Permission, ReportGroup, get_effective_permissions
from dev.openapi import OPENAPI_PATH
from tests.api.access.table import Audience, Level, replace_record_ids
from tests.support.organization import (
    create_branch,
    create_brand,
    create_employee,
    create_organization,
    disable_module,
)
from tests.support.server import get_error_code

OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}
CASES = [
    case
    for case_path in sorted((Path(__file__).parent / "cases").glob("*.py"))
    for case in import_module(f"tests.api.access.cases.{case_path.stem}").CASES
]
SIGNED_IN_CASES = [case for case in CASES if case.requirement != Audience.ANYONE]
BRANCH_CASES = [case for case in SIGNED_IN_CASES if case.requirement != Audience.SIGNED_IN_USER]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: case.operation_id)


async def create_foreign_branch(branch, level):
    if level == Level.BRANCH:
        return await create_branch(branch)
    if level == Level.BRAND:
        return await create_brand(branch)
    return await create_organization(branch.server)


async def send_case(case, branch, token, branches_by_record_id=None, disabled_module=None):
    """Create the case's records, at `branch` unless another is given, and send its request."""
    replacements = {}
    for record_id in case.list_record_ids():
        record = await record_id.create((branches_by_record_id or {}).get(record_id, branch))
        replacements[record_id] = getattr(record, record_id.attribute)
    if disabled_module:
        await disable_module(branch, disabled_module)
    path_values, query, body = replace_record_ids([case.path, case.query, case.body], replacements)
    method, path_template = OPERATIONS[case.operation_id]
    path = path_template.format(branch_id=branch.id, **path_values)
    client = branch.server.create_client(token)
    return await client.request(method, path, params=query, json=body, files=case.files)


def test_table_lists_every_route():
    assert {case.operation_id for case in CASES} == OPERATIONS.keys()


def test_every_route_under_a_branch_is_a_branch_case():
    expected_ids = {name for name, (_, path) in OPERATIONS.items() if "{branch_id}" in path}

    assert {case.operation_id for case in BRANCH_CASES} == expected_ids


@parametrize_cases(SIGNED_IN_CASES)
async def test_default_merchant_is_admitted(case, branch):
    response = await send_case(case, branch, branch.owner.token)

    assert response.is_success, response.text


@parametrize_cases(SIGNED_IN_CASES)
async def test_request_without_token_is_refused(case, branch):
    response = await send_case(case, branch, token=None)

    assert get_error_code(response) == "unauthenticated"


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


@parametrize_cases([case for case in BRANCH_CASES if not case.admits_onboarding])
async def test_onboarding_employee_is_refused(case, branch):
    new_hire = await create_employee(branch, Permission, status=EmployeeStatus.ONBOARDING)

    response = await send_case(case, branch, new_hire.token)

    assert get_error_code(response) == "onboarding_required"


@pytest.mark.parametrize("level", Level, ids=lambda level: level.name)
@parametrize_cases(BRANCH_CASES)
async def test_employee_from_elsewhere_is_refused(case, level, branch):
    outsider = await create_employee(await create_foreign_branch(branch, level), Permission)

    response = await send_case(case, branch, outsider.token)

    assert get_error_code(response) == "branch_access_denied"


@pytest.mark.parametrize(
    ("case", "record_id", "level"),
    [
        pytest.param(
            case, record_id, level, id=f"{case.operation_id}-{record_id.name}-{level.name}"
        )
        for case in BRANCH_CASES
        for record_id in case.list_record_ids()
        for level in Level
        if level >= record_id.level
    ],
)
async def test_id_from_elsewhere_is_not_found(case, record_id, level, branch):
    foreign_branch = await create_foreign_branch(branch, level)

    response = await send_case(case, branch, branch.owner.token, {record_id: foreign_branch})

    assert get_error_code(response) == record_id.not_found_code
