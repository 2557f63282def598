from app.services.attendance import employee_totals
from app.services.reports import branch_totals
from app.services.runtime import Runtime


async def refresh_stored_totals(runtime: Runtime) -> None:
    async with runtime.session_factory() as session:
        branch_ids = await branch_totals.list_stale_branch_ids(session)
    for branch_id in branch_ids:
        async with runtime.session_factory.begin() as session:
            await branch_totals.refresh_branch(session, branch_id)

    refreshed_count = employee_totals.BATCH_SIZE
    while refreshed_count == employee_totals.BATCH_SIZE:
        async with runtime.session_factory.begin() as session:
            now = runtime.adapters.clock.get_now()
            refreshed_count = await employee_totals.refresh_batch(session, now)
