"""The prepaid report, with one row for each outstanding balance."""

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Balance
from app.models.customers import Customer
from app.rules.audit import AuditAction
from app.rules.balances import BalanceState
from app.services.context import BranchAccess
from app.services.exports.exporting import export_sheets
from app.services.exports.workbook import Sheet
from app.services.queries import fetch_rows
from app.services.reports.prepaid import (
    build_outstanding_source,
    build_unused_value,
    get_prepaid_report,
)
from app.services.sales.balances import EXPIRY_COLUMNS, build_low_filter, build_states_filter

TOTALS_COLUMNS = ("balance_count", "uses_left", "outstanding_value")


async def export_prepaid_report(session: AsyncSession, access: BranchAccess) -> bytes:
    values = (await get_prepaid_report(session, access)).model_dump()
    statement = build_outstanding_source(access).add_columns(
        col(Customer.name).label("customer_name"),
        col(Customer.phone),
        col(Balance.kind),
        col(Balance.name),
        col(Balance.uses_left),
        build_unused_value(access.currency).label("outstanding_value"),
        col(Balance.expires_on),
        build_low_filter(access.today).label("is_low"),
        build_states_filter({BalanceState.EXPIRING}, access.today).label("is_expiring"),
    )
    rows = await fetch_rows(session, statement.order_by(*EXPIRY_COLUMNS))
    sheets = [
        Sheet("summary", (*TOTALS_COLUMNS, "currency"), [values]),
        Sheet("by_product", ("kind", "name", *TOTALS_COLUMNS), values["by_product"]),
        Sheet("balances", statement.selected_columns.keys(), (row._asdict() for row in rows)),
    ]
    return await export_sheets(
        session, access, AuditAction.REPORT_EXPORTED, sheets, report="prepaid", row_count=len(rows)
    )
