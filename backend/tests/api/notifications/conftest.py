import pytest
from sqlmodel import delete

from app.models.outbox import OutboxEntry
from tests.support.notifications import register_device


@pytest.fixture(autouse=True)
async def empty_outbox(server):
    """All organizations share the outbox, so earlier tests may have left entries in it."""
    async with server.begin_transaction() as session:
        await session.exec(delete(OutboxEntry))


@pytest.fixture
async def device_token(server, coach):
    return await register_device(server, coach.token)
