from app.services.runtime import Runtime
from app.services.sales import visits


async def complete_prepaid_visits(runtime: Runtime) -> None:
    async with runtime.session_factory.begin() as session:
        await visits.complete_prepaid_visits(session, runtime.adapters.clock.get_now())
