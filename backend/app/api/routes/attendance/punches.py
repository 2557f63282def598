from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.attendance import AttendanceMonthResponse, EmployeeAttendance
from app.schemas.common import Month
from app.schemas.events import Topic
from app.schemas.punches import AuditedChangeRequest, ManualPunchCreateRequest, ManualPunchRequest
from app.services.attendance import overview, punch_edits
from app.services.context import BranchAccess

router = create_branch_router(Topic.ATTENDANCE)

TeamAccess = Annotated[BranchAccess, require_permission(Permission.PUNCHES_EDIT, Module.ATTENDANCE)]


@router.get("/attendance/{month}")
async def list_team_attendance(
    month: Month, session: DatabaseSession, access: TeamAccess
) -> list[EmployeeAttendance]:
    return await overview.list_attendance_totals(session, access, month)


@router.get("/employees/{employee_id}/attendance/{month}")
async def get_attendance_month(
    employee_id: UUID, month: Month, session: DatabaseSession, access: MemberAccess
) -> AttendanceMonthResponse:
    """Requires `punches_own` for the caller, and `punches_edit` at the home branch for others."""
    access.require_module(Module.ATTENDANCE)
    return await overview.get_attendance_month(session, access, employee_id, month)


@router.post("/employees/{employee_id}/punches", status_code=HTTPStatus.NO_CONTENT)
async def add_punch(
    employee_id: UUID, body: ManualPunchCreateRequest, session: DatabaseSession, access: TeamAccess
) -> None:
    await punch_edits.add_punch(session, access, employee_id, body)


@router.put("/punches/{punch_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_punch(
    punch_id: UUID, body: ManualPunchRequest, session: DatabaseSession, access: TeamAccess
) -> None:
    await punch_edits.update_punch(session, access, punch_id, body)


@router.post("/punches/{punch_id}/removal", status_code=HTTPStatus.NO_CONTENT)
async def remove_punch(
    punch_id: UUID, body: AuditedChangeRequest, session: DatabaseSession, access: TeamAccess
) -> None:
    await punch_edits.remove_punch(session, access, punch_id, body.reason)
