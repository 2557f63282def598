"""The steps that deleting a customer and merging one into another have in common."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.appointments import Appointment
from app.models.balances import Balance
from app.models.customers import Customer
from app.models.orders import Order
from app.rules.translation import get_text
from app.services.classes.locks import CUSTOMER_IDS, CUSTOMER_SESSIONS_LOCK_QUERY
from app.services.context import BranchAccess, BranchContext
from app.services.customers.profiles import build_customer, replace_personal_fields
from app.services.customers.scope import build_active_customer_scope
from app.services.queries import execute_statement, load_entities

REMOVED_ID = bindparam("removed_id", type_=Uuid)
TABLE_LOCK_QUERIES = [
    ids_query.order_by("id").with_for_update()
    for ids_query in (
        select(Appointment.id).where(col(Appointment.customer_id) == REMOVED_ID),
        select(Order.id).where(col(Order.customer_id) == REMOVED_ID),
        select(Balance.id).where(col(Balance.customer_id) == REMOVED_ID),
    )
]
# UNION ALL runs its parts in turn, which keeps the lock order.
RECORDS_LOCK_QUERY = union_all(
    *(
        select(query.subquery().c.id)
        for query in [CUSTOMER_SESSIONS_LOCK_QUERY, *TABLE_LOCK_QUERIES]
    )
)
# FOR UPDATE on a customer waits for each writer that holds FOR KEY SHARE. It comes last,
# because such a writer may already hold the lock of an appointment, an order or a balance.
CUSTOMERS_LOCK_QUERY = (
    select(Customer)
    .where(col(Customer.id).in_(CUSTOMER_IDS))
    .order_by(col(Customer.id))
    .with_for_update()
    .execution_options(populate_existing=True)
)


async def lock_customer_records(
    session: AsyncSession, access: BranchAccess, removed_id: UUID, kept_ids: Sequence[UUID] = ()
) -> list[Customer]:
    """Lock the customers, and the records of `removed_id`. Return the customers in that order."""
    customer_ids = [removed_id, *kept_ids]
    scope = build_active_customer_scope(access)
    await load_entities(session, Customer, customer_ids, scope)
    parameters = {"removed_id": removed_id, "customer_ids": customer_ids, "now": access.now}
    await execute_statement(session, RECORDS_LOCK_QUERY, parameters)
    locked_customers = await session.exec(CUSTOMERS_LOCK_QUERY.where(scope), params=parameters)
    customers = {customer.id: customer for customer in locked_customers}
    if missing_ids := set(customer_ids) - customers.keys():
        raise NotFoundError("Customer", min(missing_ids))
    return [customers[customer_id] for customer_id in customer_ids]


def anonymize_customer(context: BranchContext, customer: Customer) -> None:
    name = get_text(context.brand_language, "defaults.deleted_customer.name")
    replace_personal_fields(customer, build_customer(context, name, phone=""))
    customer.coach_id = None
    customer.is_anonymized = True
    customer.version += 1
