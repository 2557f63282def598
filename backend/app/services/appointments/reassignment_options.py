"""An employee's upcoming appointments and class sessions, with the colleagues free for each."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import replace
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.organization import Employee
from app.rules.appointment_status import PaymentStatus
from app.rules.availability import BranchCalendar
from app.rules.conflicts import find_conflict
from app.rules.intervals import Interval
from app.rules.local_time import get_day_interval
from app.rules.permissions import Permission
from app.schemas.appointments import AppointmentSummary
from app.schemas.classes import ClassSessionSummary
from app.schemas.common import MAX_INSTANT
from app.schemas.employees import EmployeeOption
from app.schemas.reassignments import ReassignableBooking, ReassignmentOptions, ReassignmentQuery
from app.services.appointments.affected import build_staff_booking, list_appointments_during
from app.services.appointments.calendar import load_sparse_calendar
from app.services.appointments.staff import list_bookable_staff
from app.services.context import BranchAccess
from app.services.organization.employees import build_organization_filter
from app.services.queries import bind_any_id, fetch_rows, load_entity

Record = AppointmentSummary | ClassSessionSummary


PAID_IDS_QUERY = select(func.coalesce(Appointment.class_session_id, Appointment.id)).where(
    (col(Appointment.id) == bind_any_id("ids"))
    | (col(Appointment.class_session_id) == bind_any_id("ids")),
    Appointment.payment_status == PaymentStatus.PAID,
)


async def list_reassignment_options(
    session: AsyncSession, access: BranchAccess, query: ReassignmentQuery
) -> ReassignmentOptions:
    await load_entity(session, Employee, query.staff_id, build_organization_filter(access))
    first_date, last_date = query.first_date, query.last_date
    interval = Interval(
        get_day_interval(first_date, access.timezone).start if first_date else access.now,
        get_day_interval(last_date, access.timezone).end if last_date else MAX_INSTANT,
    )
    return await list_free_colleagues(session, access, query.staff_id, interval)


async def list_free_colleagues(
    session: AsyncSession, access: BranchAccess, staff_id: UUID, interval: Interval
) -> ReassignmentOptions:
    affected = await list_appointments_during(session, access, interval, staff_id)
    records: list[Record] = [*affected.affected_appointments, *affected.affected_class_sessions]
    if not records:
        return ReassignmentOptions(staff=[], bookings=[])
    records.sort(key=lambda record: record.start_at)
    staff = await list_bookable_staff(session, access.branch_id)
    intervals = [build_staff_booking(record).interval for record in records]
    calendar = await load_sparse_calendar(session, access, intervals, staff, [])
    cancellable_ids = await _list_cancellable_ids(session, access, records)
    bookings = [
        ReassignableBooking(
            record=record,
            free_staff_ids=list(_filter_free_staff(calendar, record, calendar.staff)),
            is_cancellable=record.id in cancellable_ids,
        )
        for record in records
    ]
    _suggest_staff(calendar, bookings)
    return ReassignmentOptions(
        staff=[EmployeeOption.model_validate(member) for member in staff], bookings=bookings
    )


def _filter_free_staff(
    calendar: BranchCalendar, record: Record, staff_ids: Iterable[UUID]
) -> Iterator[UUID]:
    booking = build_staff_booking(record)
    for staff_id in staff_ids:
        if find_conflict(calendar, replace(booking, staff_id=staff_id)) is None:
            yield staff_id


def _suggest_staff(calendar: BranchCalendar, bookings: list[ReassignableBooking]) -> None:
    """Keep each customer and each class with one colleague if possible, and spread the rest."""
    suggestion_counts = Counter[UUID]()
    staff_ids_by_group: dict[UUID, UUID] = {}
    for booking in bookings:
        record = booking.record
        group_id = (
            record.customer_id if isinstance(record, AppointmentSummary) else record.service_id
        )
        group_staff_id = staff_ids_by_group.get(group_id)
        ranked_ids = sorted(
            booking.free_staff_ids,
            key=lambda free_id: (free_id != group_staff_id, suggestion_counts[free_id]),
        )
        # An earlier suggestion may have taken a colleague's time.
        staff_id = next(_filter_free_staff(calendar, record, ranked_ids), None)
        if staff_id is None:
            continue
        booking.suggested_staff_id = staff_id
        staff_ids_by_group[group_id] = staff_id
        suggestion_counts[staff_id] += 1
        calendar.add_booking(replace(build_staff_booking(record), staff_id=staff_id))


async def _list_cancellable_ids(
    session: AsyncSession, access: BranchAccess, records: list[Record]
) -> set[UUID]:
    """Leave out paid appointments, and class sessions with a paid seat."""
    if Permission.APPOINTMENTS_CANCEL not in access.permissions:
        return set()
    record_ids = {record.id for record in records}
    paid_rows = await fetch_rows(session, PAID_IDS_QUERY, {"ids": list(record_ids)})
    return record_ids - {paid_id for (paid_id,) in paid_rows}
