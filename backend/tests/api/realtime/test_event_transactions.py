from uuid import uuid4

import psycopg
import pytest

from app.schemas.events import EventType
from app.services.channels import Channel
from app.services.events import EventEnvelope, publish_event

FIRST_ID, SECOND_ID, DISCARDED_ID = uuid4(), uuid4(), uuid4()


@pytest.fixture
def listener(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {Channel.EVENTS}")
        yield connection


@pytest.fixture
async def session(app):
    async with app.state.runtime.session_factory() as session:
        await session.begin()
        yield session


async def publish_change(session, entity_id):
    await publish_event(session, EventType.CATALOG_CHANGED, uuid4(), entity_id)


def receive_entity_ids(listener, event_count):
    messages = listener.notifies(timeout=5, stop_after=event_count)
    envelopes = [EventEnvelope.model_validate_json(message.payload) for message in messages]
    return [envelope.event.entity_id for envelope in envelopes]


async def test_commit_sends_the_events_in_order(session, listener):
    await publish_change(session, FIRST_ID)
    await publish_change(session, SECOND_ID)
    await session.commit()

    assert receive_entity_ids(listener, 2) == [FIRST_ID, SECOND_ID]


async def test_rollback_discards_the_events(session, listener):
    await publish_change(session, DISCARDED_ID)
    await session.rollback()
    async with session.begin():
        await publish_change(session, FIRST_ID)

    assert receive_entity_ids(listener, 1) == [FIRST_ID]


async def test_savepoint_rollback_discards_only_its_own_events(session, listener):
    await publish_change(session, FIRST_ID)
    savepoint = await session.begin_nested()
    await publish_change(session, DISCARDED_ID)
    await savepoint.rollback()
    await session.commit()

    assert receive_entity_ids(listener, 1) == [FIRST_ID]
