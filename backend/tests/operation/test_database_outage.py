import asyncio

import pytest

from app import database
from app.services.runtime import create_runtime
from dev.settings import create_dev_settings
from tests.support.faults import reserve_closed_port, terminate_connections
from tests.support.server import get_error_code
from tests.support.visitors import open_page


@pytest.fixture(autouse=True)
def restore_runtime(server):
    original_runtime = server.runtime
    yield
    server.app.state.runtime = original_runtime


@pytest.fixture
async def unreachable_database(server):
    async with reserve_closed_port() as port:
        settings = create_dev_settings(f"postgresql://127.0.0.1:{port}/foyer")
        server.app.state.runtime = create_runtime(settings, server.adapters)
        yield


async def check_health(server):
    return await server.create_client().get("/health")


async def test_health_succeeds_with_a_database(server):
    assert (await check_health(server)).status_code == 204


async def test_health_fails_without_a_database(server, unreachable_database):
    response = await check_health(server)

    assert (response.status_code, get_error_code(response)) == (503, "database_unavailable")


async def test_visitor_gets_an_error_page_without_a_database(visitor, unreachable_database):
    response = await open_page(visitor)

    assert response.status_code == 503
    assert response.headers["Content-Type"].startswith("text/html")


async def test_one_failed_request_replaces_every_pooled_connection(server, database_url):
    await asyncio.gather(*(check_health(server) for _ in range(3)))
    await terminate_connections(database_url)

    status_codes = [(await check_health(server)).status_code for _ in range(4)]

    assert status_codes == [503, 204, 204, 204]


async def test_exhausted_pool_answers_503(server, monkeypatch):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.01)
    runtime = create_runtime(server.runtime.settings, server.adapters, pool_size=1)
    server.app.state.runtime = runtime

    async with runtime.engine.connect():
        response = await check_health(server)
    await runtime.engine.dispose()

    assert (response.status_code, get_error_code(response)) == (503, "database_unavailable")
