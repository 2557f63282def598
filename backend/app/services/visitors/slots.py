"""The open slots that a visitor is offered, and the reservation of one."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.catalog import ServiceItem
from app.rules.availability import Booking, BranchCalendar
from app.rules.intervals import Interval
from app.rules.local_time import get_date_range_interval, get_day_interval, get_local_date
from app.rules.slots import iterate_free_bookings, list_free_bookings, list_start_times
from app.rules.visitors import choose_least_booked
from app.schemas.visitors import VisitorSlots, VisitorSlotsQuery
from app.services.appointments.calendar import list_candidate_resources, load_calendar
from app.services.appointments.staff import list_bookable_staff
from app.services.catalog.service_items import load_active_service
from app.services.visitors.access import VisitorAccess
from app.services.visitors.classes import list_visitor_classes

# How far past a full day the next open day is searched for.
LOOKAHEAD_DAY_COUNT = 7


async def list_visitor_slots(
    session: AsyncSession, access: VisitorAccess, query: VisitorSlotsQuery
) -> VisitorSlots:
    service = await load_active_service(session, access, query.service_id)
    if service.class_capacity is not None:
        return await list_visitor_classes(session, access, query)
    day = get_day_interval(query.date, access.timezone)
    calendar = await _load_calendar(session, access, service, query.staff_id, day)
    if start_times := _list_open_start_times(access, calendar, service, query.date):
        return VisitorSlots(start_times=start_times)

    later_dates = [query.date + timedelta(days=index + 1) for index in range(LOOKAHEAD_DAY_COUNT)]
    later_days = get_date_range_interval(later_dates[0], later_dates[-1], access.timezone)
    calendar = await _load_calendar(session, access, service, query.staff_id, later_days)
    open_dates = (
        later_date
        for later_date in later_dates
        if _list_open_start_times(access, calendar, service, later_date)
    )
    return VisitorSlots(start_times=[], next_open_date=next(open_dates, None))


async def reserve_slot(
    session: AsyncSession,
    access: VisitorAccess,
    service: ServiceItem,
    staff_id: UUID | None,
    start_at: datetime,
) -> Booking:
    """Return a booking for the offered slot at `start_at`, with staff and resources locked.

    Every refusal has the same code, because a conflict's reason would reveal the staff's schedule.
    """
    local_date = get_local_date(start_at, access.timezone)
    day = get_day_interval(local_date, access.timezone)
    calendar = await _load_calendar(session, access, service, staff_id, day, for_update=True)
    is_offered = start_at in _list_offered_start_times(access, calendar, local_date)
    if is_offered and (bookings := list_free_bookings(calendar, service, start_at)):
        return choose_least_booked(calendar, bookings)
    raise ConflictError(
        ErrorCode.SLOT_UNAVAILABLE,
        f"start_at={start_at.isoformat()} is not an open slot of service_id={service.id}",
    )


async def _load_calendar(
    session: AsyncSession,
    access: VisitorAccess,
    service: ServiceItem,
    staff_id: UUID | None,
    interval: Interval,
    *,
    for_update: bool = False,
) -> BranchCalendar:
    staff_ids = [staff_id] if staff_id else None
    staff = await list_bookable_staff(session, access.branch_id, staff_ids, for_update=for_update)
    resources = await list_candidate_resources(
        session,
        access,
        None,
        is_resource_required=service.is_resource_required,
        for_update=for_update,
    )
    return await load_calendar(session, access, interval, staff, resources)


def _list_open_start_times(
    access: VisitorAccess, calendar: BranchCalendar, service: ServiceItem, local_date: date
) -> list[datetime]:
    start_times = _list_offered_start_times(access, calendar, local_date)
    return [
        start_at
        for start_at in start_times
        if any(iterate_free_bookings(calendar, service, start_at))
    ]


def _list_offered_start_times(
    access: VisitorAccess, calendar: BranchCalendar, local_date: date
) -> list[datetime]:
    """Return the start times within the booking window, whether or not they are free."""
    if not access.today <= local_date <= access.last_bookable_date:
        return []
    slot_interval = timedelta(minutes=access.slot_interval_minutes)
    start_times = list_start_times(calendar, local_date, slot_interval)
    return [start_at for start_at in start_times if start_at > access.now]
