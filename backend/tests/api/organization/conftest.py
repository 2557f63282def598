import pytest

from app.rules.permissions import Permission, ReportGroup
from tests.support.organization import create_branch, create_employee, create_role
from tests.support.team import RECRUITER_PERMISSIONS


@pytest.fixture
async def role(branch):
    return await create_role(branch)


@pytest.fixture
async def recruiter(branch):
    return await create_employee(branch, RECRUITER_PERMISSIONS)


@pytest.fixture
async def admin(branch):
    """Holds every permission at `branch` only, and is not the default merchant."""
    return await create_employee(branch, Permission, ReportGroup, is_bookable=False)


@pytest.fixture
async def second_branch(branch):
    return await create_branch(branch)
