"""Merging a duplicate into the customer that is kept.

Ledger entries, refunds and invoices refer to a balance or an order, so they follow unchanged.
Audit entries and notifications keep the duplicate's id, which resolves through `merged_into_id`.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, bindparam
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.models.appointments import Appointment
from app.models.balances import Balance
from app.models.classes import WaitlistEntry
from app.models.contracts import SignedContract
from app.models.customers import Customer
from app.models.messaging import Message
from app.models.orders import Order
from app.rules.audit import AuditAction
from app.rules.balances import OUTSTANDING_STATES
from app.rules.local_time import get_local_date
from app.schemas.customer_merges import (
    CustomerMergePreview,
    CustomerMergeQuery,
    CustomerMergeRequest,
)
from app.services.audit import record_audit_entry
from app.services.classes.reads import IS_SEAT_TAKEN
from app.services.context import BranchAccess
from app.services.customers.profiles import get_customer, publish_customer_change
from app.services.customers.removal import anonymize_customer, lock_customer_records
from app.services.customers.scope import load_unlocked_customer
from app.services.idempotency import claim_request
from app.services.queries import execute_statement, fetch_rows
from app.services.sales.balances import build_states_filter, list_balance_summaries

# The columns that a merge rewrites. A test compares this list with the schema.
CUSTOMER_REFERENCES: list[Any] = [
    Appointment.customer_id,
    WaitlistEntry.customer_id,
    Order.customer_id,
    Balance.customer_id,
    SignedContract.customer_id,
    Message.customer_id,
    Customer.merged_into_id,
]

SHARED_CLASS_QUERY = (
    select(Appointment.start_at)
    .where(
        col(Appointment.customer_id).in_([bindparam("duplicate_id"), bindparam("target_id")]),
        col(Appointment.class_session_id).is_not(None),
        col(Appointment.start_at) > bindparam("now"),
        IS_SEAT_TAKEN,
    )
    .group_by(col(Appointment.class_session_id), col(Appointment.start_at))
    .having(func.count() > 1)
)


async def preview_merge(
    session: AsyncSession, access: BranchAccess, query: CustomerMergeQuery
) -> CustomerMergePreview:
    _require_distinct_customers(query)
    customer = await load_unlocked_customer(session, access, query.customer_id)
    duplicate = await load_unlocked_customer(session, access, query.duplicate_id)
    customer_detail = await get_customer(session, access, customer.id)
    duplicate_detail = await get_customer(session, access, duplicate.id)
    merged_fields = _combine_fields(customer, duplicate)
    merged_fields["coach_name"] = customer_detail.coach_name or duplicate_detail.coach_name
    return CustomerMergePreview(
        customer=customer_detail,
        duplicate=duplicate_detail,
        result=customer_detail.model_copy(update=merged_fields),
        appointment_count=await _count_rows(session, Appointment, duplicate.id),
        order_count=await _count_rows(session, Order, duplicate.id),
        contract_count=await _count_rows(session, SignedContract, duplicate.id),
        balances=await list_balance_summaries(
            session,
            access,
            col(Balance.customer_id) == duplicate.id,
            build_states_filter(OUTSTANDING_STATES, access.today),
        ),
    )


async def merge_customers(
    session: AsyncSession, access: BranchAccess, request: CustomerMergeRequest
) -> None:
    _require_distinct_customers(request)
    if (await claim_request(session, access.branch_id, request, access.now)).is_repeat:
        return
    duplicate, customer = await lock_customer_records(
        session, access, request.duplicate_id, kept_ids=[request.customer_id]
    )
    parameters = {"duplicate_id": duplicate.id, "target_id": customer.id}
    await _require_no_shared_class(session, access, parameters)

    previous_coach_id = duplicate.coach_id
    customer.sqlmodel_update(_combine_fields(customer, duplicate))
    customer.version += 1
    anonymize_customer(access, duplicate)
    duplicate.merged_into_id = customer.id
    record_audit_entry(
        session, access, AuditAction.CUSTOMERS_MERGED, duplicate.id, customer_id=customer.id
    )
    # The trigger on `signed_contracts` reads `merged_into_id`, which this call flushes first.
    await execute_statement(session, _build_move_statement(), parameters)
    await publish_customer_change(session, access.branch_id, customer, previous_coach_id)


def _require_distinct_customers(query: CustomerMergeQuery) -> None:
    if query.customer_id == query.duplicate_id:
        raise InvalidInputError(
            ErrorCode.MERGE_WITH_SAME_CUSTOMER,
            f"duplicate_id={query.duplicate_id} equals customer_id",
            field="duplicate_id",
        )


async def _require_no_shared_class(
    session: AsyncSession, access: BranchAccess, id_parameters: dict[str, UUID]
) -> None:
    """A customer holds one seat of a class, and either of the two seats may be paid for."""
    if rows := await fetch_rows(session, SHARED_CLASS_QUERY, {**id_parameters, "now": access.now}):
        start_at = rows[0].start_at
        raise ConflictError(
            ErrorCode.MERGE_WITH_SHARED_CLASS,
            f"both customers hold a seat of the class session at start_at={start_at}",
            date=get_local_date(start_at, access.timezone).isoformat(),
        )


def _combine_fields(customer: Customer, duplicate: Customer) -> dict[str, Any]:
    """The duplicate fills empty fields. Its other details go into the notes, so none is lost."""
    phone, email = customer.phone or duplicate.phone, customer.email or duplicate.email
    other_details = [
        value
        for value in (duplicate.name, duplicate.phone, duplicate.email)
        if value and value not in (customer.name, phone, email)
    ]
    paragraphs = dict.fromkeys([customer.notes, duplicate.notes, " · ".join(other_details)])
    return {
        "phone": phone,
        "email": email,
        "notes": "\n\n".join(paragraph for paragraph in paragraphs if paragraph),
        "coach_id": customer.coach_id or duplicate.coach_id,
        "is_opted_out": customer.is_opted_out or duplicate.is_opted_out,
        "created_at": min(customer.created_at, duplicate.created_at),
    }


@cache
def _build_move_statement() -> Executable:
    """Replace each reference to the parameter `duplicate_id` with `target_id`."""
    updates = []
    for column in CUSTOMER_REFERENCES:
        statement = update(column.class_).where(column == bindparam("duplicate_id"))
        if column.class_ is Appointment:
            # An open editor still holds `duplicate_id`, so its save must be refused as stale.
            statement = statement.values(version=Appointment.version + 1)
        updates.append(statement.values({column: bindparam("target_id")}).cte())
    return select(1).add_cte(*updates)


async def _count_rows(
    session: AsyncSession, model: type[Appointment | Order | SignedContract], customer_id: UUID
) -> int:
    statement = select(func.count()).where(model.customer_id == customer_id)
    return (await session.exec(statement)).one()
