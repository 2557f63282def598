"""The class sessions that a visitor is offered."""

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.classes import ClassSession
from app.rules.local_time import get_day_interval, get_local_date
from app.schemas.classes import ClassSessionSummary
from app.schemas.visitors import (
    VisitorBookingRequest,
    VisitorClassSession,
    VisitorSlots,
    VisitorSlotsQuery,
)
from app.services.appointments.affected import build_staff_booking, list_conflicting_ids
from app.services.appointments.reads import build_start_filter
from app.services.appointments.reservation import load_target_calendar
from app.services.classes.locks import SESSION_LOCK_QUERY
from app.services.classes.reads import CLASS_SUMMARY_QUERY
from app.services.queries import fetch_models
from app.services.visitors.access import VisitorAccess


async def list_visitor_classes(
    session: AsyncSession, access: VisitorAccess, query: VisitorSlotsQuery
) -> VisitorSlots:
    is_requested = col(ClassSession.service_id) == query.service_id
    if query.staff_id is not None:
        is_requested &= col(ClassSession.staff_id) == query.staff_id
    day = get_day_interval(query.date, access.timezone)
    is_on_date = build_start_filter(day, ClassSession)
    if offered := await _list_offered_sessions(session, access, is_requested & is_on_date):
        return VisitorSlots(class_sessions=[_describe_session(summary) for summary in offered])

    is_later = col(ClassSession.start_at) >= day.end
    if offered := await _list_offered_sessions(session, access, is_requested & is_later):
        return VisitorSlots(next_open_date=get_local_date(offered[0].start_at, access.timezone))
    return VisitorSlots()


async def lock_offered_session(
    session: AsyncSession, access: VisitorAccess, request: VisitorBookingRequest
) -> ClassSession:
    """A session that has moved away from the `start_at` that the visitor saw is refused."""
    is_requested = (
        (col(ClassSession.id) == request.class_session_id)
        & (col(ClassSession.service_id) == request.service_id)
        & (col(ClassSession.start_at) == request.start_at)
    )
    class_session = (await session.exec(SESSION_LOCK_QUERY.where(is_requested))).first()
    if class_session is None or not await _list_offered_sessions(session, access, is_requested):
        raise ConflictError(
            ErrorCode.SLOT_UNAVAILABLE,
            f"class_session_id={request.class_session_id} is not offered at "
            f"start_at={request.start_at.isoformat()}",
        )
    return class_session


async def _list_offered_sessions(
    session: AsyncSession, access: VisitorAccess, condition: ColumnElement[bool]
) -> list[ClassSessionSummary]:
    """Omits a session whose time has become unavailable, as through leave or a closure."""
    window_end = get_day_interval(access.last_bookable_date, access.timezone).end
    statement = CLASS_SUMMARY_QUERY.where(
        col(ClassSession.branch_id) == access.branch_id,
        col(ClassSession.start_at) > access.now,
        col(ClassSession.start_at) < window_end,
        ~col(ClassSession.is_cancelled),
        condition,
    ).order_by(col(ClassSession.start_at), col(ClassSession.id))
    summaries = await fetch_models(session, ClassSessionSummary, statement)
    if not summaries:
        return []
    bookings = [build_staff_booking(summary) for summary in summaries]
    calendar = await load_target_calendar(session, access, bookings, for_update=False)
    conflicting_ids = list_conflicting_ids(calendar, summaries)
    return [summary for summary in summaries if summary.id not in conflicting_ids]


def _describe_session(summary: ClassSessionSummary) -> VisitorClassSession:
    return VisitorClassSession(
        id=summary.id,
        start_at=summary.start_at,
        staff_name=summary.staff_name,
        free_seat_count=summary.capacity - summary.booked_count,
    )
