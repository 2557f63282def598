"""Which orders an employee may access."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.orders import Order
from app.rules.orders import ORDER_KIND_MODULES
from app.services.context import BranchAccess
from app.services.customers.scope import build_customer_id_filter
from app.services.queries import load_entity


def build_order_scope(access: BranchAccess) -> ColumnElement[bool]:
    is_at_branch = col(Order.branch_id) == access.branch_id
    return is_at_branch & build_customer_id_filter(access, col(Order.customer_id))


async def lock_order(session: AsyncSession, access: BranchAccess, order_id: UUID) -> Order:
    return await load_entity(session, Order, order_id, build_order_scope(access), for_update=True)


async def lock_order_with_appointment(
    session: AsyncSession, access: BranchAccess, order_id: UUID
) -> tuple[Order, Appointment | None]:
    """Lock the order's appointment, if it has one, and then the order."""
    order = await load_entity(session, Order, order_id, build_order_scope(access))
    access.require_module(ORDER_KIND_MODULES[order.kind])
    appointment = None
    if order.appointment_id:
        is_at_branch = col(Appointment.branch_id) == access.branch_id
        appointment = await load_entity(
            session, Appointment, order.appointment_id, is_at_branch, for_update=True
        )
    return await lock_order(session, access, order_id), appointment
