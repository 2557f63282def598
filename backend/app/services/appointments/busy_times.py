"""One query for everything that occupies a branch, its staff or its resources."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    text,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSTZMULTIRANGE, Range
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.sqltypes import UTCDateTime

from app.models.appointments import Appointment
from app.models.attendance import AttendanceRequest
from app.models.availability import BlockedTime, BranchClosure
from app.models.classes import ClassSession
from app.rules.appointment_status import RELEASED_STATUSES
from app.rules.attendance_requests import RequestStatus
from app.rules.availability import BusyKind
from app.rules.intervals import Interval
from app.services.appointments.reads import IS_INDIVIDUAL
from app.services.appointments.scope import ScheduledModel
from app.services.context import BranchContext
from app.services.queries import ResultRow, RowQuery, fetch_rows

Expression = ColumnElement[Any] | Mapped[Any]

BRANCH_ID = bindparam("branch_id", type_=Uuid)
STAFF_IDS = bindparam("staff_ids", type_=ARRAY(Uuid))
TIMEZONE = bindparam("timezone", type_=Text)
# Untyped, because a cast at each use would make `BUSY_TIMES_QUERY` longer than 4,096 bytes, above
# which psycopg parses a statement again on every execution.
RANGE_START = text(":range_start")
RANGE_END = text(":range_end")
EARLIEST_START = text(":earliest_start")
NO_ID = literal_column("NULL::UUID", Uuid)
NO_REASON = literal_column("''", Text)

# No appointment is longer, so the index scan on start_at can begin this far before the range.
MAX_APPOINTMENT_DURATION = timedelta(hours=25)


def _select_busy_times(
    kind: BusyKind,
    start_at: Expression,
    end_at: Expression,
    *,
    staff_id: Expression = NO_ID,
    resource_id: Expression = NO_ID,
    record_id: Expression = NO_ID,
    reason: Expression = NO_REASON,
) -> RowQuery:
    return select(
        literal_column(f"'{kind}'", Text).label("kind"),
        start_at.label("start_at"),
        end_at.label("end_at"),
        staff_id.label("staff_id"),
        resource_id.label("resource_id"),
        record_id.label("record_id"),
        reason.label("reason"),
    ).where(start_at < RANGE_END, end_at > RANGE_START)


def _build_local_midnight(local_date: Expression) -> ColumnElement[datetime]:
    return func.timezone(TIMEZONE, cast(local_date, DateTime), type_=UTCDateTime)


# A seat occupies nothing, because its class session does.
OCCUPANCY_FILTERS: dict[ScheduledModel, list[ColumnElement[bool]]] = {
    Appointment: [
        col(Appointment.start_at) > EARLIEST_START,
        IS_INDIVIDUAL,
        *(col(Appointment.status) != status for status in RELEASED_STATUSES),
    ],
    ClassSession: [
        col(ClassSession.start_at) > EARLIEST_START,
        ~col(ClassSession.is_cancelled),
    ],
}

BRANCH_BOOKING_SOURCES = [
    _select_busy_times(
        BusyKind.APPOINTMENT,
        col(model.start_at),
        col(model.end_at),
        staff_id=col(model.staff_id),
        resource_id=col(model.resource_id),
        record_id=col(model.id),
    ).where(col(model.branch_id) == BRANCH_ID, *filters)
    for model, filters in OCCUPANCY_FILTERS.items()
]

OTHER_BRANCH_BOOKING_SOURCES = [
    _select_busy_times(
        BusyKind.OTHER_BRANCH_APPOINTMENT,
        col(model.start_at),
        col(model.end_at),
        staff_id=col(model.staff_id),
    ).where(col(model.staff_id) == any_(STAFF_IDS), col(model.branch_id) != BRANCH_ID, *filters)
    for model, filters in OCCUPANCY_FILTERS.items()
]

UNAVAILABLE_TIME_SOURCES = (
    *OTHER_BRANCH_BOOKING_SOURCES,
    _select_busy_times(
        BusyKind.BLOCKED_TIME,
        col(BlockedTime.start_at),
        col(BlockedTime.end_at),
        staff_id=col(BlockedTime.staff_id),
        record_id=col(BlockedTime.id),
        reason=col(BlockedTime.reason),
    ).where(col(BlockedTime.branch_id) == BRANCH_ID, col(BlockedTime.staff_id) == any_(STAFF_IDS)),
    # Only leave has `start_at`. Its type and reason are private, so neither is selected.
    _select_busy_times(
        BusyKind.LEAVE,
        col(AttendanceRequest.start_at),
        col(AttendanceRequest.end_at),
        staff_id=col(AttendanceRequest.employee_id),
    ).where(
        col(AttendanceRequest.employee_id) == any_(STAFF_IDS),
        col(AttendanceRequest.status) == RequestStatus.APPROVED,
    ),
    _select_busy_times(
        BusyKind.BRANCH_CLOSURE,
        _build_local_midnight(col(BranchClosure.first_date)),
        _build_local_midnight(col(BranchClosure.last_date) + 1),
        record_id=col(BranchClosure.id),
        reason=col(BranchClosure.reason),
    ).where(col(BranchClosure.branch_id) == BRANCH_ID),
)

UNAVAILABLE_TIMES_QUERY = union_all(*UNAVAILABLE_TIME_SOURCES)
BUSY_TIMES_QUERY = union_all(*BRANCH_BOOKING_SOURCES, *UNAVAILABLE_TIME_SOURCES)

BUSY_TIMES = BUSY_TIMES_QUERY.subquery("busy")
OVERLAPPING_TIMES_QUERY = select(
    *BUSY_TIMES.c["kind", "start_at", "end_at", "staff_id", "resource_id"]
).where(
    func.tstzrange(BUSY_TIMES.c.start_at, BUSY_TIMES.c.end_at).bool_op("&&")(
        bindparam("ranges", type_=TSTZMULTIRANGE)
    ),
    # The bookings of other staff matter only if they hold a resource.
    (BUSY_TIMES.c.staff_id == any_(STAFF_IDS)).is_not(False)
    | BUSY_TIMES.c.resource_id.is_not(None),
)


async def fetch_busy_times(
    session: AsyncSession,
    context: BranchContext,
    query: Executable,
    interval: Interval,
    staff_ids: list[UUID],
) -> Sequence[ResultRow]:
    """Run `BUSY_TIMES_QUERY`, or `UNAVAILABLE_TIMES_QUERY` to omit the branch's bookings."""
    return await fetch_rows(session, query, _build_parameters(context, interval, staff_ids))


async def fetch_overlapping_times(
    session: AsyncSession, context: BranchContext, intervals: list[Interval], staff_ids: list[UUID]
) -> Sequence[ResultRow]:
    """Return the rows of `BUSY_TIMES_QUERY` that can conflict with one of `intervals`."""
    span = Interval(
        min(interval.start for interval in intervals), max(interval.end for interval in intervals)
    )
    ranges = [Range(interval.start, interval.end) for interval in set(intervals)]
    parameters = _build_parameters(context, span, staff_ids) | {"ranges": ranges}
    return await fetch_rows(session, OVERLAPPING_TIMES_QUERY, parameters)


def _build_parameters(
    context: BranchContext, interval: Interval, staff_ids: list[UUID]
) -> dict[str, object]:
    return {
        "branch_id": context.branch_id,
        "staff_ids": staff_ids,
        "timezone": context.timezone.key,
        "range_start": interval.start,
        "range_end": interval.end,
        "earliest_start": interval.start.astimezone(UTC) - MAX_APPOINTMENT_DURATION,
    }
