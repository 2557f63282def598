"""An employee's own punches."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import Punch
from app.rules.local_time import get_local_date
from app.rules.punches import (
    CLOCK_TOLERANCE,
    PunchRecord,
    evaluate_punch,
    require_not_in_future,
)
from app.schemas.events import EventType
from app.schemas.punches import ClockPunch, ClockPunchRequest, ClockResponse
from app.services.attendance.employments import Employment, load_employment
from app.services.attendance.months import PUNCH_TIME_ORDER
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.idempotency import claim_request
from app.services.payroll.month_lock import edit_period
from app.services.queries import ResultRow, fetch_rows

# Covers an overnight shift, in any home time zone.
WORK_DATE_LOOKBACK = timedelta(days=2)

RECENT_PUNCHES_QUERY = (
    select(col(Punch.kind), col(Punch.punched_at), col(Punch.work_date), col(Punch.branch_id))
    .where(col(Punch.work_date) >= bindparam("first_date"))
    .order_by(*PUNCH_TIME_ORDER)
)
OWN_PUNCHES_QUERY = RECENT_PUNCHES_QUERY.where(col(Punch.employee_id) == bindparam("employee_id"))


async def get_clock(session: AsyncSession, access: BranchAccess) -> ClockResponse:
    employment = await load_employment(session, access, access.employee_id)
    return _build_clock(employment, await _fetch_recent_punches(session, employment, access.now))


async def record_punch(
    session: AsyncSession, access: BranchAccess, request: ClockPunchRequest
) -> ClockResponse:
    """Store the caller's punch. A repeated request and a duplicate punch store nothing."""
    claim = await claim_request(session, access.employee_id, request, access.now)
    if claim.is_repeat:
        return await get_clock(session, access)

    require_not_in_future(request.punched_at, access.now)
    employment = await load_employment(session, access, access.employee_id, for_update=True)
    rows = await _fetch_recent_punches(session, employment, request.punched_at)
    work_date = evaluate_punch(
        [PunchRecord(row.kind, row.punched_at, row.work_date) for row in rows],
        request.kind,
        request.punched_at,
        employment.clock_mode,
        employment.timezone,
    )
    if work_date is None:
        return _build_clock(employment, rows)

    punch = Punch(
        id=claim.result_id,
        employee_id=employment.id,
        branch_id=access.branch_id,
        kind=request.kind,
        punched_at=request.punched_at,
        work_date=work_date,
        received_at=access.now,
        is_late=access.now - request.punched_at > CLOCK_TOLERANCE,
    )
    async with edit_period(session, access, employment, work_date, work_date):
        session.add(punch)
    day_branch_ids = [row.branch_id for row in rows if row.work_date == work_date]
    await publish_punch_change(session, employment, [access.branch_id, *day_branch_ids])
    return _build_clock(employment, [*rows, punch])


async def publish_punch_change(
    session: AsyncSession, employment: Employment, branch_ids: Iterable[UUID]
) -> None:
    for branch_id in {employment.home_branch_id, *branch_ids}:
        await publish_event(session, EventType.PUNCH_CHANGED, branch_id)


async def _fetch_recent_punches(
    session: AsyncSession, employment: Employment, instant: datetime
) -> Sequence[ResultRow]:
    first_date = get_local_date(instant, employment.timezone) - WORK_DATE_LOOKBACK
    parameters = {"employee_id": employment.id, "first_date": first_date}
    return await fetch_rows(session, OWN_PUNCHES_QUERY, parameters)


def _build_clock(employment: Employment, rows: Sequence[ResultRow | Punch]) -> ClockResponse:
    punches = [ClockPunch.model_validate(row) for row in rows]
    return ClockResponse(
        clock_mode=employment.clock_mode,
        timezone=employment.timezone.key,
        punches=sorted(punches, key=lambda punch: punch.punched_at),
    )
