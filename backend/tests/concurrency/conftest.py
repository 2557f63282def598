from contextlib import AsyncExitStack, ExitStack

import pytest

from tests.support.workers import create_owner_client, run_worker


# Not session-scoped: running workers would deliver the outbox entries of other tests.
@pytest.fixture(scope="package")
def worker_urls(database_url):
    """The addresses of two server processes on the test database."""
    with ExitStack() as stack:
        yield [stack.enter_context(run_worker(database_url)).url for _ in range(2)]


@pytest.fixture
async def worker_clients(worker_urls, branch):
    """The owner's client for each worker, under `/branches/<id>`."""
    async with AsyncExitStack() as stack:
        yield [
            await stack.enter_async_context(create_owner_client(url, branch)) for url in worker_urls
        ]
