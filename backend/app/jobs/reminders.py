from app.services.messaging.reminders import enqueue_due_reminders, list_reminding_branches
from app.services.runtime import Runtime


async def send_reminders(runtime: Runtime) -> None:
    async with runtime.session_factory.begin() as session:
        contexts = await list_reminding_branches(session, runtime.adapters.clock.get_now())
    for context in contexts:
        async with runtime.session_factory.begin() as session:
            await enqueue_due_reminders(session, context)
