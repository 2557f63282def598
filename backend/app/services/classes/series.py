"""Scheduling a class, once or weekly. A later week that conflicts is skipped."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.catalog import ServiceItem
from app.models.classes import ClassSession
from app.rules.availability import Booking
from app.rules.conflicts import assign_resource, find_conflict
from app.rules.copies import list_copy_start_times
from app.rules.notifications import NotificationKind
from app.rules.slots import build_booking
from app.schemas.classes import ClassSeriesResponse, ClassSessionCreateRequest
from app.services.appointments.booking import require_access_to_staff
from app.services.appointments.reservation import load_target_calendar, reserve_booking
from app.services.catalog.service_items import load_active_service
from app.services.classes.announcements import announce_to_coaches
from app.services.context import BranchAccess
from app.services.idempotency import claim_request


async def create_class_sessions(
    session: AsyncSession, access: BranchAccess, request: ClassSessionCreateRequest
) -> ClassSeriesResponse:
    require_access_to_staff(access, request.staff_id)
    claim = await claim_request(session, access.branch_id, request, access.now)
    later_start_times = list_copy_start_times(
        request.start_at, access.timezone, target_date=None, week_count=request.repeat_week_count
    )
    if not claim.is_repeat:
        service = await _load_class_service(session, access, request.service_id)
        first_booking, *later_bookings = (
            build_booking(service, request.staff_id, start_at, request.resource_id)
            for start_at in [request.start_at, *later_start_times]
        )
        bookings = [await reserve_booking(session, access, first_booking)]
        if later_bookings:
            bookings += await _reserve_free_weeks(session, access, later_bookings)
        await _store_series(session, access, claim.result_id, bookings, request.capacity)

    statement = select(ClassSession.start_at, ClassSession.id).where(
        ClassSession.series_id == claim.result_id
    )
    rows = (await session.exec(statement.order_by(col(ClassSession.start_at)))).all()
    return ClassSeriesResponse(
        created_ids=[class_session_id for _, class_session_id in rows],
        skipped_start_times=sorted(set(later_start_times) - {start_at for start_at, _ in rows}),
    )


async def _load_class_service(
    session: AsyncSession, access: BranchAccess, service_id: UUID
) -> ServiceItem:
    service = await load_active_service(session, access, service_id)
    if service.class_capacity is None:
        raise ConflictError(
            ErrorCode.SERVICE_IS_NOT_CLASS,
            f"service_id={service_id} has no class_capacity",
            name=service.name,
        )
    return service


async def _reserve_free_weeks(
    session: AsyncSession, access: BranchAccess, bookings: list[Booking]
) -> list[Booking]:
    """`bookings` lie a week apart, so they cannot conflict with each other."""
    calendar = await load_target_calendar(session, access, bookings, for_update=True)
    candidates = (assign_resource(calendar, booking) for booking in bookings)
    return [booking for booking in candidates if find_conflict(calendar, booking) is None]


async def _store_series(
    session: AsyncSession,
    access: BranchAccess,
    series_id: UUID,
    bookings: list[Booking],
    capacity: int,
) -> None:
    class_sessions = [
        ClassSession(
            branch_id=access.branch_id,
            series_id=series_id,
            capacity=capacity,
            service_id=booking.service_id,
            staff_id=booking.staff_id,
            resource_id=booking.resource_id,
            start_at=booking.interval.start,
            end_at=booking.interval.end,
            created_at=access.now,
        )
        for booking in bookings
    ]
    session.add_all(class_sessions)
    # One notification stands for the series.
    await announce_to_coaches(session, access, NotificationKind.CLASS_SCHEDULED, class_sessions[:1])
