import pytest

from tests.support.attendance import AFTER_MARCH, create_paid_employee


@pytest.fixture(autouse=True)
def set_time_after_march(server):
    server.set_time(AFTER_MARCH)


@pytest.fixture
async def employee(branch):
    return await create_paid_employee(branch)
