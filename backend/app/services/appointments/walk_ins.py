"""A walk-in: an appointment that starts now, already checked in."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.catalog import ServiceItem
from app.models.customers import Customer
from app.rules.appointment_status import AppointmentStatus
from app.rules.availability import Booking, BranchCalendar
from app.rules.conflicts import assign_resource, find_conflict
from app.rules.local_time import get_day_interval
from app.rules.slots import build_booking, list_free_bookings
from app.rules.visitors import choose_least_booked
from app.schemas.appointments import AppointmentDetail
from app.schemas.events import EventType
from app.schemas.schedule import describe_conflict
from app.schemas.walk_ins import WalkInRequest, WalkInStaffMember
from app.services.appointments.announcements import announce_change
from app.services.appointments.calendar import list_candidate_resources, load_calendar
from app.services.appointments.reads import get_appointment
from app.services.appointments.reservation import build_appointment, reserve_booking
from app.services.appointments.schedule import list_visible_staff
from app.services.appointments.scope import require_access_to_staff
from app.services.catalog.service_items import load_individual_service
from app.services.context import BranchAccess
from app.services.customers.profiles import build_customer
from app.services.customers.scope import load_customer
from app.services.idempotency import claim_request


async def list_walk_in_staff(
    session: AsyncSession, access: BranchAccess, service_id: UUID
) -> list[WalkInStaffMember]:
    service = await load_individual_service(session, access, service_id)
    calendar = await _load_today_calendar(session, access, service, for_update=False)
    members = []
    for staff_id, staff in calendar.staff.items():
        booking = build_booking(service, staff_id, _get_start_time(access))
        conflict = find_conflict(calendar, assign_resource(calendar, booking))
        members.append(
            WalkInStaffMember(
                id=staff_id, name=staff.name, conflict=describe_conflict(conflict, access.timezone)
            )
        )
    return members


async def create_walk_in(
    session: AsyncSession, access: BranchAccess, request: WalkInRequest
) -> AppointmentDetail:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if not claim.is_repeat:
        customer = await _load_or_create_customer(session, access, request)
        service = await load_individual_service(session, access, request.service_id)
        if request.staff_id is None:
            booking = await _reserve_least_booked_staff(session, access, service)
        else:
            require_access_to_staff(access, request.staff_id)
            booking = build_booking(service, request.staff_id, _get_start_time(access))
            booking = await reserve_booking(session, access, booking)

        appointment = build_appointment(access, booking, service, customer.id)
        appointment.id = claim.result_id
        appointment.status = AppointmentStatus.CHECKED_IN
        appointment.checked_in_at = access.now
        session.add(appointment)
        await announce_change(session, access, EventType.APPOINTMENT_CREATED, appointment)
    return await get_appointment(session, access, claim.result_id)


def _get_start_time(access: BranchAccess) -> datetime:
    return access.now.replace(second=0, microsecond=0)


async def _load_or_create_customer(
    session: AsyncSession, access: BranchAccess, request: WalkInRequest
) -> Customer:
    if request.customer_id is not None:
        return await load_customer(session, access, request.customer_id)
    customer = build_customer(access, request.customer_name, phone="")
    session.add(customer)
    await session.flush()
    return customer


async def _load_today_calendar(
    session: AsyncSession, access: BranchAccess, service: ServiceItem, *, for_update: bool
) -> BranchCalendar:
    staff = await list_visible_staff(session, access, for_update=for_update)
    resources = await list_candidate_resources(
        session,
        access,
        None,
        is_resource_required=service.is_resource_required,
        for_update=for_update,
    )
    today = get_day_interval(access.today, access.timezone)
    return await load_calendar(session, access, today, staff, resources)


async def _reserve_least_booked_staff(
    session: AsyncSession, access: BranchAccess, service: ServiceItem
) -> Booking:
    start_at = _get_start_time(access)
    calendar = await _load_today_calendar(session, access, service, for_update=True)
    bookings = list_free_bookings(calendar, service, start_at)
    if not bookings:
        raise ConflictError(
            ErrorCode.NO_STAFF_FREE_NOW,
            f"no staff member can start service_id={service.id} at start_at={start_at.isoformat()}",
        )
    return choose_least_booked(calendar, bookings)
