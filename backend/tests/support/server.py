"""The server under test, and signed-in clients for it."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import httpx
from fastapi import FastAPI
from pydantic_core import to_jsonable_python

from app.services.auth.sessions import start_session
from dev.adapters import DevAdapters

DEFAULT_DATE = "2027-03-02"
DEFAULT_TIMEZONE = "Asia/Taipei"


def get_instant(time, date=DEFAULT_DATE, timezone=DEFAULT_TIMEZONE):
    """Return the UTC instant of a local time such as "10:00"."""
    local_time = datetime.fromisoformat(f"{date}T{time}").replace(tzinfo=ZoneInfo(timezone))
    return local_time.astimezone(UTC)


def generate_email():
    return f"{uuid4().hex}@example.com"


def get_body(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_error_code(response):
    """Return the code of a response that must have been refused."""
    assert response.is_error, response.text
    return response.json()["code"]


class ApiClient(httpx.AsyncClient):
    """Also accepts UUIDs, datetimes and decimals in a JSON body."""

    def build_request(self, *args, json=None, **kwargs):
        return super().build_request(*args, json=to_jsonable_python(json), **kwargs)


@dataclass
class Server:
    app: FastAPI
    adapters: DevAdapters
    # Distinct for each test, so that rate limit counters do not carry over.
    client_address: str = field(default_factory=lambda: uuid4().hex)

    @property
    def runtime(self):
        return self.app.state.runtime

    @property
    def now(self):
        return self.adapters.clock.get_now()

    def set_time(self, instant):
        self.adapters.clock.fixed_time = instant

    def begin_transaction(self):
        return self.runtime.session_factory.begin()

    async def insert_row(self, row):
        async with self.begin_transaction() as session:
            session.add(row)
        return row

    async def update_row(self, row, **values):
        async with self.begin_transaction() as session:
            (await session.get_one(type(row), row.id)).sqlmodel_update(values)

    async def fetch_all(self, statement):
        async with self.begin_transaction() as session:
            return (await session.exec(statement)).all()

    async def create_token(self, email):
        async with self.begin_transaction() as session:
            return await start_session(session, self.runtime.settings, email, self.now)

    def create_client(self, token=None, base_path=""):
        return ApiClient(
            transport=httpx.ASGITransport(self.app, client=(self.client_address, 0)),
            base_url=f"http://foyer.test{base_path}",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
