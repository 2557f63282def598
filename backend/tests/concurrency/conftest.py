from contextlib import AsyncExitStack, ExitStack

import pytest

from dev.clock import TIME_HEADER
from dev.server_process import run_server
from tests.support.server import ApiClient


@pytest.fixture(scope="module")
def worker_urls(database_url):
    """The addresses of two server processes on the test database."""
    environment = {"DATABASE_URL": database_url, "DEV_SKIP_CLOCK_JOBS": "1"}
    with ExitStack() as stack:
        yield [stack.enter_context(run_server("dev.main:app", environment)).url for _ in range(2)]


@pytest.fixture
async def worker_clients(worker_urls, server, branch):
    """The owner's client for each worker, under `/branches/<id>`."""
    headers = {"Authorization": f"Bearer {branch.owner.token}", TIME_HEADER: server.now.isoformat()}
    async with AsyncExitStack() as stack:
        yield [
            await stack.enter_async_context(
                ApiClient(base_url=f"{url}/branches/{branch.id}", headers=headers, timeout=60)
            )
            for url in worker_urls
        ]
