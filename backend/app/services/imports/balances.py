"""Opening balances: programs without an order, so without revenue or an invoice."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Balance, Product
from app.rules.balances import LedgerReason, PrepaidKind
from app.rules.customer_details import normalize_search_text
from app.rules.imports.matching import ImportedBalance, NewBalance
from app.rules.money import calculate_share
from app.rules.translation import get_text
from app.services.context import BranchAccess, BranchContext
from app.services.queries import fetch_rows
from app.services.sales.ledger import open_balances

DEFAULT_VALIDITY = timedelta(days=365)
# Building entities blocks the event loop, so the import yields after each batch.
BATCH_SIZE = 500


def get_default_expiry(context: BranchContext) -> date:
    return context.today + DEFAULT_VALIDITY


async def list_imported_balances(
    session: AsyncSession, context: BranchContext
) -> list[ImportedBalance]:
    statement = select(
        Balance.customer_id, Balance.import_customer_key, Balance.import_balance_key
    ).where(
        col(Balance.brand_id) == context.brand_id, col(Balance.import_customer_key).is_not(None)
    )
    return [ImportedBalance(*row) for row in await fetch_rows(session, statement)]


async def insert_balances(
    session: AsyncSession,
    access: BranchAccess,
    new_balances: Sequence[NewBalance],
    new_customer_ids: Mapping[str, UUID],
) -> None:
    """`new_customer_ids` holds, by record key, the customers whom this import created."""
    programs = await _load_programs(session, access)
    default_name = get_text(access.brand_language, "defaults.imported_program")

    def build_balance(new_balance: NewBalance) -> Balance:
        customer_id, customer, record = new_balance
        balance = Balance(
            brand_id=access.brand_id,
            customer_id=customer_id or new_customer_ids[customer.key],
            kind=PrepaidKind.PROGRAM,
            name=record.program_name or default_name,
            service_keys=[],
            uses_total=record.session_count,
            value=Decimal(0),
            expires_on=record.expires_on or get_default_expiry(access),
            import_customer_key=customer.key,
            import_balance_key=record.key,
            created_at=access.now,
        )
        if program := programs.get(normalize_search_text(record.program_name)):
            balance.product_id = program.id
            balance.service_keys = program.service_keys
            balance.value = calculate_share(
                program.price, record.session_count, program.use_count, access.currency
            )
        return balance

    for offset in range(0, len(new_balances), BATCH_SIZE):
        balances = [build_balance(item) for item in new_balances[offset : offset + BATCH_SIZE]]
        await open_balances(session, access, balances, LedgerReason.IMPORT)


async def _load_programs(session: AsyncSession, context: BranchContext) -> dict[str, Product]:
    """Return the programs by search name. Among namesakes, the newest one on sale remains."""
    statement = (
        select(Product)
        .where(Product.brand_id == context.brand_id, Product.kind == PrepaidKind.PROGRAM)
        .order_by(col(Product.is_archived).desc(), col(Product.id))
    )
    return {
        normalize_search_text(program.name): program for program in await session.exec(statement)
    }
