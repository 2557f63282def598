"""An employee's own weekly hours and service list at a branch."""

from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.availability import StaffAvailability
from app.models.catalog import ServiceItem
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.rules.hours import validate_weekly_hours
from app.schemas.availability import StaffAvailabilityRequest
from app.schemas.events import EventType
from app.schemas.organization import AffectedAppointmentsResponse
from app.services.appointments.affected import list_affected_appointments
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.organization.employees import build_branch_staff_filter
from app.services.organization.guards import require_editable_employee
from app.services.queries import load_entities, load_entity


async def update_staff_availability(
    session: AsyncSession,
    access: BranchAccess,
    employee_id: UUID,
    request: StaffAvailabilityRequest,
) -> AffectedAppointmentsResponse:
    is_at_branch = build_branch_staff_filter(access.branch_id)
    await load_entity(session, Employee, employee_id, is_at_branch, for_update=True)
    await require_editable_employee(session, access, employee_id)
    if request.weekly_hours is not None:
        validate_weekly_hours(request.weekly_hours, field="weekly_hours")
    if request.service_ids is not None:
        is_branch_service = col(ServiceItem.branch_id) == access.branch_id
        await load_entities(session, ServiceItem, request.service_ids, is_branch_service)

    values = request.model_dump()
    await session.exec(
        delete(StaffAvailability).where(
            col(StaffAvailability.branch_id) == access.branch_id,
            col(StaffAvailability.employee_id) == employee_id,
        )
    )
    session.add(StaffAvailability(branch_id=access.branch_id, employee_id=employee_id, **values))
    record_audit_entry(
        session, access, AuditAction.STAFF_AVAILABILITY_CHANGED, employee_id, **values
    )
    await publish_event(session, EventType.AVAILABILITY_CHANGED, access.branch_id, employee_id)
    return await list_affected_appointments(session, access, [employee_id])
