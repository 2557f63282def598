import pytest

from tests.api.notifications.conftest import empty_outbox  # noqa: F401  (an autouse fixture)
from tests.support.messaging import connect_channel
from tests.support.server import get_body


@pytest.fixture(autouse=True)
async def channel(server, branch):
    """The fake behind the channel that the branch is connected to."""
    get_body(await connect_channel(branch))
    return server.adapters.message_channels
