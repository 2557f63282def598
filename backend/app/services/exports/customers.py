"""The customer list. The import recognizes each of its columns, in every language."""

from sqlalchemy import Text, cast, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.services.context import BranchAccess
from app.services.customers.scope import build_active_customer_scope, build_own_customers_filter
from app.services.exports.exporting import export_query
from app.services.queries import RowQuery

CUSTOMERS_QUERY: RowQuery = (
    select(
        col(Customer.name).label("full_name"),
        col(Customer.phone),
        col(Customer.email),
        col(Customer.notes),
        col(Employee.name).label("coach_name"),
        col(Customer.is_opted_out),
        col(Customer.created_at).label("customer_since"),
        cast(col(Customer.id), Text).label("customer_id"),
    )
    .outerjoin_from(Customer, Employee, col(Employee.id) == Customer.coach_id)
    .order_by(col(Customer.search_name), col(Customer.id))
)


async def export_customers(session: AsyncSession, access: BranchAccess, *, is_own: bool) -> bytes:
    statement = CUSTOMERS_QUERY.where(build_active_customer_scope(access))
    if is_own:
        statement = statement.where(build_own_customers_filter(access.employee_id))
    return await export_query(
        session, access, AuditAction.CUSTOMERS_EXPORTED, "customers", statement
    )
