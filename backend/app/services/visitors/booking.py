"""Booking a time or a class for a visitor, from the app and from the web page alike."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, UnrecognizedCodeError
from app.models.appointments import Appointment
from app.models.classes import ClassSession, WaitlistEntry
from app.models.customers import Customer
from app.rules.appointment_status import AppointmentSource, AppointmentStatus
from app.rules.codes import generate_link_token
from app.rules.languages import Language
from app.rules.visitors import MAX_FUTURE_BOOKING_COUNT
from app.schemas.events import EventType
from app.schemas.visitors import VisitorBookingRequest
from app.services.advisory_locks import acquire_advisory_lock
from app.services.appointments.announcements import announce_change
from app.services.appointments.reads import load_summaries
from app.services.appointments.reservation import build_appointment_row
from app.services.catalog.service_items import load_active_service
from app.services.classes.enrollment import store_enrollment
from app.services.classes.reads import IS_WAITING
from app.services.customers.profiles import build_customer
from app.services.idempotency import claim_request
from app.services.inserts import insert_rows
from app.services.queries import fetch_rows
from app.services.visitors.access import VisitorAccess
from app.services.visitors.classes import lock_offered_session
from app.services.visitors.contracts import sign_required_contract
from app.services.visitors.slots import reserve_slot

MATCHING_CUSTOMER_QUERY = (
    select(col(Customer.id))
    .where(
        col(Customer.brand_id) == bindparam("brand_id"), col(Customer.phone) == bindparam("phone")
    )
    .order_by(
        (col(Customer.search_name) == bindparam("search_name")).desc(),
        col(Customer.created_at),
        col(Customer.id),
    )
    .limit(1)
    # Waits for a deletion or a merge of the match, and then skips that row.
    .with_for_update(read=True, key_share=True)
)

BOOKING_COUNT_QUERY = select(func.count()).where(
    col(Appointment.customer_id) == bindparam("customer_id"),
    col(Appointment.branch_id) == bindparam("branch_id"),
    col(Appointment.source) == AppointmentSource.VISITOR,
    col(Appointment.status) == AppointmentStatus.BOOKED,
    col(Appointment.start_at) > bindparam("now"),
)
ENTRY_COUNT_QUERY = select(func.count()).where(
    col(WaitlistEntry.customer_id) == bindparam("customer_id"),
    col(WaitlistEntry.created_by_id).is_(None),
    IS_WAITING,
    col(ClassSession.id) == WaitlistEntry.class_session_id,
    col(ClassSession.branch_id) == bindparam("branch_id"),
    col(ClassSession.start_at) > bindparam("now"),
)
# Waitlist entries count too, because a promotion turns each into a booking.
FUTURE_COUNT_QUERY = select(
    BOOKING_COUNT_QUERY.scalar_subquery() + ENTRY_COUNT_QUERY.scalar_subquery()
)


async def create_visitor_booking(
    session: AsyncSession,
    access: VisitorAccess,
    request: VisitorBookingRequest,
    language: Language | None,
) -> str:
    """Return the token of the booking's private link. Messages about it use `language`."""
    claim = await claim_request(session, access.branch_id, request, access.now)
    if claim.is_repeat:
        return await _load_stored_token(session, claim.result_id)

    service = await load_active_service(session, access, request.service_id)
    customer_id = await _match_or_create_customer(session, access, request.name, request.phone)
    await sign_required_contract(session, access, service, request, customer_id)
    token = generate_link_token()

    if service.class_capacity is not None:
        class_session = await lock_offered_session(session, access, request)
        entry = WaitlistEntry(
            id=claim.result_id,
            class_session_id=class_session.id,
            customer_id=customer_id,
            visitor_name=request.name,
            visitor_token=token,
            visitor_language=language,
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
        return token

    booking = await reserve_slot(session, access, service, request.staff_id, request.start_at)
    row = build_appointment_row(access, booking, service.price, customer_id) | {
        "id": claim.result_id,
        "source": AppointmentSource.VISITOR,
        "visitor_name": request.name,
        "visitor_token": token,
        "visitor_language": language,
    }
    await insert_rows(session, Appointment, [row])
    [appointment] = await load_summaries(session, [claim.result_id])
    await announce_change(session, access, EventType.APPOINTMENT_CREATED, appointment)
    return token


async def _load_stored_token(session: AsyncSession, booking_id: UUID) -> str:
    entry = await session.get(WaitlistEntry, booking_id)
    appointment = await session.get(Appointment, booking_id)
    booking = entry or appointment
    if booking is None or booking.visitor_token is None:
        raise UnrecognizedCodeError(
            ErrorCode.BOOKING_LINK_NOT_RECOGNIZED,
            f"the customer of booking_id={booking_id} has been deleted",
        )
    return booking.visitor_token


async def _match_or_create_customer(
    session: AsyncSession, access: VisitorAccess, name: str, phone: str
) -> UUID:
    """Return a customer who is below the booking limit.

    A typed number proves nothing, so a matched customer is never changed.
    """
    new_customer = build_customer(access, name, phone)
    # The customer row may not exist yet, so the number itself is locked. Simultaneous bookings
    # would otherwise create the customer twice, or pass the booking limit together.
    await acquire_advisory_lock(session, f"{access.brand_id} {new_customer.phone}")

    parameters = {
        "brand_id": access.brand_id,
        "phone": new_customer.phone,
        "search_name": new_customer.search_name,
    }
    if matches := await fetch_rows(session, MATCHING_CUSTOMER_QUERY, parameters):
        matched_id: UUID = matches[0].id
        await _require_count_below_limit(session, access, matched_id)
        return matched_id
    session.add(new_customer)
    await session.flush()
    return new_customer.id


async def _require_count_below_limit(
    session: AsyncSession, access: VisitorAccess, customer_id: UUID
) -> None:
    parameters = {"customer_id": customer_id, "branch_id": access.branch_id, "now": access.now}
    [(future_count,)] = await fetch_rows(session, FUTURE_COUNT_QUERY, parameters)
    if future_count >= MAX_FUTURE_BOOKING_COUNT:
        raise ConflictError(
            ErrorCode.VISITOR_LIMIT_REACHED,
            f"phone already holds limit={MAX_FUTURE_BOOKING_COUNT} future bookings at this branch",
            limit=MAX_FUTURE_BOOKING_COUNT,
        )
