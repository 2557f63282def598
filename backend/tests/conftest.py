"""Every test gets its own organization in one migrated database, so no test cleans up."""

import gc
from dataclasses import replace

import pytest
from hypothesis import settings

from app.factory import ALLOCATIONS_PER_COLLECTION, create_app
from dev.adapters import DevAdapters
from dev.clock import DevClock
from dev.database import build_sibling_url, disable_synchronous_commit, prepare_database
from dev.settings import create_dev_settings
from tests.support.appointments import build_booking_body
from tests.support.catalog import create_service
from tests.support.customers import create_customer
from tests.support.organization import create_employee, create_organization
from tests.support.server import DEFAULT_DATE, Server, get_instant
from tests.support.visitors import Visitor

settings.register_profile("seeded", derandomize=True, deadline=None)
settings.load_profile("seeded")

# The app sets this in its lifespan, which most tests do not run.
gc.set_threshold(ALLOCATIONS_PER_COLLECTION)


@pytest.fixture(scope="session")
def database_url(worker_id):
    url = build_sibling_url(f"test_{worker_id}")
    prepare_database(url, should_reset=True)
    disable_synchronous_commit(url)
    return url


@pytest.fixture(scope="session")
async def app(database_url):
    app = create_app(create_dev_settings(database_url), DevAdapters(), clock_jobs={})
    yield app
    await app.state.runtime.engine.dispose()


@pytest.fixture
def server(app):
    """The app with fresh stand-ins. The time is 08:00 in Taipei on 2027-03-02, a Tuesday."""
    adapters = DevAdapters(clock=DevClock(get_instant("08:00")))
    app.state.runtime = replace(app.state.runtime, adapters=adapters)
    return Server(app, adapters)


@pytest.fixture
async def branch(server):
    return await create_organization(server)


@pytest.fixture
def client(branch):
    """The owner's client, under `/branches/<id>`."""
    return branch.owner.client


@pytest.fixture
async def coach(branch):
    return await create_employee(branch, name="Coach A")


@pytest.fixture
async def other_coach(branch):
    return await create_employee(branch, name="Coach B")


@pytest.fixture
async def service(branch):
    return await create_service(branch)


@pytest.fixture
async def customer(branch):
    return await create_customer(branch)


@pytest.fixture
def visitor(server, branch, service, coach):
    """A visitor at a branch where `coach` offers `service`."""
    return Visitor(server.create_client(), branch.row.booking_code, service)


@pytest.fixture
def book_appointment(client, customer, service, coach):
    """Send the owner's request to book `service` for `customer` with `coach`."""

    async def send_request(time, date=DEFAULT_DATE, **overrides):
        body = build_booking_body(customer, service, coach, get_instant(time, date)) | overrides
        return await client.post("/appointments", json=body)

    return send_request


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    """Run server processes from one xdist worker, to stay within `max_connections`."""
    for item in items:
        if "worker_urls" in item.fixturenames:
            item.add_marker(pytest.mark.xdist_group("server_processes"))
