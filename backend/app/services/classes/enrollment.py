"""Giving a customer a seat or a waitlist entry, for staff and visitors alike."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import ServiceItem
from app.models.classes import ClassSession, WaitlistEntry
from app.schemas.classes import ClassSessionDetail, EnrollmentRequest
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_change
from app.services.catalog.service_items import load_active_service
from app.services.classes.reads import get_class_session, load_class_session
from app.services.classes.seats import build_seat, is_seat_available, reserve_seat
from app.services.classes.waitlist import add_waitlist_entry
from app.services.context import BranchAccess, BranchContext
from app.services.customers.scope import load_customer
from app.services.idempotency import claim_request


async def enroll_customer(
    session: AsyncSession, access: BranchAccess, class_session_id: UUID, request: EnrollmentRequest
) -> ClassSessionDetail:
    claim = await claim_request(session, class_session_id, request, access.now)
    if not claim.is_repeat:
        class_session = await load_class_session(session, access, class_session_id, for_update=True)
        service = await load_active_service(session, access, class_session.service_id)
        entry = WaitlistEntry(
            id=claim.result_id,
            class_session_id=class_session_id,
            customer_id=(await load_customer(session, access, request.customer_id)).id,
            created_by_id=access.employee_id,
            created_at=access.now,
        )
        await store_enrollment(
            session,
            access,
            class_session,
            service,
            entry,
            should_join_waitlist=request.should_join_waitlist,
        )
    return await get_class_session(session, access, class_session_id)


async def store_enrollment(
    session: AsyncSession,
    context: BranchContext,
    class_session: ClassSession,
    service: ServiceItem,
    entry: WaitlistEntry,
    *,
    should_join_waitlist: bool,
) -> None:
    """Turn the unsaved `entry` into a seat, or store it if the locked `class_session` is full."""
    customer_id = entry.customer_id
    if should_join_waitlist and not await is_seat_available(session, class_session, customer_id):
        await add_waitlist_entry(session, context, class_session, entry)
        return
    await reserve_seat(session, class_session, customer_id)
    seat = build_seat(context, class_session, service, entry)
    session.add(seat)
    await announce_change(session, context, EventType.APPOINTMENT_CREATED, seat)
