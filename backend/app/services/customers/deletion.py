"""Deleting a customer, or anonymizing one whose sales must stay on record."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.errors import ConflictError, ErrorCode
from app.models.appointments import Appointment
from app.models.balances import Balance
from app.models.classes import ClassSession, WaitlistEntry
from app.models.contracts import SignedContract
from app.models.customers import Customer
from app.models.messaging import Message
from app.models.notifications import Notification
from app.models.orders import Order
from app.models.organization import Branch
from app.models.outbox import OutboxEntry
from app.rules.appointment_status import AppointmentStatus, PaymentStatus
from app.rules.audit import AuditAction
from app.rules.orders import OrderKind, OrderStatus
from app.rules.translation import get_text
from app.schemas.customers import CustomerDeletionPreview
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_changes
from app.services.audit import record_audit_entry
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.classes.waitlist import promote_waitlist
from app.services.context import BranchAccess
from app.services.contracts.customer_contracts import erase_customer_contracts
from app.services.customers.profiles import publish_customer_change
from app.services.customers.reason_erasure import erase_sales_reasons
from app.services.customers.removal import anonymize_customer, lock_customer_records
from app.services.customers.scope import load_unlocked_customer
from app.services.customers.tombstones import store_tombstones
from app.services.queries import fetch_rows, has_matching_row
from app.services.sales.appointment_orders import mark_order_void
from app.services.sales.balances import list_balance_summaries


async def preview_deletion(
    session: AsyncSession, access: BranchAccess, customer_id: UUID
) -> CustomerDeletionPreview:
    customer = await load_unlocked_customer(session, access, customer_id)
    count_query = select(func.count()).where(_build_future_bookings_filter(customer.id, access.now))
    return CustomerDeletionPreview(
        will_anonymize=await _has_sales_history(session, customer.id),
        balances=await list_balance_summaries(
            session,
            access,
            col(Balance.customer_id) == customer.id,
            col(Balance.uses_left) > 0,
            col(Balance.expires_on) >= access.today,
        ),
        future_booking_count=(await session.exec(count_query)).one(),
    )


async def delete_customer(
    session: AsyncSession, settings: Settings, access: BranchAccess, customer_id: UUID
) -> None:
    [customer] = await lock_customer_records(session, access, customer_id)
    # Announced first, while the coach and the appointments still define the audience.
    await publish_customer_change(session, access.branch_id, customer)

    await store_tombstones(session, settings, customer)
    anonymize_customer(access, customer)
    await erase_copied_details(session, customer.id)
    cancelled_ids = await _cancel_future_bookings(session, access, customer.id)
    await _void_undelivered_orders(session, access, customer.id, cancelled_ids)

    has_sales_history = await _has_sales_history(session, customer.id)
    if not has_sales_history:
        await session.exec(
            delete(SignedContract).where(col(SignedContract.customer_id) == customer.id)
        )
        await session.exec(delete(Order).where(col(Order.customer_id) == customer.id))
        await session.exec(delete(Appointment).where(col(Appointment.customer_id) == customer.id))
        await session.delete(customer)
    record_audit_entry(
        session, access, AuditAction.CUSTOMER_DELETED, customer_id, is_anonymized=has_sales_history
    )


async def erase_copied_details(session: AsyncSession, customer_id: UUID) -> None:
    """Erase the customer's details from every other table. Any new copy of them belongs here."""
    await session.exec(
        update(Appointment)
        .where(col(Appointment.customer_id) == customer_id)
        .values(notes="", visitor_name=None, visitor_token=None, version=Appointment.version + 1)
    )
    await session.exec(delete(WaitlistEntry).where(col(WaitlistEntry.customer_id) == customer_id))
    await session.exec(
        update(Balance)
        .where(col(Balance.customer_id) == customer_id)
        .values(import_customer_key=None)
    )
    await erase_customer_contracts(session, customer_id)
    await erase_sales_reasons(session, customer_id)
    await session.exec(delete(Message).where(col(Message.customer_id) == customer_id))
    # A merge leaves the notifications with the duplicate.
    duplicate_ids = await session.exec(
        select(Customer.id).where(Customer.merged_into_id == customer_id)
    )
    is_about_customer = col(Notification.customer_id).in_([customer_id, *duplicate_ids])
    queued_notification_id = col(OutboxEntry.payload)["notification_id"].astext.cast(Uuid)
    await session.exec(
        delete(OutboxEntry).where(
            queued_notification_id.in_(select(Notification.id).where(is_about_customer))
        )
    )
    await session.exec(delete(Notification).where(is_about_customer))


async def _has_sales_history(session: AsyncSession, customer_id: UUID) -> bool:
    """An order counts even if it was voided after payment. Every balance has a ledger row."""
    has_paid_order = await has_matching_row(
        session, col(Order.customer_id) == customer_id, col(Order.paid_at).is_not(None)
    )
    return has_paid_order or await has_matching_row(
        session, col(Balance.customer_id) == customer_id
    )


def _build_future_bookings_filter(customer_id: UUID, now: datetime) -> ColumnElement[bool]:
    return (
        (col(Appointment.customer_id) == customer_id)
        & (col(Appointment.status) == AppointmentStatus.BOOKED)
        & (col(Appointment.start_at) > now)
    )


async def _cancel_future_bookings(
    session: AsyncSession, access: BranchAccess, customer_id: UUID
) -> list[UUID]:
    """Cancel the bookings at every branch, and return their ids."""
    statement = select(Appointment).where(_build_future_bookings_filter(customer_id, access.now))
    bookings = (await session.exec(statement)).all()
    for booking in bookings:
        if booking.payment_status == PaymentStatus.PAID:
            raise ConflictError(
                ErrorCode.CUSTOMER_HAS_PAID_BOOKING,
                f"customer_id={customer_id} has the paid future appointment_id={booking.id}",
            )
        booking.status = AppointmentStatus.CANCELLED
    await _announce_cancellations(session, access, bookings)
    return [booking.id for booking in bookings]


async def _announce_cancellations(
    session: AsyncSession, access: BranchAccess, bookings: Sequence[Appointment]
) -> None:
    branch_ids = {booking.branch_id for booking in bookings}
    for row in await fetch_rows(
        session, BRANCH_CONTEXT_QUERY.where(col(Branch.id).in_(branch_ids))
    ):
        is_current_branch = row.branch_id == access.branch_id
        context = access if is_current_branch else build_branch_context(row, access.now)
        cancelled = [booking for booking in bookings if booking.branch_id == row.branch_id]
        await announce_changes(session, context, EventType.APPOINTMENT_STATUS_CHANGED, cancelled)
        for booking in cancelled:
            if booking.class_session_id is not None:
                class_session = await session.get_one(ClassSession, booking.class_session_id)
                await promote_waitlist(session, context, class_session)


async def _void_undelivered_orders(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, cancelled_ids: list[UUID]
) -> None:
    """Void open orders for a product or a cancelled booking. A past visit stays payable."""
    statement = select(Order).where(
        Order.customer_id == customer_id,
        Order.status == OrderStatus.OPEN,
        (col(Order.kind) != OrderKind.APPOINTMENT) | col(Order.appointment_id).in_(cancelled_ids),
    )
    reason = get_text(access.brand_language, "defaults.deleted_customer.void_reason")
    for order in await session.exec(statement):
        mark_order_void(access, order, reason=reason)
