"""Background jobs. Every worker runs them all, so each job claims its work in the database."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.adapters import Adapters
from app.config import Settings
from app.jobs.day_summaries import send_day_summaries
from app.jobs.departures import complete_departures
from app.jobs.outbox import drain_outbox
from app.jobs.prepaid_visits import complete_prepaid_visits
from app.jobs.reminders import send_reminders
from app.jobs.retention import prune_expired_rows
from app.jobs.stored_totals import refresh_stored_totals
from app.services.runtime import Runtime, create_runtime

Job = Callable[[Runtime], Awaitable[None]]
JobIntervals = Mapping[Job, timedelta]

# Jobs that act on the time of `adapters.clock`. Each also runs when a worker starts.
CLOCK_JOBS: JobIntervals = {
    refresh_stored_totals: timedelta(seconds=15),
    complete_departures: timedelta(minutes=1),
    complete_prepaid_visits: timedelta(minutes=1),
    send_day_summaries: timedelta(minutes=5),
    send_reminders: timedelta(minutes=5),
    prune_expired_rows: timedelta(hours=6),
}

# Finds retries. A new entry does not wait for this: see `wake_outbox`.
OUTBOX_POLL_INTERVAL = timedelta(seconds=30)
# Jobs have a pool of their own, so they never take a connection that a request needs.
JOB_POOL_SIZE = 2
SHUTDOWN_TIMEOUT_SECONDS = 5


class JobScheduler:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self._runtime = create_runtime(settings, adapters, JOB_POOL_SIZE)
        # By default APScheduler drops a run that starts more than a second late.
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        self._running_tasks: set[asyncio.Future[None]] = set()

    def start(self, clock_jobs: JobIntervals) -> None:
        intervals: JobIntervals = {drain_outbox: OUTBOX_POLL_INTERVAL, **clock_jobs}
        for job, interval in intervals.items():
            self._scheduler.add_job(
                self._run_job,
                "interval",
                args=[job],
                name=job.__name__,
                seconds=interval.total_seconds(),
                next_run_time=datetime.now(UTC),
            )
        self._scheduler.start()

    async def wake_outbox(self, _payload: str) -> None:
        """Start a separate run, so that a new entry never waits behind a slow delivery."""
        self._scheduler.add_job(self._run_job, args=[drain_outbox], name=drain_outbox.__name__)

    async def stop(self) -> None:
        """Let running jobs finish first, since APScheduler's shutdown cancels them."""
        self._scheduler.pause()
        if self._running_tasks:
            await asyncio.wait(self._running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        self._scheduler.shutdown()
        await self._runtime.engine.dispose()

    async def _run_job(self, job: Job) -> None:
        task = asyncio.ensure_future(job(self._runtime))
        self._running_tasks.add(task)
        task.add_done_callback(self._running_tasks.discard)
        await task
