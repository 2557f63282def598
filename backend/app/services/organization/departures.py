"""Ending an employment. The employee's row and history stay; their roles and sessions go."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from app.models.notifications import DeviceToken
from app.models.organization import Branch, Brand, Employee, RoleAssignment
from app.rules.audit import AuditAction
from app.rules.local_time import get_local_date
from app.rules.permissions import EmployeeStatus
from app.schemas.departures import DeparturePreview, DepartureRequest, DepartureTerms
from app.schemas.employees import EmployeeDetail
from app.services.appointments.staff_reassignment import lock_staff_bookings, reassign_bookings
from app.services.attendance.employments import Employment
from app.services.audit import record_audit_entry
from app.services.auth.devices import sign_out_all_devices
from app.services.context import BranchAccess
from app.services.organization import handover
from app.services.organization.employee_detail import get_employee
from app.services.organization.employees import (
    build_employee_scope,
    load_editable_employee,
    require_current_employee,
)
from app.services.organization.employment import edit_employment_dates, load_unscoped_employment
from app.services.organization.events import publish_employee_change
from app.services.organization.guards import Editor, begin_access_change, load_editor
from app.services.queries import build_local_date, fetch_rows, has_matching_row, load_entity

IS_CURRENT_EMPLOYEE = col(Employee.status) != EmployeeStatus.LEFT
MERCHANT_BRANDS_QUERY = select(Brand.id).where(
    Brand.default_merchant_id == bindparam("employee_id")
)


async def preview_departure(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, terms: DepartureTerms
) -> DeparturePreview:
    editor = await load_editor(session, access)
    await _load_departing_employee(session, access, editor, employee_id, for_update=False)
    return await handover.preview_handover(session, editor, employee_id, terms, access.now)


async def end_employment(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, request: DepartureRequest
) -> EmployeeDetail:
    editor = await begin_access_change(session, access)
    await load_entity(session, Employee, employee_id, build_employee_scope(access))
    reassignments_by_branch = await lock_staff_bookings(
        session, access, employee_id, request.reassignments
    )
    employee = await _load_departing_employee(session, access, editor, employee_id, for_update=True)
    employment = await load_unscoped_employment(session, employee_id)
    _validate_last_day(employment, request.last_day)

    await _store_last_day(session, access, employee, request.last_day)
    await reassign_bookings(session, editor, reassignments_by_branch)
    for customer_handover in request.customer_handovers:
        await handover.reassign_customers(session, editor, employee_id, customer_handover)
    record_audit_entry(
        session, access, AuditAction.EMPLOYMENT_ENDED, employee_id, last_day=request.last_day
    )

    await publish_employee_change(session, employee)
    has_last_day_passed = request.last_day < get_local_date(access.now, employment.timezone)
    if request.should_end_access_now or has_last_day_passed:
        await _revoke_access(session, employee)
        # Without roles, the employee can be read only from their home branch.
        access = editor.access_by_branch[employee.home_branch_id]
    return await get_employee(session, access, employee_id)


async def cancel_departure(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> EmployeeDetail:
    """Bookings and customers that were handed over stay with their new staff."""
    editor = await begin_access_change(session, access)
    employee = await _load_departing_employee(session, access, editor, employee_id, for_update=True)
    if employee.last_day is not None:
        await _store_last_day(session, access, employee, None)
        record_audit_entry(session, access, AuditAction.DEPARTURE_CANCELLED, employee_id)
        await publish_employee_change(session, employee)
    return await get_employee(session, access, employee_id)


async def complete_due_departures(session: AsyncSession, now: datetime) -> None:
    """End the access of everyone whose last day has passed at their home branch."""
    home_branch_date = build_local_date(now, col(Branch.timezone))
    statement = (
        select(Employee)
        .join(Branch, col(Branch.id) == Employee.home_branch_id)
        .where(IS_CURRENT_EMPLOYEE, col(Employee.last_day) < home_branch_date)
        .with_for_update(of=Employee, key_share=True, skip_locked=True)
    )
    for employee in (await session.exec(statement)).all():
        await publish_employee_change(session, employee)
        await _revoke_access(session, employee)


async def _load_departing_employee(
    session: AsyncSession,
    access: BranchAccess,
    editor: Editor,
    employee_id: UUID,
    *,
    for_update: bool,
) -> Employee:
    employee = await load_editable_employee(
        session, access, editor, employee_id, for_update=for_update
    )
    require_current_employee(employee)
    if await fetch_rows(session, MERCHANT_BRANDS_QUERY, {"employee_id": employee_id}):
        raise ConflictError(
            ErrorCode.DEFAULT_MERCHANT_NOT_REMOVABLE,
            f"employee_id={employee_id} is a default merchant",
        )
    # Postponing or cancelling one's own departure would extend one's own access.
    if employee_id == access.employee_id:
        raise ForbiddenError(ErrorCode.OWN_DEPARTURE, f"employee_id={employee_id} is the caller")
    return employee


def _validate_last_day(employment: Employment, last_day: date) -> None:
    gaps = employment.employment_gaps
    hire_date = gaps[-1].rehire_date if gaps else employment.hire_date
    if last_day < hire_date:
        raise InvalidInputError(
            ErrorCode.LAST_DAY_BEFORE_HIRE_DATE,
            f"last_day={last_day} is before hire_date={hire_date}",
            field="last_day",
            hire_date=hire_date.isoformat(),
        )


async def _store_last_day(
    session: AsyncSession, access: BranchAccess, employee: Employee, last_day: date | None
) -> None:
    earlier_last_day = min(day for day in (employee.last_day, last_day) if day is not None)
    first_changed_date = earlier_last_day + timedelta(days=1)
    async with edit_employment_dates(session, access, employee, first_changed_date, date.max):
        employee.last_day = last_day


async def _revoke_access(session: AsyncSession, employee: Employee) -> None:
    employee.status = EmployeeStatus.LEFT
    await session.exec(delete(RoleAssignment).where(col(RoleAssignment.employee_id) == employee.id))
    await session.exec(delete(DeviceToken).where(col(DeviceToken.employee_id) == employee.id))
    await handover.replace_coach(session, employee.id, None)
    # The sessions also serve any other organization that employs the user.
    is_same_user = col(Employee.user_id) == employee.user_id
    if not await has_matching_row(session, is_same_user, IS_CURRENT_EMPLOYEE):
        await sign_out_all_devices(session, employee.user_id)
