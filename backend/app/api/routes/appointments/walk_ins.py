from uuid import UUID

from app.api.dependencies import DatabaseSession, ScheduleAccess
from app.api.routing import create_branch_router
from app.schemas.appointments import AppointmentDetail
from app.schemas.events import Topic
from app.schemas.walk_ins import WalkInRequest, WalkInStaffMember
from app.services.appointments import walk_ins

router = create_branch_router(Topic.APPOINTMENTS, "/walk-ins")


@router.get("/staff")
async def list_walk_in_staff(
    service_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> list[WalkInStaffMember]:
    return await walk_ins.list_walk_in_staff(session, access, service_id)


@router.post("")
async def create_walk_in(
    body: WalkInRequest, session: DatabaseSession, access: ScheduleAccess
) -> AppointmentDetail:
    return await walk_ins.create_walk_in(session, access, body)
