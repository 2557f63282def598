"""What a change to an appointment does to its order. The caller locks the appointment."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.orders import Order
from app.rules.orders import OrderStatus
from app.rules.pricing import LineItem
from app.services.context import BranchContext
from app.services.sales.order_lines import get_discount, list_lines, price_order, store_order

APPOINTMENT_ORDER_QUERY = (
    select(Order)
    .where(Order.appointment_id == bindparam("appointment_id"), Order.status != OrderStatus.VOID)
    .with_for_update(key_share=True)
)


async def lock_appointment_order(session: AsyncSession, appointment: Appointment) -> Order | None:
    """Return the appointment's one order that is not void, if it has one."""
    parameters = {"appointment_id": appointment.id}
    return (await session.exec(APPOINTMENT_ORDER_QUERY, params=parameters)).first()


async def lock_appointment_orders(
    session: AsyncSession, appointment_ids: Collection[UUID]
) -> dict[UUID, Order]:
    """Return the orders that are not void, by appointment id."""
    statement = (
        select(Order)
        .where(
            col(Order.appointment_id).in_(list(appointment_ids)), Order.status != OrderStatus.VOID
        )
        .order_by(col(Order.id))
        .with_for_update(key_share=True)
    )
    orders = await session.exec(statement)
    return {order.appointment_id: order for order in orders if order.appointment_id}


def build_appointment_line(appointment: Appointment, service: ServiceItem) -> LineItem:
    return LineItem(service.name, appointment.price, service_id=service.id)


def mark_order_void(context: BranchContext, order: Order, reason: str | None) -> None:
    order.status = OrderStatus.VOID
    order.voided_at = context.now
    order.voided_by_id = context.actor_id
    order.void_reason = reason


async def apply_cancellation(
    session: AsyncSession, context: BranchContext, appointment: Appointment
) -> None:
    if order := await lock_appointment_order(session, appointment):
        cancel_order(context, order)


def cancel_order(context: BranchContext, order: Order) -> None:
    """Void the open order of a cancelled appointment. A paid one refuses the cancellation."""
    if order.status == OrderStatus.PAID:
        raise ConflictError(
            ErrorCode.PAID_APPOINTMENT_NOT_CANCELLABLE,
            f"appointment_id={order.appointment_id} has the paid order_id={order.id}",
        )
    if order.status == OrderStatus.OPEN:
        mark_order_void(context, order, reason=None)


async def apply_appointment_edit(
    session: AsyncSession, context: BranchContext, appointment: Appointment
) -> None:
    """Any order follows a new staff member. Only an open one follows a new customer or service."""
    order = await lock_appointment_order(session, appointment)
    if order is None:
        return
    order.staff_id = appointment.staff_id
    main_line, *extra_lines = await list_lines(session, order.id)
    has_same_service = main_line.service_id == appointment.service_id
    if has_same_service and order.customer_id == appointment.customer_id:
        return
    if order.status != OrderStatus.OPEN:
        raise ConflictError(
            ErrorCode.PAID_APPOINTMENT_NOT_EDITABLE,
            f"customer_id and service_id are fixed by order_id={order.id}, status={order.status}",
        )
    service = await session.get_one(ServiceItem, appointment.service_id)
    lines = [build_appointment_line(appointment, service), *extra_lines]
    order.customer_id = appointment.customer_id
    order_lines = price_order(order, lines, get_discount(order), context.currency)
    await store_order(session, order, order_lines)
