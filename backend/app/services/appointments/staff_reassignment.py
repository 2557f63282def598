"""Reassigning one employee's bookings at every branch at once, for a departure or for leave."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError
from app.models.appointments import Appointment
from app.models.classes import ClassSession
from app.models.organization import Branch, Employee
from app.rules.intervals import Interval
from app.rules.permissions import Module, Permission
from app.schemas.reassignments import BranchBookings, Reassignment, StaffBookings
from app.services.appointments.pending_bookings import PENDING_BOOKINGS
from app.services.appointments.reassignment import apply_reassignments
from app.services.appointments.reassignment_options import list_free_colleagues
from app.services.classes.locks import SEAT_LOCK_QUERY
from app.services.context import BranchAccess
from app.services.organization.employees import build_organization_filter
from app.services.organization.guards import Editor
from app.services.queries import fetch_rows, load_entities

BOOKING = PENDING_BOOKINGS.c
IS_UPCOMING = (BOOKING.staff_id == bindparam("staff_id")) & (BOOKING.start_at >= bindparam("now"))
BOOKED_BRANCHES_QUERY = (
    select(col(Branch.id), col(Branch.name), col(Branch.timezone))
    .where(exists().where(IS_UPCOMING, BOOKING.branch_id == Branch.id))
    .order_by(col(Branch.name))
)


async def list_staff_bookings(
    session: AsyncSession,
    editor: Editor,
    staff_id: UUID,
    now: datetime,
    get_interval: Callable[[ZoneInfo], Interval],
) -> StaffBookings:
    """List the upcoming bookings that overlap `get_interval(timezone)` at each branch."""
    parameters = {"staff_id": staff_id, "now": now}
    result = StaffBookings(branches=[], hidden_booking_count=0)
    for branch_id, name, timezone in await fetch_rows(session, BOOKED_BRANCHES_QUERY, parameters):
        interval = get_interval(ZoneInfo(timezone))
        if access := _find_schedule_access(editor, branch_id):
            options = await list_free_colleagues(session, access, staff_id, interval)
            if options.bookings:
                result.branches.append(
                    BranchBookings(
                        branch_id=branch_id, branch_name=name, timezone=timezone, **dict(options)
                    )
                )
        else:
            count_query = select(func.count()).where(
                IS_UPCOMING,
                BOOKING.branch_id == branch_id,
                BOOKING.start_at < interval.end,
                BOOKING.end_at > interval.start,
            )
            [(booking_count,)] = await fetch_rows(session, count_query, parameters)
            result.hidden_booking_count += booking_count
    return result


async def lock_staff_bookings(
    session: AsyncSession, access: BranchAccess, staff_id: UUID, reassignments: list[Reassignment]
) -> dict[UUID, list[Reassignment]]:
    """Take the locks of all branches in the usual order. Return the reassignments by branch id."""
    session_ids = [item.class_session_id for item in reassignments if item.class_session_id]
    appointment_ids = [item.appointment_id for item in reassignments if item.appointment_id]
    staff_ids = {staff_id} | {item.staff_id for item in reassignments if item.staff_id}
    class_sessions = await load_entities(
        session, ClassSession, session_ids, col(ClassSession.staff_id) == staff_id, for_update=True
    )
    await session.exec(SEAT_LOCK_QUERY, params={"class_session_ids": session_ids})
    appointments = await load_entities(
        session,
        Appointment,
        appointment_ids,
        col(Appointment.staff_id) == staff_id,
        for_update=True,
    )
    await load_entities(
        session, Employee, staff_ids, build_organization_filter(access), for_update=True
    )

    items = {item.appointment_id or item.class_session_id: item for item in reassignments}
    reassignments_by_branch: dict[UUID, list[Reassignment]] = {}
    for record_id, record in (appointments | class_sessions).items():
        reassignments_by_branch.setdefault(record.branch_id, []).append(items[record_id])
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


def _find_schedule_access(editor: Editor, branch_id: UUID) -> BranchAccess | None:
    access = editor.access_by_branch.get(branch_id)
    if access and access.can_use(Permission.APPOINTMENTS_ALL, Module.APPOINTMENTS):
        return access
    return None
