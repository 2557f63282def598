"""Loads the cases of the access table and turns them into requests."""

import json
from importlib import import_module
from pathlib import Path
from urllib.parse import quote

import pytest
from pydantic_core import to_jsonable_python

from tests.api.access.table import Level, replace_record_ids
from tests.support.openapi import OPERATIONS
from tests.support.organization import create_branch, create_brand, create_organization

CASES = [
    case
    for case_path in sorted((Path(__file__).parent / "cases").glob("*.py"))
    for case in import_module(f"tests.api.access.cases.{case_path.stem}").CASES
]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: case.operation_id)


async def create_request_values(case, branch, branches_by_record_id=None):
    """Create the case's records, at `branch` unless another is given, and fill in their ids."""
    foreign_branches = branches_by_record_id or {}
    records = {}

    async def create_record(record_id):
        if record_id in foreign_branches:
            return await record_id.create(foreign_branches[record_id])
        parents = {name: await get_record(parent) for name, parent in record_id.parents.items()}
        return await record_id.create(branch, **parents)

    async def get_record(record_id):
        if record_id not in records:
            records[record_id] = await create_record(record_id)
        return records[record_id]

    replacements = {
        record_id: getattr(await get_record(record_id), record_id.attribute)
        for record_id in case.list_record_ids()
    }
    values = replace_record_ids(case.values, replacements)
    values["path"]["branch_id"] = branch.id
    return values


async def send_request(client, case, values):
    operation = OPERATIONS[case.operation_id]
    path_values = {name: quote(str(value), safe="") for name, value in values["path"].items()}
    path = operation.path.format(**path_values)
    if values["body"] is None:
        return await client.request(
            operation.method, path, params=values["query"], files=case.files
        )
    # Unlike the encoder of httpx, this one accepts lone surrogates and NaN.
    content = json.dumps(values["body"], default=to_jsonable_python)
    headers = {"Content-Type": "application/json"}
    return await client.request(
        operation.method, path, params=values["query"], content=content, headers=headers
    )


async def create_foreign_branch(branch, level):
    if level == Level.BRANCH:
        return await create_branch(branch)
    if level == Level.BRAND:
        return await create_brand(branch)
    return await create_organization(branch.server)
