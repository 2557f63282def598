"""Keeps stored settlements equal to what their inputs yield, until they are locked."""

import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, delete, literal, literal_column, null
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.base import generate_id
from app.models.payroll import Settlement
from app.rules.local_time import list_month_dates
from app.rules.notifications import LinkTarget, NotificationKind
from app.rules.payroll import calculate_pay
from app.schemas.events import EventType
from app.schemas.notifications import NotificationLink
from app.services.attendance.announcements import notify_at_home_branch
from app.services.attendance.employments import Employment
from app.services.attendance.months import load_employee_months
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.notifications.sending import NotificationDraft

NEW_CALCULATION = insert(Settlement).excluded.calculation

# Returns the employees whose settlement is new or changed. A change clears the confirmation.
UPSERT_STATEMENT = (
    insert(Settlement)
    .on_conflict_do_update(
        index_elements=["employee_id", "month"],
        # No bound parameters here, or SQLAlchemy would send one statement for each row.
        set_={
            "calculation": NEW_CALCULATION,
            "version": col(Settlement.version) + literal_column("1"),
            "confirmed_at": null(),
        },
        where=~col(Settlement.is_locked) & (col(Settlement.calculation) != NEW_CALCULATION),
    )
    .returning(col(Settlement.employee_id))
)


def build_settlement_filter(employments: list[Employment], month: str) -> ColumnElement[bool]:
    employee_ids = literal([employment.id for employment in employments], ARRAY(Uuid))
    return (col(Settlement.employee_id) == any_(employee_ids)) & (col(Settlement.month) == month)


def build_payslip_link(month: str) -> NotificationLink:
    return NotificationLink(target=LinkTarget.PAYSLIP, date=list_month_dates(month)[0])


async def load_settlements(
    session: AsyncSession, employments: list[Employment], month: str
) -> dict[UUID, Settlement]:
    """Return the stored settlements by employee id."""
    statement = select(Settlement).where(build_settlement_filter(employments, month))
    return {settlement.employee_id: settlement for settlement in await session.exec(statement)}


async def store_settlements(
    session: AsyncSession, access: BranchAccess, employments: list[Employment], month: str
) -> None:
    """Compute and store `month`, and ask each employee whose figures are new to confirm them.

    `employments` is not empty, shares one home branch and is locked.
    """
    values = []
    for item in await load_employee_months(session, employments, month, access.now):
        values.append(
            {
                "id": generate_id(),
                "employee_id": item.employment.id,
                "month": month,
                "calculation": calculate_pay(item.records, item.totals).model_dump(mode="json"),
            }
        )
        await asyncio.sleep(0)
    connection = await session.connection()
    rows = await connection.execute(UPSERT_STATEMENT, values)
    changed_ids = {row.employee_id for row in rows}
    if not changed_ids:
        return

    home_branch_id = employments[0].home_branch_id
    draft = NotificationDraft(
        kind=NotificationKind.SETTLEMENT_READY,
        params={"month": month},
        link=build_payslip_link(month),
        employee_ids=changed_ids,
    )
    await notify_at_home_branch(session, access, home_branch_id, draft)
    await publish_settlement_change(session, home_branch_id)


async def refresh_settlement(
    session: AsyncSession, access: BranchAccess, employment: Employment, month: str
) -> None:
    """Recompute an unlocked settlement, or delete it if `month` is now outside the employment."""
    if employment.overlaps_month(month):
        await store_settlements(session, access, [employment], month)
    else:
        await session.exec(delete(Settlement).where(build_settlement_filter([employment], month)))


async def publish_settlement_change(session: AsyncSession, home_branch_id: UUID) -> None:
    """The event names nobody, so one for the whole branch serves any number of employees."""
    await publish_event(session, EventType.SETTLEMENT_CHANGED, home_branch_id)
