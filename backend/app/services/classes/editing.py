"""Changing a class session's time, coach, resource or capacity. Its seats follow."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.classes import ClassSession
from app.rules.appointment_status import RELEASED_STATUSES, AppointmentStatus
from app.rules.availability import Booking
from app.rules.notifications import NotificationKind
from app.schemas.appointments import AppointmentPosition
from app.schemas.classes import ClassSessionDetail, ClassSessionUpdateRequest
from app.schemas.events import EventType
from app.services.appointments.affected import build_staff_booking
from app.services.appointments.booking import build_rebooking
from app.services.appointments.reservation import reserve_booking
from app.services.appointments.scope import require_access_to_staff
from app.services.catalog.service_items import load_service
from app.services.classes.announcements import announce_to_coaches, publish_class_change
from app.services.classes.locks import Roster, lock_rosters
from app.services.classes.reads import get_class_session
from app.services.classes.seats import require_not_cancelled
from app.services.classes.waitlist import promote_waitlist
from app.services.context import BranchAccess
from app.services.messaging.appointment_messages import message_customers
from app.services.sales.appointment_orders import lock_appointment_orders
from app.services.versions import require_version

POSITION_FIELDS = set(AppointmentPosition.model_fields)

# RETURNING refreshes the seats that the session has loaded.
MOVE_SEATS_STATEMENT = (
    update(Appointment)
    .where(col(Appointment.class_session_id) == bindparam("moved_id"))
    .values(
        staff_id=bindparam("new_staff_id"),
        start_at=bindparam("new_start_at"),
        end_at=bindparam("new_end_at"),
        version=col(Appointment.version) + 1,
    )
    .returning(Appointment)
    .execution_options(synchronize_session=False, populate_existing=True)
)


async def update_class_session(
    session: AsyncSession,
    access: BranchAccess,
    class_session_id: UUID,
    request: ClassSessionUpdateRequest,
) -> ClassSessionDetail:
    [roster] = (await lock_rosters(session, access, [class_session_id])).values()
    class_session = roster.class_session
    require_not_cancelled(class_session)
    require_version(class_session, request.version)
    _set_capacity(roster, request.capacity)

    requested_position = request.model_dump(include=POSITION_FIELDS)
    if requested_position == class_session.model_dump(include=POSITION_FIELDS):
        # No conflict check: the capacity can be edited even after the hours have changed.
        class_session.version += 1
        await publish_class_change(session, access, [class_session.staff_id])
    else:
        service = await load_service(session, access, class_session.service_id)
        booking = build_rebooking(class_session, service, request)
        booking = await _reserve_position(session, access, roster, booking)
        class_session.version += 1
        await _store_position(session, access, roster, service, booking)
    await promote_waitlist(session, access, class_session)
    return await get_class_session(session, access, class_session_id)


async def change_class_coach(
    session: AsyncSession, access: BranchAccess, roster: Roster, staff_id: UUID
) -> None:
    """Keep the time and the resource. The caller runs `lock_rosters` and `advance_version`."""
    class_session = roster.class_session
    booking = replace(build_staff_booking(class_session), staff_id=staff_id)
    await _reserve_position(session, access, roster, booking)
    booking = replace(booking, resource_id=class_session.resource_id)
    service = await load_service(session, access, class_session.service_id)
    await _store_position(session, access, roster, service, booking)


def require_open_class(roster: Roster) -> None:
    """A class with a completed seat has taken place, so it can no longer move or be cancelled."""
    require_not_cancelled(roster.class_session)
    if any(seat.status == AppointmentStatus.COMPLETED for seat in roster.seats):
        raise ConflictError(
            ErrorCode.CLASS_COMPLETED,
            f"class_session_id={roster.class_session.id} has a completed seat",
        )


def _set_capacity(roster: Roster, capacity: int) -> None:
    booked_count = sum(seat.status not in RELEASED_STATUSES for seat in roster.seats)
    if capacity < booked_count:
        raise ConflictError(
            ErrorCode.CAPACITY_BELOW_BOOKED_COUNT,
            f"capacity={capacity} is below booked_count={booked_count}",
            booked_count=booked_count,
        )
    roster.class_session.capacity = capacity


async def _reserve_position(
    session: AsyncSession, access: BranchAccess, roster: Roster, booking: Booking
) -> Booking:
    require_open_class(roster)
    require_access_to_staff(access, booking.staff_id)
    return await reserve_booking(
        session, access, booking, ignored_record_id=roster.class_session.id
    )


async def _store_position(
    session: AsyncSession,
    access: BranchAccess,
    roster: Roster,
    service: ServiceItem,
    booking: Booking,
) -> None:
    class_session = roster.class_session
    has_new_coach = booking.staff_id != class_session.staff_id
    has_new_time = booking.interval.start != class_session.start_at
    if has_new_coach:
        await announce_to_coaches(
            session, access, NotificationKind.CLASS_REASSIGNED, [class_session], [service]
        )

    class_session.staff_id = booking.staff_id
    class_session.resource_id = booking.resource_id
    class_session.start_at = booking.interval.start
    class_session.end_at = booking.interval.end
    kind = NotificationKind.CLASS_SCHEDULED if has_new_coach else NotificationKind.CLASS_MOVED
    await announce_to_coaches(session, access, kind, [class_session], [service])
    if has_new_coach:
        orders = await lock_appointment_orders(session, [seat.id for seat in roster.seats])
        for order in orders.values():
            order.staff_id = class_session.staff_id
    if has_new_coach or has_new_time:
        await _move_seats(session, access, class_session)


async def _move_seats(
    session: AsyncSession, access: BranchAccess, class_session: ClassSession
) -> None:
    """Cancelled seats follow too, so that a restored one matches its session."""
    parameters = {
        "moved_id": class_session.id,
        "new_staff_id": class_session.staff_id,
        "new_start_at": class_session.start_at,
        "new_end_at": class_session.end_at,
    }
    seats = (await session.exec(MOVE_SEATS_STATEMENT, params=parameters)).scalars().all()
    await message_customers(session, access, EventType.APPOINTMENT_MOVED, seats)
