from app.services.organization.departures import complete_due_departures
from app.services.runtime import Runtime


async def complete_departures(runtime: Runtime) -> None:
    async with runtime.session_factory.begin() as session:
        await complete_due_departures(session, runtime.adapters.clock.get_now())
