"""What every export shares: the row limit, the audit entry and the caller's language."""

import asyncio
import pickle
from collections.abc import Sequence
from itertools import islice

from anyio import to_process, to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, InvalidInputError
from app.models.auth import User
from app.rules.audit import AuditAction
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.exports.workbook import PickledSheet, Sheet, write_workbook
from app.services.queries import RowQuery

MAX_ROW_COUNT = 250_000
# The export yields to the event loop after each batch.
ROWS_PER_BATCH = 200


async def export_sheets(
    session: AsyncSession,
    access: BranchAccess,
    action: AuditAction,
    sheets: Sequence[Sheet],
    /,
    **audit_details: object,
) -> bytes:
    record_audit_entry(session, access, action, access.branch_id, **audit_details)
    return await _write_file(session, access, [await _pickle_sheet(sheet) for sheet in sheets])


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
    sheet = PickledSheet(sheet_key, statement.selected_columns.keys(), [])
    row_count = 0
    connection = await session.connection()
    async with connection.stream(statement.limit(MAX_ROW_COUNT + 1)) as result:
        async for rows in result.yield_per(ROWS_PER_BATCH).partitions():
            sheet.row_batches.append(pickle.dumps([tuple(row) for row in rows]))
            row_count += len(rows)
    if row_count > MAX_ROW_COUNT:
        raise InvalidInputError(
            ErrorCode.EXPORT_TOO_MANY_ROWS,
            f"sheet={sheet_key} has more than max_row_count={MAX_ROW_COUNT} rows",
            max_row_count=MAX_ROW_COUNT,
        )
    record_audit_entry(
        session, access, action, access.branch_id, row_count=row_count, **audit_details
    )
    return await _write_file(session, access, [sheet])


async def _pickle_sheet(sheet: Sheet) -> PickledSheet:
    rows = ([row[key] for key in sheet.column_keys] for row in sheet.rows)
    row_batches = []
    while batch := list(islice(rows, ROWS_PER_BATCH)):
        row_batches.append(pickle.dumps(batch))
        await asyncio.sleep(0)
    return PickledSheet(sheet.key, list(sheet.column_keys), row_batches)


async def _write_file(
    session: AsyncSession, access: BranchAccess, sheets: list[PickledSheet]
) -> bytes:
    user = await session.get_one(User, access.user_id)
    # A busy thread competes for the GIL, which slows every other request of the worker.
    is_large = any(len(sheet.row_batches) > 1 for sheet in sheets)
    if is_large:
        return await to_process.run_sync(write_workbook, sheets, user.language, access.timezone)
    return await to_thread.run_sync(write_workbook, sheets, user.language, access.timezone)
