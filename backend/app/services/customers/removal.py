"""The steps that deleting a customer and merging one into another have in common."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.balances import Balance
from app.models.customers import Customer
from app.models.orders import Order
from app.rules.translation import get_text
from app.services.classes.locks import lock_customer_sessions
from app.services.context import BranchAccess, BranchContext
from app.services.customers.profiles import build_customer, replace_personal_fields
from app.services.customers.scope import build_active_customer_scope
from app.services.queries import bind_any_id, execute_statement, load_entities

REMOVED_ID = bindparam("removed_id", type_=Uuid)
# FOR UPDATE on a customer waits for each writer that holds FOR KEY SHARE. It comes last,
# because such a writer may already hold the lock of an appointment, an order or a balance.
LOCK_QUERIES = [
    ids_query.order_by("id").with_for_update()
    for ids_query in (
        select(Appointment.id).where(col(Appointment.customer_id) == REMOVED_ID),
        select(Order.id).where(col(Order.customer_id) == REMOVED_ID),
        select(Balance.id).where(col(Balance.customer_id) == REMOVED_ID),
        select(Customer.id).where(col(Customer.id) == bind_any_id("customer_ids")),
    )
]


async def lock_customer_records(
    session: AsyncSession, access: BranchAccess, removed_id: UUID, kept_ids: Sequence[UUID] = ()
) -> list[Customer]:
    """Lock the customers, and the records of `removed_id`. Return the customers in that order."""
    customer_ids = [removed_id, *kept_ids]
    scope = build_active_customer_scope(access)
    await load_entities(session, Customer, customer_ids, scope)
    await lock_customer_sessions(session, customer_ids, access.now)
    parameters = {"removed_id": removed_id, "customer_ids": customer_ids}
    for statement in LOCK_QUERIES:
        await execute_statement(session, statement, parameters)
    customers = await load_entities(session, Customer, customer_ids, scope, for_update=True)
    return [customers[customer_id] for customer_id in customer_ids]


def anonymize_customer(context: BranchContext, customer: Customer) -> None:
    name = get_text(context.brand_language, "defaults.deleted_customer.name")
    replace_personal_fields(customer, build_customer(context, name, phone=""))
    customer.coach_id = None
    customer.is_anonymized = True
    customer.version += 1
