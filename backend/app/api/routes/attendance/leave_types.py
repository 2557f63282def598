from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.attendance_requests import LeaveTypeRequest, LeaveTypeResponse
from app.schemas.events import Topic
from app.services.attendance import leave_types
from app.services.context import BranchAccess

router = create_branch_router(Topic.ATTENDANCE, "/leave-types")

LeaveSettingsAccess = Annotated[
    BranchAccess, require_permission(Permission.SETTINGS_EDIT, Module.ATTENDANCE)
]


@router.get("")
async def list_leave_types(
    session: DatabaseSession, access: LeaveSettingsAccess
) -> list[LeaveTypeResponse]:
    return await leave_types.list_leave_types(session, access.brand_id)


@router.post("")
async def create_leave_type(
    body: LeaveTypeRequest, session: DatabaseSession, access: LeaveSettingsAccess
) -> LeaveTypeResponse:
    return await leave_types.create_leave_type(session, access, body)


@router.put("/{leave_type_id}")
async def update_leave_type(
    leave_type_id: UUID,
    body: LeaveTypeRequest,
    session: DatabaseSession,
    access: LeaveSettingsAccess,
) -> LeaveTypeResponse:
    return await leave_types.update_leave_type(session, access, leave_type_id, body)


@router.delete("/{leave_type_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_leave_type(
    leave_type_id: UUID, session: DatabaseSession, access: LeaveSettingsAccess
) -> None:
    await leave_types.remove_leave_type(session, access, leave_type_id)
