"""Lets an import recognize deleted customers without storing their details.

The digests are keyed with `SECRET_KEY`, so that a copy of the database cannot confirm a guess.
"""

import asyncio
import hmac
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.models.balances import Balance
from app.models.customers import Customer, CustomerTombstone
from app.rules.imports.matching import list_customer_match_keys, list_record_match_keys
from app.rules.imports.records import CustomerRecord


async def store_tombstones(session: AsyncSession, settings: Settings, customer: Customer) -> None:
    """Call it before the details of `customer` are erased."""
    import_keys = await session.exec(
        select(Balance.import_customer_key).where(Balance.customer_id == customer.id)
    )
    match_keys = list_customer_match_keys(customer.search_name, customer.phone, customer.email)
    rows = [
        {"brand_id": customer.brand_id, "digest": _compute_digest(settings, customer.brand_id, key)}
        for key in [*match_keys, *filter(None, import_keys)]
    ]
    await session.exec(insert(CustomerTombstone).values(rows).on_conflict_do_nothing())


async def list_deleted_record_keys(
    session: AsyncSession, settings: Settings, brand_id: UUID, records: Sequence[CustomerRecord]
) -> set[str]:
    """Return the `key` of each record that matches a deleted customer of the brand."""
    statement = select(CustomerTombstone.digest).where(CustomerTombstone.brand_id == brand_id)
    digests = set(await session.exec(statement))
    if not digests:
        return set()

    def is_deleted(record: CustomerRecord) -> bool:
        match_keys = list_record_match_keys(record)
        return any(_compute_digest(settings, brand_id, key) in digests for key in match_keys)

    return await asyncio.to_thread(lambda: {record.key for record in records if is_deleted(record)})


def _compute_digest(settings: Settings, brand_id: UUID, match_key: str) -> bytes:
    message = f"customer tombstone {brand_id} {match_key}"
    return hmac.digest(settings.secret_key.get_secret_value().encode(), message.encode(), "sha256")
