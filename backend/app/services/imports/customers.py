"""Looks up and inserts a file's customers, in one statement each for any number of rows.

Values travel as one JSON parameter, which the driver sends without visiting each of them.
"""

import asyncio
from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, ColumnElement, Text, func, literal, select, union
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.base import generate_id
from app.models.customers import Customer
from app.rules.customer_details import normalize_search_text
from app.rules.imports.matching import StoredCustomer
from app.rules.imports.records import CustomerRecord
from app.rules.local_time import get_instant
from app.services.appointments.staff import list_bookable_staff
from app.services.context import BranchContext
from app.services.inserts import insert_rows
from app.services.queries import fetch_rows

CUSTOMER_COLUMNS = class_mapper(Customer).columns
MATCHED_COLUMN_NAMES = ("search_name", "phone", "email")


async def list_candidate_customers(
    session: AsyncSession, context: BranchContext, records: Sequence[CustomerRecord]
) -> list[StoredCustomer]:
    """Return the brand's customers who share a name, a phone or an email with a record."""
    customers_query = select(*(CUSTOMER_COLUMNS[name] for name in StoredCustomer._fields)).where(
        col(Customer.brand_id) == context.brand_id, ~col(Customer.is_anonymized)
    )
    queries = []
    for name in MATCHED_COLUMN_NAMES:
        values = _bind_json([getattr(record, name) for record in records])
        values_query = select(func.json_array_elements_text(values))
        queries.append(customers_query.where(CUSTOMER_COLUMNS[name].in_(values_query)))
    return [StoredCustomer(*row) for row in await fetch_rows(session, union(*queries))]


async def load_coach_ids(session: AsyncSession, context: BranchContext) -> dict[str, UUID]:
    """Return the branch's coaches by search name, without those who share one."""
    staff = await list_bookable_staff(session, context.branch_id)
    names_by_id = {member.id: normalize_search_text(member.name) for member in staff}
    name_counts = Counter(names_by_id.values())
    return {name: coach_id for coach_id, name in names_by_id.items() if name_counts[name] == 1}


async def insert_customers(
    session: AsyncSession,
    context: BranchContext,
    records: Sequence[CustomerRecord],
    coach_ids: Mapping[str, UUID],
) -> dict[str, UUID]:
    """Return the new ids by record key."""
    rows = await asyncio.to_thread(
        lambda: [_build_row(context, record, coach_ids) for record in records]
    )
    await insert_rows(session, Customer, rows)
    return {record.key: row["id"] for record, row in zip(records, rows, strict=True)}


def _build_row(
    context: BranchContext, record: CustomerRecord, coach_ids: Mapping[str, UUID]
) -> dict[str, Any]:
    created_on = record.created_on
    return {
        "id": generate_id(),
        "brand_id": context.brand_id,
        "name": record.name,
        "search_name": record.search_name,
        "phone": record.phone,
        "email": record.email,
        "notes": record.notes,
        "coach_id": coach_ids.get(record.coach_search_name),
        "is_opted_out": record.is_opted_out,
        "created_at": get_instant(created_on, 0, context.timezone) if created_on else context.now,
    }


def _bind_json(values: Sequence[object]) -> ColumnElement[Any]:
    return literal(to_json(values).decode(), Text).cast(JSON)
