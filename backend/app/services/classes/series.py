"""Scheduling a class, once or weekly. A later week that conflicts is skipped."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.base import generate_id
from app.models.catalog import ServiceItem
from app.models.classes import ClassSession
from app.rules.availability import Booking
from app.rules.copies import list_copy_start_times
from app.rules.notifications import NotificationKind
from app.rules.slots import build_booking
from app.schemas.classes import ClassSeriesResponse, ClassSessionCreateRequest
from app.services.appointments.reservation import (
    reserve_weekly_bookings,
)
from app.services.appointments.scope import require_access_to_staff
from app.services.catalog.service_items import load_active_service
from app.services.classes.announcements import announce_to_coaches
from app.services.context import BranchAccess
from app.services.idempotency import claim_request
from app.services.inserts import insert_rows
from app.services.queries import fetch_rows

SERIES_QUERY = (
    select(ClassSession.start_at, ClassSession.id)
    .where(ClassSession.series_id == bindparam("series_id"))
    .order_by(col(ClassSession.start_at))
)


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
        candidates = [
            build_booking(service, request.staff_id, start_at, request.resource_id)
            for start_at in [request.start_at, *later_start_times]
        ]
        bookings = await reserve_weekly_bookings(session, access, candidates)
        await _store_series(session, access, claim.result_id, service, bookings, request.capacity)

    rows = await fetch_rows(session, SERIES_QUERY, {"series_id": claim.result_id})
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


async def _store_series(
    session: AsyncSession,
    access: BranchAccess,
    series_id: UUID,
    service: ServiceItem,
    bookings: list[Booking],
    capacity: int,
) -> None:
    rows: list[dict[str, Any]] = [
        {
            "id": generate_id(),
            "branch_id": access.branch_id,
            "series_id": series_id,
            "capacity": capacity,
            "service_id": booking.service_id,
            "staff_id": booking.staff_id,
            "resource_id": booking.resource_id,
            "start_at": booking.interval.start,
            "end_at": booking.interval.end,
            "created_at": access.now,
        }
        for booking in bookings
    ]
    await insert_rows(session, ClassSession, rows)
    # The series sends one notification, for its first session.
    first_session = ClassSession(**rows[0])
    await announce_to_coaches(
        session, access, NotificationKind.CLASS_SCHEDULED, [first_session], [service]
    )
