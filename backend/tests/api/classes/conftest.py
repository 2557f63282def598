import pytest

from tests.support.classes import create_class_service, create_class_session, enroll_new_customers
from tests.support.visitors import Visitor


@pytest.fixture
async def class_service(branch):
    return await create_class_service(branch)


@pytest.fixture
async def class_session(branch, class_service, coach):
    """`coach` teaches it at 10:00, with two seats."""
    return await create_class_session(branch, staff=coach, service=class_service)


@pytest.fixture
async def seats(branch, class_session):
    """Ann and Ben hold the seats of `class_session`. Zoe waits, and then Cal."""
    return await enroll_new_customers(branch, class_session, "Ann", "Ben", "Zoe", "Cal")


@pytest.fixture
def visitor(server, branch, class_service):
    return Visitor(server.create_client(), branch.row.booking_code, class_service)
