from typing import Annotated

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.events import Topic
from app.schemas.punches import ClockPunchRequest, ClockResponse
from app.services.attendance import clock
from app.services.context import BranchAccess

router = create_branch_router(Topic.CLOCK, "/clock")

ClockAccess = Annotated[BranchAccess, require_permission(Permission.PUNCHES_OWN, Module.ATTENDANCE)]


@router.get("")
async def get_clock(session: DatabaseSession, access: ClockAccess) -> ClockResponse:
    return await clock.get_clock(session, access)


@router.post("/punches")
async def record_punch(
    body: ClockPunchRequest, session: DatabaseSession, access: ClockAccess
) -> ClockResponse:
    return await clock.record_punch(session, access, body)
