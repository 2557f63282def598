"""Which customers an employee may reach."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.customers import Customer
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.queries import fetch_rows, load_entity

# Aliased, so that the subqueries stay uncorrelated inside a query on the same tables.
AssignedCustomer = aliased(Customer)
OwnAppointment = aliased(Appointment)


def build_own_customers_filter(employee_id: UUID) -> ColumnElement[bool]:
    """Match the customers who are assigned to the employee or have booked with them."""
    # With OR in place of the union, a list would test every customer of the brand.
    own_ids = union_all(
        select(col(AssignedCustomer.id)).where(col(AssignedCustomer.coach_id) == employee_id),
        select(col(OwnAppointment.customer_id)).where(col(OwnAppointment.staff_id) == employee_id),
    )
    return col(Customer.id).in_(own_ids)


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
    staff_query = (
        select(col(Appointment.staff_id))
        .where(col(Appointment.customer_id) == customer.id)
        .distinct()
    )
    staff_ids = {row.staff_id for row in await fetch_rows(session, staff_query)}
    return staff_ids | {customer.coach_id} if customer.coach_id else staff_ids


async def load_customer(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, *, for_update: bool = False
) -> Customer:
    scope = build_active_customer_scope(access)
    return await load_entity(session, Customer, customer_id, scope, for_update=for_update)
