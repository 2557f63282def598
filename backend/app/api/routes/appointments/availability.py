from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, ScheduleAccess, SettingsAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.availability import (
    BlockedTimeCreateRequest,
    BlockedTimeRequest,
    ClosureCreateRequest,
    ClosureRequest,
    ClosureResponse,
    StaffAvailabilityRequest,
)
from app.schemas.events import Topic
from app.schemas.organization import AffectedAppointmentsResponse
from app.schemas.schedule import StaffMember
from app.services.appointments import blocked_times, closures, staff, staff_availability
from app.services.context import BranchAccess

router = create_branch_router(Topic.AVAILABILITY)

StaffSettingsAccess = Annotated[
    BranchAccess, require_permission(Permission.EMPLOYEES_EDIT, Module.APPOINTMENTS)
]


@router.get("/employees/{employee_id}/availability")
async def get_staff_availability(
    employee_id: UUID, session: DatabaseSession, access: StaffSettingsAccess
) -> StaffMember:
    return await staff.get_staff_member(session, access.branch_id, employee_id)


@router.put("/employees/{employee_id}/availability")
async def update_staff_availability(
    employee_id: UUID,
    body: StaffAvailabilityRequest,
    session: DatabaseSession,
    access: StaffSettingsAccess,
) -> AffectedAppointmentsResponse:
    return await staff_availability.update_staff_availability(session, access, employee_id, body)


@router.post("/blocked-times")
async def create_blocked_time(
    body: BlockedTimeCreateRequest, session: DatabaseSession, access: ScheduleAccess
) -> AffectedAppointmentsResponse:
    return await blocked_times.create_blocked_time(session, access, body)


@router.put("/blocked-times/{blocked_time_id}")
async def update_blocked_time(
    blocked_time_id: UUID,
    body: BlockedTimeRequest,
    session: DatabaseSession,
    access: ScheduleAccess,
) -> AffectedAppointmentsResponse:
    return await blocked_times.update_blocked_time(session, access, blocked_time_id, body)


@router.delete("/blocked-times/{blocked_time_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_blocked_time(
    blocked_time_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> None:
    await blocked_times.remove_blocked_time(session, access, blocked_time_id)


@router.get("/closures")
async def list_closures(session: DatabaseSession, access: SettingsAccess) -> list[ClosureResponse]:
    """List the closures that have not ended."""
    return await closures.list_closures(session, access.branch_id, access.today)


@router.post("/closures")
async def create_closure(
    body: ClosureCreateRequest, session: DatabaseSession, access: SettingsAccess
) -> AffectedAppointmentsResponse:
    return await closures.create_closure(session, access, body)


@router.put("/closures/{closure_id}")
async def update_closure(
    closure_id: UUID, body: ClosureRequest, session: DatabaseSession, access: SettingsAccess
) -> AffectedAppointmentsResponse:
    return await closures.update_closure(session, access, closure_id, body)


@router.delete("/closures/{closure_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_closure(
    closure_id: UUID, session: DatabaseSession, access: SettingsAccess
) -> None:
    await closures.remove_closure(session, access, closure_id)
