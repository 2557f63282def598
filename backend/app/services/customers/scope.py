"""Which customers an employee may access."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    bindparam,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel import select as select_entities
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.appointments import Appointment
from app.models.customers import Customer
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.queries import fetch_rows, load_entity

# Aliased, so that the subqueries stay uncorrelated inside a query on the same tables.
AssignedCustomer = aliased(Customer)
OwnAppointment = aliased(Appointment)

BOOKED_STAFF_QUERY = (
    select(col(Appointment.staff_id))
    .where(col(Appointment.customer_id) == bindparam("customer_id"))
    .distinct()
)
KEY_SHARE_QUERY = (
    select_entities(Customer).order_by(col(Customer.id)).with_for_update(read=True, key_share=True)
)


def build_own_customer_ids_query(
    employee_id: UUID | SQLColumnExpression[UUID],
) -> CompoundSelect[UUID]:
    """Select, with repeats, the customers who are assigned to the employee or booked with them."""
    # With OR in place of the union, a list would test every customer of the brand.
    return union_all(
        select(col(AssignedCustomer.id)).where(col(AssignedCustomer.coach_id) == employee_id),
        select(col(OwnAppointment.customer_id)).where(col(OwnAppointment.staff_id) == employee_id),
    )


def build_own_customers_filter(employee_id: UUID) -> ColumnElement[bool]:
    return col(Customer.id).in_(build_own_customer_ids_query(employee_id))


def build_customer_id_filter(
    access: BranchAccess, customer_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Match where `customer_id` is in the caller's scope. The caller confines it to the brand."""
    if Permission.CUSTOMERS_ALL in access.permissions:
        return true()
    # IS TRUE makes this a hash lookup for each scanned row. As a join, it would read and sort the
    # whole history of every own customer for one page.
    return customer_id.in_(build_own_customer_ids_query(access.employee_id)).is_(true())


def build_customer_scope(access: BranchAccess) -> ColumnElement[bool]:
    """Includes anonymized customers, whose sales stay readable."""
    is_in_brand = col(Customer.brand_id) == access.brand_id
    if Permission.CUSTOMERS_ALL in access.permissions:
        return is_in_brand
    return is_in_brand & build_own_customers_filter(access.employee_id)


def build_active_customer_scope(access: BranchAccess) -> ColumnElement[bool]:
    return build_customer_scope(access) & ~col(Customer.is_anonymized)


async def list_scope_employee_ids(session: AsyncSession, customer: Customer) -> set[UUID]:
    """Return the employees whose own customers include `customer`."""
    rows = await fetch_rows(session, BOOKED_STAFF_QUERY, {"customer_id": customer.id})
    staff_ids = {row.staff_id for row in rows}
    return staff_ids | {customer.coach_id} if customer.coach_id else staff_ids


async def load_customer(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, *, for_update: bool = False
) -> Customer:
    """Load a customer for a write. They cannot be deleted or merged until the commit."""
    if for_update:
        scope = build_active_customer_scope(access)
        return await load_entity(session, Customer, customer_id, scope, for_update=True)
    return (await load_customers(session, access, {customer_id}))[customer_id]


async def load_customers(
    session: AsyncSession, access: BranchAccess, customer_ids: set[UUID]
) -> dict[UUID, Customer]:
    """Takes FOR KEY SHARE, which excludes a deletion or a merge and no other writer."""
    scope = build_active_customer_scope(access)
    statement = KEY_SHARE_QUERY.where(col(Customer.id).in_(customer_ids), scope)
    customers = {customer.id: customer for customer in await session.exec(statement)}
    if missing_ids := customer_ids - customers.keys():
        raise NotFoundError("Customer", min(missing_ids))
    return customers


async def load_unlocked_customer(
    session: AsyncSession, access: BranchAccess, customer_id: UUID
) -> Customer:
    """Load a customer for a read, since taking a row lock is itself a write."""
    return await load_entity(session, Customer, customer_id, build_active_customer_scope(access))
