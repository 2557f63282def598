from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.appointments import AppointmentDetail, CheckInRequest
from app.schemas.events import Topic
from app.services.appointments import check_in
from app.services.context import BranchAccess

router = create_branch_router(Topic.APPOINTMENTS)

CheckInAccess = Annotated[
    BranchAccess, require_permission(Permission.APPOINTMENTS_CHECK_IN, Module.APPOINTMENTS)
]


@router.post("/check-ins")
async def check_in_by_code(
    body: CheckInRequest, session: DatabaseSession, access: CheckInAccess
) -> AppointmentDetail:
    return await check_in.check_in_by_code(session, access, body.code)


@router.post("/appointments/{appointment_id}/check-in")
async def check_in_appointment(
    appointment_id: UUID, session: DatabaseSession, access: CheckInAccess
) -> AppointmentDetail:
    return await check_in.check_in_appointment(session, access, appointment_id)


@router.delete("/appointments/{appointment_id}/check-in")
async def undo_check_in(
    appointment_id: UUID, session: DatabaseSession, access: CheckInAccess
) -> AppointmentDetail:
    return await check_in.undo_check_in(session, access, appointment_id)
