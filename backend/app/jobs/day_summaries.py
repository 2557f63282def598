from app.services.notifications.day_summary import list_due_summaries, send_day_summary
from app.services.runtime import Runtime


async def send_day_summaries(runtime: Runtime) -> None:
    async with runtime.session_factory.begin() as session:
        due_summaries = await list_due_summaries(session, runtime.adapters.clock.get_now())
    for context, local_date in due_summaries:
        async with runtime.session_factory.begin() as session:
            await send_day_summary(session, context, local_date)
