"""Cancelling class sessions, with their seats and waitlists."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.classes import ClassSession, WaitlistEntry
from app.rules.appointment_status import OPEN_STATUSES, AppointmentStatus, PaymentStatus
from app.rules.local_time import get_local_date
from app.rules.notifications import NotificationKind
from app.rules.permissions import Permission
from app.schemas.classes import ClassCancellationRequest, ClassSessionDetail
from app.schemas.events import EventType
from app.services.appointments.scope import build_schedule_scope
from app.services.classes.announcements import announce_to_coaches
from app.services.classes.editing import require_open_class
from app.services.classes.locks import Roster, lock_rosters
from app.services.classes.reads import get_class_session, load_class_session
from app.services.classes.seats import withdraw_entries
from app.services.context import BranchAccess
from app.services.messaging.appointment_messages import message_customers
from app.services.messaging.waitlist_messages import message_cancelled_waitlists
from app.services.queries import load_entities
from app.services.sales.appointment_orders import cancel_order, lock_appointment_orders
from app.services.versions import advance_version


async def cancel_class_session(
    session: AsyncSession,
    access: BranchAccess,
    class_session_id: UUID,
    request: ClassCancellationRequest,
) -> ClassSessionDetail:
    session_ids = [class_session_id]
    if request.should_cancel_later_sessions:
        session_ids += await _list_later_session_ids(session, access, class_session_id)
    rosters = await lock_rosters(session, access, session_ids)
    advance_version(rosters[class_session_id].class_session, request.version)
    await cancel_rosters(session, access, list(rosters.values()))
    return await get_class_session(session, access, class_session_id)


async def cancel_rosters(
    session: AsyncSession, access: BranchAccess, rosters: Sequence[Roster]
) -> None:
    """Cancel all of `rosters` or raise. The number of statements does not depend on their size."""
    access.require_permission(Permission.APPOINTMENTS_CANCEL)
    for roster in rosters:
        require_open_class(roster)
        roster.class_session.is_cancelled = True
    seats = [seat for roster in rosters for seat in roster.seats if seat.status in OPEN_STATUSES]
    for seat in seats:
        _require_unpaid_seat(access, seat)
        seat.status = AppointmentStatus.CANCELLED
        seat.version += 1
    for order in (await lock_appointment_orders(session, [seat.id for seat in seats])).values():
        cancel_order(access, order)

    class_sessions = [roster.class_session for roster in rosters]
    session_ids = [class_session.id for class_session in class_sessions]
    await message_cancelled_waitlists(session, access, session_ids)
    await withdraw_entries(session, col(WaitlistEntry.class_session_id).in_(session_ids))
    service_ids = {record.service_id for record in class_sessions}
    is_at_branch = col(ServiceItem.branch_id) == access.branch_id
    services = await load_entities(session, ServiceItem, service_ids, is_at_branch)
    await announce_to_coaches(
        session, access, NotificationKind.CLASS_CANCELLED, class_sessions, services.values()
    )
    await message_customers(session, access, EventType.APPOINTMENT_STATUS_CHANGED, seats)


def _require_unpaid_seat(access: BranchAccess, seat: Appointment) -> None:
    if seat.payment_status == PaymentStatus.PAID:
        raise ConflictError(
            ErrorCode.CLASS_HAS_PAID_SEAT,
            f"class_session_id={seat.class_session_id} has the paid appointment_id={seat.id}",
            date=get_local_date(seat.start_at, access.timezone).isoformat(),
        )


async def _list_later_session_ids(
    session: AsyncSession, access: BranchAccess, class_session_id: UUID
) -> list[UUID]:
    class_session = await load_class_session(session, access, class_session_id)
    statement = select(ClassSession.id).where(
        build_schedule_scope(access, ClassSession),
        ClassSession.series_id == class_session.series_id,
        ClassSession.start_at > class_session.start_at,
        ~col(ClassSession.is_cancelled),
    )
    return list(await session.exec(statement))
