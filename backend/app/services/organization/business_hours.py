"""Storage of a branch's weekly hours."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.organization import BusinessHours
from app.rules.hours import DayHours, validate_weekly_hours
from app.services.queries import fetch_models, get_response_columns

WEEKLY_HOURS_QUERY = (
    select(*get_response_columns(BusinessHours, DayHours))
    .where(col(BusinessHours.branch_id) == bindparam("branch_id"))
    .order_by(col(BusinessHours.weekday))
)


async def load_weekly_hours(session: AsyncSession, branch_id: UUID) -> list[DayHours]:
    return await fetch_models(session, DayHours, WEEKLY_HOURS_QUERY, {"branch_id": branch_id})


async def store_weekly_hours(
    session: AsyncSession, branch_id: UUID, weekly_hours: list[DayHours]
) -> None:
    validate_weekly_hours(weekly_hours, field="weekly_hours")
    await session.exec(delete(BusinessHours).where(col(BusinessHours.branch_id) == branch_id))
    session.add_all(BusinessHours(branch_id=branch_id, **day.model_dump()) for day in weekly_hours)
