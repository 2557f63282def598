from contextlib import AsyncExitStack

import pytest

from app.services.events import publish_event
from tests.support.loopback import serve_app
from tests.support.realtime import open_event_socket


@pytest.fixture
async def server_url(server):
    async with serve_app(server.app) as url:
        yield url


@pytest.fixture
async def open_socket(server, server_url):
    """Open an actor's socket, which stays open until the test ends."""
    async with AsyncExitStack() as stack:
        yield lambda actor: stack.enter_async_context(
            open_event_socket(server_url, actor.token, server.now)
        )


@pytest.fixture
def commit_event(server):
    async def publish_and_commit(event_type, branch, **audience):
        async with server.begin_transaction() as session:
            await publish_event(session, event_type, branch.id, **audience)

    return publish_and_commit
