"""Passing a departing employee's bookings and customers on, at every branch at once."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError, NotFoundError
from app.models.appointments import Appointment
from app.models.customers import Customer
from app.models.organization import Branch, Brand, Employee, RoleAssignment
from app.rules.appointment_status import AppointmentStatus
from app.rules.permissions import EmployeeStatus, Module, Permission
from app.schemas.departures import (
    BranchBookings,
    BrandCustomers,
    CustomerHandover,
    DeparturePreview,
    DepartureRequest,
    DepartureTerms,
)
from app.schemas.employees import EmployeeOption
from app.schemas.reassignments import Reassignment, ReassignmentQuery
from app.services.appointments.reassignment import apply_reassignments, list_reassignment_options
from app.services.context import BranchAccess
from app.services.organization.announcements import announce_brand_change
from app.services.organization.employee_detail import APPOINTMENT_DATE
from app.services.organization.employees import build_employee_scope, build_organization_filter
from app.services.organization.guards import Editor
from app.services.queries import RowQuery, fetch_models, fetch_rows, load_entities, load_entity

BOOKING_COUNTS_QUERY = (
    select(
        col(Branch.id), col(Branch.name), col(Branch.timezone), func.count().label("booking_count")
    )
    .join_from(Appointment, Branch)
    .where(col(Appointment.status) == AppointmentStatus.BOOKED)
    .group_by(col(Branch.id))
    .order_by(col(Branch.name))
)

CUSTOMER_COUNTS_QUERY: RowQuery = (
    select(
        col(Brand.id).label("brand_id"),
        col(Brand.name).label("brand_name"),
        func.count().label("customer_count"),
    )
    .join_from(Customer, Brand)
    .group_by(col(Brand.id))
    .order_by(col(Brand.id))
)


async def preview_handover(
    session: AsyncSession, editor: Editor, employee_id: UUID, terms: DepartureTerms, now: datetime
) -> DeparturePreview:
    query = ReassignmentQuery(staff_id=employee_id)
    statement = BOOKING_COUNTS_QUERY.where(
        col(Appointment.staff_id) == employee_id, col(Appointment.start_at) >= now
    )
    if not terms.should_end_access_now:
        query.first_date = terms.last_day + timedelta(days=1)
        statement = statement.where(terms.last_day < APPOINTMENT_DATE)

    brands = await _list_brand_customers(session, editor, employee_id)
    preview = DeparturePreview(branches=[], hidden_booking_count=0, brands=brands)
    for branch in await fetch_rows(session, statement):
        if branch_access := _find_schedule_access(editor, branch.id):
            options = await list_reassignment_options(session, branch_access, query)
            preview.branches.append(
                BranchBookings(
                    branch_id=branch.id,
                    branch_name=branch.name,
                    timezone=branch.timezone,
                    **dict(options),
                )
            )
        else:
            preview.hidden_booking_count += branch.booking_count
    return preview


async def lock_handover(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, request: DepartureRequest
) -> dict[UUID, list[Reassignment]]:
    """Take the locks of all branches in the usual order. Return the reassignments by branch id."""
    await load_entity(session, Employee, employee_id, build_employee_scope(access))
    appointment_ids = [item.appointment_id for item in request.reassignments]
    is_with_employee = col(Appointment.staff_id) == employee_id
    appointments = await load_entities(
        session, Appointment, appointment_ids, is_with_employee, for_update=True
    )
    staff_ids = {employee_id} | {item.staff_id for item in request.reassignments if item.staff_id}
    await load_entities(
        session, Employee, staff_ids, build_organization_filter(access), for_update=True
    )

    reassignments_by_branch: dict[UUID, list[Reassignment]] = {}
    for item in request.reassignments:
        branch_id = appointments[item.appointment_id].branch_id
        reassignments_by_branch.setdefault(branch_id, []).append(item)
    return reassignments_by_branch


async def reassign_bookings(
    session: AsyncSession, editor: Editor, reassignments_by_branch: dict[UUID, list[Reassignment]]
) -> None:
    for branch_id, reassignments in reassignments_by_branch.items():
        branch_access = _find_schedule_access(editor, branch_id)
        if branch_access is None:
            raise ForbiddenError(
                ErrorCode.PERMISSION_DENIED,
                f"the caller cannot edit the appointments of branch_id={branch_id}",
            )
        await apply_reassignments(session, branch_access, reassignments)


async def reassign_customers(
    session: AsyncSession, editor: Editor, employee_id: UUID, handover: CustomerHandover
) -> None:
    coaches = await _list_coaches(session, editor, handover.brand_id, employee_id)
    if handover.coach_id not in {coach.id for coach in coaches}:
        raise NotFoundError("Coach", handover.coach_id)
    is_in_brand = col(Customer.brand_id) == handover.brand_id
    await replace_coach(session, employee_id, handover.coach_id, is_in_brand)
    await announce_brand_change(session, handover.brand_id)


async def replace_coach(
    session: AsyncSession,
    coach_id: UUID,
    new_coach_id: UUID | None,
    *conditions: ColumnElement[bool],
) -> None:
    await session.exec(
        update(Customer)
        .where(col(Customer.coach_id) == coach_id, *conditions)
        .values(coach_id=new_coach_id, version=col(Customer.version) + 1)
    )


def _find_schedule_access(editor: Editor, branch_id: UUID) -> BranchAccess | None:
    access = editor.access_by_branch.get(branch_id)
    if access and access.can_use(Permission.APPOINTMENTS_ALL, Module.APPOINTMENTS):
        return access
    return None


async def _list_brand_customers(
    session: AsyncSession, editor: Editor, employee_id: UUID
) -> list[BrandCustomers]:
    statement = CUSTOMER_COUNTS_QUERY.where(col(Customer.coach_id) == employee_id)
    return [
        BrandCustomers(
            **row._asdict(), coaches=await _list_coaches(session, editor, row.brand_id, employee_id)
        )
        for row in await fetch_rows(session, statement)
    ]


async def _list_coaches(
    session: AsyncSession, editor: Editor, brand_id: UUID, departing_id: UUID
) -> list[EmployeeOption]:
    """Return the staff who stay, at the brand's branches where the caller may assign coaches."""
    branch_ids = [
        access.branch_id
        for access in editor.access_by_branch.values()
        if access.brand_id == brand_id and Permission.CUSTOMERS_ALL in access.permissions
    ]
    statement = (
        select(col(Employee.id), col(Employee.name))
        .join(RoleAssignment)
        .where(
            col(RoleAssignment.branch_id).in_(branch_ids),
            col(Employee.id) != departing_id,
            col(Employee.status) == EmployeeStatus.ACTIVE,
            col(Employee.is_bookable),
            col(Employee.last_day).is_(None),
        )
        .distinct()
        .order_by(col(Employee.name))
    )
    return await fetch_models(session, EmployeeOption, statement)
