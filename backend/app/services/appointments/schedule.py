"""The day schedule and the open slots, as staff see them."""

from datetime import date, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.rules.availability import BusyKind, get_non_working_intervals
from app.rules.hours import find_day_hours
from app.rules.local_time import get_day_interval
from app.rules.slots import find_open_slots
from app.schemas.catalog import ServiceResponse
from app.schemas.schedule import (
    DayScheduleResponse,
    OpenSlotResponse,
    OpenSlotsQuery,
    StaffMember,
    UnavailablePeriod,
)
from app.services.appointments.booking import require_access_to_staff
from app.services.appointments.busy_times import UNAVAILABLE_TIMES_QUERY, fetch_busy_times
from app.services.appointments.calendar import list_candidate_resources, load_calendar
from app.services.appointments.reads import (
    build_start_filter,
    get_appointment,
    get_own_staff_id,
    list_appointment_summaries,
)
from app.services.appointments.staff import list_bookable_staff
from app.services.catalog.service_items import load_service
from app.services.context import BranchAccess
from app.services.organization.business_hours import load_weekly_hours
from app.services.queries import build_models


async def list_visible_staff(
    session: AsyncSession, access: BranchAccess, *, for_update: bool = False
) -> list[StaffMember]:
    own_staff_id = get_own_staff_id(access)
    staff_ids = [own_staff_id] if own_staff_id else None
    return await list_bookable_staff(session, access.branch_id, staff_ids, for_update=for_update)


async def get_day_schedule(
    session: AsyncSession, access: BranchAccess, local_date: date
) -> DayScheduleResponse:
    day = get_day_interval(local_date, access.timezone)
    weekly_hours = await load_weekly_hours(session, access.branch_id)
    staff = await list_visible_staff(session, access)
    appointments = await list_appointment_summaries(session, access, build_start_filter(day))
    unavailable_rows = await fetch_busy_times(
        session, access, UNAVAILABLE_TIMES_QUERY, day, [member.id for member in staff]
    )
    non_working_periods = [
        UnavailablePeriod(
            kind=BusyKind.NOT_WORKING,
            staff_id=member.id,
            start_at=interval.start,
            end_at=interval.end,
        )
        for member in staff
        for interval in get_non_working_intervals(
            member.weekly_hours, member.last_day, local_date, access.timezone
        )
    ]
    return DayScheduleResponse(
        hours=find_day_hours(weekly_hours, local_date),
        staff=staff,
        appointments=appointments,
        unavailable_periods=non_working_periods + build_models(UnavailablePeriod, unavailable_rows),
    )


async def list_open_slots(
    session: AsyncSession, access: BranchAccess, query: OpenSlotsQuery
) -> list[OpenSlotResponse]:
    service = await _load_slot_service(session, access, query)
    staff = await list_visible_staff(session, access)
    if query.staff_id is not None:
        require_access_to_staff(access, query.staff_id)
        staff = [member for member in staff if member.id == query.staff_id]
        if not staff:
            raise NotFoundError("Bookable employee", query.staff_id)
    resources = await list_candidate_resources(
        session, access, query.resource_id, is_resource_required=service.is_resource_required
    )
    day = get_day_interval(query.date, access.timezone)
    calendar = await load_calendar(
        session, access, day, staff, resources, ignored_appointment_id=query.appointment_id
    )

    slot_interval = timedelta(minutes=access.slot_interval_minutes)
    return [
        OpenSlotResponse(
            start_at=slot.start_at, staff_ids=[booking.staff_id for booking in slot.bookings]
        )
        for slot in find_open_slots(calendar, service, query.date, slot_interval, query.resource_id)
    ]


async def _load_slot_service(
    session: AsyncSession, access: BranchAccess, query: OpenSlotsQuery
) -> ServiceResponse:
    """Load the service, with the duration that an edited appointment was booked with."""
    service = ServiceResponse.model_validate(await load_service(session, access, query.service_id))
    if query.appointment_id is not None:
        appointment = await get_appointment(session, access, query.appointment_id)
        if appointment.service_id == service.id:
            duration = appointment.end_at - appointment.start_at
            service.duration_minutes = duration // timedelta(minutes=1)
    return service
