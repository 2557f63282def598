import pytest

from tests.support.appointments import create_appointment
from tests.support.sales import CASH_WITH_INVOICE, check_out_visit, create_balance, create_program
from tests.support.server import get_body


@pytest.fixture
def create_visit(branch, customer, service):
    """Insert an appointment of `customer` for `service`, which costs 1200."""

    async def insert_appointment(*args, **values):
        return await create_appointment(branch, *args, customer=customer, service=service, **values)

    return insert_appointment


@pytest.fixture
async def visit(create_visit):
    """Booked for 10:00, so it has not started."""
    return await create_visit()


@pytest.fixture
async def paid_order(client, visit):
    return get_body(await check_out_visit(client, visit, CASH_WITH_INVOICE))


@pytest.fixture
async def open_order(client, visit):
    return get_body(await check_out_visit(client, visit, payment=None))


@pytest.fixture
async def program(branch):
    return await create_program(branch)


@pytest.fixture
async def ticket(branch, customer):
    """4 uses that `customer` bought for 4000, valid until 2027-04-01."""
    return await create_balance(branch, customer)
