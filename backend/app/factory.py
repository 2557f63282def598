import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from fastapi import FastAPI

from app.adapters import Adapters
from app.api.error_handlers import add_error_handlers
from app.api.router import list_routers
from app.config import Settings
from app.jobs.scheduler import CLOCK_JOBS, JobIntervals, JobScheduler
from app.schemas.common import ErrorResponse
from app.services.channels import Channel, PayloadHandler, listen_to_channels
from app.services.realtime.hub import EventHub
from app.services.runtime import Runtime, create_runtime
from app.web.site import add_visitor_site

MAX_BODY_BYTES = 1024 * 1024
# Python's default, 700, collects hundreds of times during one settlement or import.
ALLOCATIONS_PER_COLLECTION = 20_000


@asynccontextmanager
async def run_background_tasks(
    app: FastAPI, clock_jobs: JobIntervals
) -> AsyncIterator[dict[str, EventHub]]:
    """Run the worker's jobs and its one LISTEN connection for as long as it serves requests."""
    runtime: Runtime = app.state.runtime
    event_hub = EventHub(runtime)
    scheduler = JobScheduler(runtime.settings, runtime.adapters)
    handlers: dict[Channel, PayloadHandler] = {
        Channel.EVENTS: event_hub.dispatch_event,
        Channel.REVOKED_SESSIONS: event_hub.recheck_session,
        Channel.OUTBOX: scheduler.wake_outbox,
    }
    scheduler.start(clock_jobs)
    listener_task = asyncio.create_task(
        listen_to_channels(runtime.settings.database_url, handlers, event_hub.announce_ready)
    )
    # Objects created at start-up live forever. Frozen, they no longer slow each full collection.
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
    yield {"event_hub": event_hub}
    listener_task.cancel()
    await asyncio.wait([listener_task])
    await scheduler.stop()
    await runtime.engine.dispose()


def create_app(
    settings: Settings, adapters: Adapters, clock_jobs: JobIntervals = CLOCK_JOBS
) -> FastAPI:
    app = FastAPI(
        title="Foyer",
        lifespan=partial(run_background_tasks, clock_jobs=clock_jobs),
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Refusal"}},
        max_body_size=MAX_BODY_BYTES,
        openapi_url=None,
    )
    app.state.runtime = create_runtime(settings, adapters)
    add_error_handlers(app)
    for router in list_routers():
        app.include_router(router)
    add_visitor_site(app)
    return app
