"""Resolves what a checkout is for into an open order with its lines."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.appointments import Appointment
from app.models.balances import Product
from app.models.catalog import ServiceItem
from app.models.orders import Order
from app.rules.appointment_status import AppointmentStatus
from app.rules.balances import ProductTerms
from app.rules.orders import OrderKind, OrderStatus, require_order_status
from app.rules.permissions import Module, Permission
from app.rules.pricing import LineItem
from app.schemas.checkout import CheckoutTarget
from app.services.appointments.scope import lock_appointment
from app.services.catalog.service_items import load_service
from app.services.context import BranchAccess
from app.services.customers.scope import load_customer
from app.services.sales.appointment_orders import build_appointment_line, lock_appointment_order
from app.services.sales.order_lines import list_lines
from app.services.sales.order_scope import lock_order_with_appointment
from app.services.sales.products import load_product


@dataclass
class Cart:
    """`order` is open, and either locked or not stored yet. `appointment` is locked.

    A visit has `appointment` and its `service`, and any other order has `product`.
    """

    order: Order
    lines: list[LineItem]
    appointment: Appointment | None = None
    service: ServiceItem | None = None
    product: Product | None = None

    @property
    def stored_order_id(self) -> UUID | None:
        return self.order.id if self.order.version > 0 else None


async def load_cart(session: AsyncSession, access: BranchAccess, target: CheckoutTarget) -> Cart:
    if target.appointment_id:
        return await _load_appointment_cart(session, access, target.appointment_id)
    if target.customer_id and target.product_id:
        return await _load_product_cart(session, access, target.customer_id, target.product_id)
    assert target.order_id, "CheckoutTarget validates that one target is set"
    order, appointment = await lock_order_with_appointment(session, access, target.order_id)
    return await _load_stored_cart(session, order, appointment)


async def _load_stored_cart(
    session: AsyncSession, order: Order, appointment: Appointment | None
) -> Cart:
    require_order_status(order.id, order.status, [OrderStatus.OPEN])
    lines = await list_lines(session, order.id)
    if appointment is None:
        return Cart(order, lines, product=await session.get_one(Product, order.product_id))
    return Cart(
        order, lines, appointment, await session.get_one(ServiceItem, appointment.service_id)
    )


async def _load_appointment_cart(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID
) -> Cart:
    access.require_module(Module.APPOINTMENTS)
    appointment = await lock_appointment(session, access, appointment_id)
    if appointment.status == AppointmentStatus.CANCELLED:
        raise ConflictError(
            ErrorCode.APPOINTMENT_STATUS_CHANGED,
            f"cannot check out appointment_id={appointment_id} with status={appointment.status}",
            status=appointment.status,
        )
    if order := await lock_appointment_order(session, appointment):
        return await _load_stored_cart(session, order, appointment)
    order = Order(
        branch_id=access.branch_id,
        customer_id=appointment.customer_id,
        kind=OrderKind.APPOINTMENT,
        appointment_id=appointment.id,
        staff_id=appointment.staff_id,
        created_at=access.now,
        effective_at=access.now,
    )
    service = await load_service(session, access, appointment.service_id)
    return Cart(order, [build_appointment_line(appointment, service)], appointment, service)


async def _load_product_cart(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, product_id: UUID
) -> Cart:
    access.require_permission(Permission.ORDERS_SELL)
    customer = await load_customer(session, access, customer_id)
    product = await load_product(session, access, product_id)
    if product.is_archived:
        raise ConflictError(
            ErrorCode.PRODUCT_ARCHIVED, f"product_id={product_id} is archived", name=product.name
        )
    order = Order(
        branch_id=access.branch_id,
        customer_id=customer.id,
        kind=OrderKind(product.kind),
        product_id=product.id,
        product_terms=ProductTerms.model_validate(product).model_dump(mode="json"),
        staff_id=access.employee_id,
        created_at=access.now,
        effective_at=access.now,
    )
    return Cart(order, [LineItem(product.name, product.price)], product=product)
