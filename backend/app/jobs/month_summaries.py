from datetime import timedelta

from app.rules.local_time import get_month
from app.services.attendance.summaries import cache_month_summaries, list_uncached_employee_ids
from app.services.runtime import Runtime

# From today in UTC, these days span the current and the previous month of every time zone.
CACHED_DAY_OFFSETS = range(-32, 2)
# Bookings and punches wait for the employees that a batch has locked.
BATCH_SIZE = 20


async def refresh_month_summaries(runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    months = {get_month(now.date() + timedelta(days=offset)) for offset in CACHED_DAY_OFFSETS}
    for month in sorted(months):
        async with runtime.session_factory.begin() as session:
            employee_ids = await list_uncached_employee_ids(session, month, now)
        for offset in range(0, len(employee_ids), BATCH_SIZE):
            batch_ids = employee_ids[offset : offset + BATCH_SIZE]
            async with runtime.session_factory.begin() as session:
                await cache_month_summaries(session, batch_ids, month, now)
