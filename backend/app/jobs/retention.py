from app.services.retention import RETENTION_POLICIES, delete_expired_batch
from app.services.runtime import Runtime


async def prune_expired_rows(runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    for policy in RETENTION_POLICIES:
        while True:
            async with runtime.session_factory.begin() as session:
                deleted_count = await delete_expired_batch(session, policy, now)
            if deleted_count == 0:
                break
