"""Which orders an employee may reach."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.customers import Customer
from app.models.orders import Order
from app.rules.orders import ORDER_KIND_MODULES
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.customers.scope import build_customer_scope
from app.services.queries import load_entity


def build_order_scope(access: BranchAccess) -> ColumnElement[bool]:
    is_at_branch = col(Order.branch_id) == access.branch_id
    if Permission.CUSTOMERS_ALL in access.permissions:
        return is_at_branch
    customer_ids = select(col(Customer.id)).where(build_customer_scope(access)).correlate(None)
    return is_at_branch & col(Order.customer_id).in_(customer_ids)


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
