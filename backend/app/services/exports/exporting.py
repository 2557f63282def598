"""What every export shares: the row limit, the audit entry and the caller's language."""

import asyncio
from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, InvalidInputError
from app.models.auth import User
from app.rules.audit import AuditAction
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.exports.workbook import Sheet, WorkbookWriter
from app.services.queries import RowQuery, fetch_rows

MAX_ROW_COUNT = 250_000


async def export_sheets(
    session: AsyncSession,
    access: BranchAccess,
    action: AuditAction,
    sheets: Sequence[Sheet],
    /,
    **audit_details: object,
) -> bytes:
    user = await session.get_one(User, access.user_id)
    record_audit_entry(session, access, action, access.branch_id, **audit_details)
    writer = WorkbookWriter(user.language, access.timezone)
    return await asyncio.to_thread(writer.write_workbook, sheets)


async def export_query(
    session: AsyncSession,
    access: BranchAccess,
    action: AuditAction,
    sheet_key: str,
    statement: RowQuery,
    /,
    **audit_details: object,
) -> bytes:
    """Export one sheet, whose column keys are the column names of `statement`."""
    rows = await fetch_rows(session, statement.limit(MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError(
            ErrorCode.EXPORT_TOO_MANY_ROWS,
            f"sheet={sheet_key} has more than max_row_count={MAX_ROW_COUNT} rows",
            max_row_count=MAX_ROW_COUNT,
        )
    sheet = Sheet(sheet_key, statement.selected_columns.keys(), (row._asdict() for row in rows))
    return await export_sheets(
        session, access, action, [sheet], row_count=len(rows), **audit_details
    )
