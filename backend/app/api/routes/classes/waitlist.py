from uuid import UUID

from app.api.dependencies import CancelAccess, DatabaseSession, ScheduleAccess
from app.api.routing import create_branch_router
from app.schemas.classes import ClassSessionDetail
from app.schemas.events import Topic
from app.services.classes import waitlist

router = create_branch_router(Topic.APPOINTMENTS, "/waitlist-entries/{entry_id}")


@router.post("/promote")
async def promote_waitlist_entry(
    entry_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> ClassSessionDetail:
    return await waitlist.promote_waitlist_entry(session, access, entry_id)


@router.post("/withdraw")
async def withdraw_waitlist_entry(
    entry_id: UUID, session: DatabaseSession, access: CancelAccess
) -> ClassSessionDetail:
    return await waitlist.withdraw_waitlist_entry(session, access, entry_id)
