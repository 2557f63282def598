"""Which customers an employee may reach."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.customers import Customer
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.queries import load_entity

# Aliased, so that the subquery stays uncorrelated inside a query on appointments.
OwnAppointment = aliased(Appointment)


def build_own_customers_filter(employee_id: UUID) -> ColumnElement[bool]:
    """Match the customers who are assigned to the employee or have booked with them."""
    has_booked = exists().where(
        col(OwnAppointment.customer_id) == Customer.id, col(OwnAppointment.staff_id) == employee_id
    )
    return (col(Customer.coach_id) == employee_id) | has_booked


def build_customer_scope(access: BranchAccess) -> ColumnElement[bool]:
    is_in_brand = col(Customer.brand_id) == access.brand_id
    if Permission.CUSTOMERS_ALL in access.permissions:
        return is_in_brand
    return is_in_brand & build_own_customers_filter(access.employee_id)


async def load_customer(session: AsyncSession, access: BranchAccess, customer_id: UUID) -> Customer:
    return await load_entity(session, Customer, customer_id, build_customer_scope(access))
