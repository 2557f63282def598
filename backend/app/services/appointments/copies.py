"""Copying appointments to a date or weekly. A copy that conflicts is skipped."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, NotFoundError
from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.rules.availability import Booking, BranchCalendar
from app.rules.conflicts import Conflict, assign_resource, find_conflict
from app.rules.copies import list_copy_start_times
from app.rules.slots import build_booking
from app.schemas.appointments import AppointmentSummary
from app.schemas.catalog import ServiceResponse
from app.schemas.copies import (
    CopyOptions,
    CopyPreviewResponse,
    CopyRequest,
    CopyResponse,
    CopyTarget,
    PlannedCopy,
)
from app.schemas.events import EventType
from app.schemas.schedule import describe_conflict
from app.services.appointments.announcements import announce_changes
from app.services.appointments.reads import SUMMARIES_BY_ID_QUERY, load_summaries
from app.services.appointments.reservation import (
    build_appointment_row,
    load_target_calendar,
)
from app.services.appointments.scope import build_bound_scope, get_scope_parameters
from app.services.context import BranchAccess
from app.services.customers.scope import load_customers
from app.services.idempotency import claim_request
from app.services.inserts import insert_rows
from app.services.queries import bind_any_id, fetch_models, get_response_columns

SOURCES_QUERY = SUMMARIES_BY_ID_QUERY.add_columns(col(Appointment.notes)).where(
    build_bound_scope(Appointment)
)
SERVICES_QUERY = select(*get_response_columns(ServiceItem, ServiceResponse)).where(
    col(ServiceItem.id) == bind_any_id("ids")
)


class CopySource(AppointmentSummary):
    notes: str


@dataclass
class CopyCandidate:
    source: CopySource
    service: ServiceResponse
    booking: Booking
    conflict: Conflict | None = None


async def preview_copies(
    session: AsyncSession, access: BranchAccess, options: CopyOptions
) -> CopyPreviewResponse:
    candidates = await _list_candidates(session, access, options)
    bookings = [candidate.booking for candidate in candidates]
    calendar = await load_target_calendar(session, access, bookings, for_update=False)
    _mark_conflicts(calendar, candidates)
    sources = {candidate.source.id: candidate.source for candidate in candidates}
    return CopyPreviewResponse(
        sources=list(sources.values()),
        copies=[
            PlannedCopy(
                source_id=candidate.source.id,
                start_at=candidate.booking.interval.start,
                conflict=describe_conflict(candidate.conflict, access.timezone),
            )
            for candidate in candidates
        ],
    )


async def copy_appointments(
    session: AsyncSession, access: BranchAccess, request: CopyRequest
) -> CopyResponse:
    claim = await claim_request(session, access.branch_id, request, access.now)
    # The ids count up from `result_id`, so a repeat can tell which copies the first request stored.
    candidates_by_id = {
        UUID(int=claim.result_id.int + index): candidate
        for index, candidate in enumerate(await _list_candidates(session, access, request))
    }
    if claim.is_repeat:
        is_copy = col(Appointment.id).in_(list(candidates_by_id))
        created_ids = set(await session.exec(select(Appointment.id).where(is_copy)))
    else:
        created_ids = await _create_copies(session, access, candidates_by_id)
    return CopyResponse(
        created_count=len(created_ids),
        skipped_copies=[
            CopyTarget(source_id=candidate.source.id, start_at=candidate.booking.interval.start)
            for copy_id, candidate in candidates_by_id.items()
            if copy_id not in created_ids
        ],
    )


async def _list_candidates(
    session: AsyncSession, access: BranchAccess, options: CopyOptions
) -> list[CopyCandidate]:
    sources = await _load_sources(session, access, options.appointment_ids)
    parameters = {"ids": list({source.service_id for source in sources})}
    services = {
        service.id: service
        for service in await fetch_models(session, ServiceResponse, SERVICES_QUERY, parameters)
    }

    candidates = []
    for source in sources:
        service = services[source.service_id]
        start_times = list_copy_start_times(
            source.start_at,
            access.timezone,
            target_date=options.target_date,
            week_count=options.week_count,
        )
        for start_at in start_times:
            booking = build_booking(service, source.staff_id, start_at, source.resource_id)
            candidates.append(CopyCandidate(source, service, booking))
    return candidates


async def _load_sources(
    session: AsyncSession, access: BranchAccess, appointment_ids: Collection[UUID]
) -> list[CopySource]:
    parameters = get_scope_parameters(access) | {"ids": list(appointment_ids)}
    sources = await fetch_models(session, CopySource, SOURCES_QUERY, parameters)
    if missing_ids := set(appointment_ids) - {source.id for source in sources}:
        raise NotFoundError("Appointment", min(missing_ids))
    return sources


def _mark_conflicts(calendar: BranchCalendar, candidates: list[CopyCandidate]) -> None:
    """Set each candidate's `conflict`. One without a conflict occupies its time for the rest."""
    for candidate in candidates:
        if candidate.service.is_archived:
            candidate.conflict = Conflict(ErrorCode.SERVICE_ARCHIVED, candidate.service.name)
            continue
        if candidate.source.class_session_id or candidate.service.class_capacity:
            candidate.conflict = Conflict(ErrorCode.SERVICE_IS_CLASS, candidate.service.name)
            continue
        candidate.booking = assign_resource(calendar, candidate.booking)
        candidate.conflict = find_conflict(calendar, candidate.booking)
        if candidate.conflict is None:
            calendar.add_booking(candidate.booking)


async def _create_copies(
    session: AsyncSession, access: BranchAccess, candidates_by_id: dict[UUID, CopyCandidate]
) -> set[UUID]:
    """Store the candidates that have no conflict, and return their ids."""
    candidates = list(candidates_by_id.values())
    customer_ids = {candidate.source.customer_id for candidate in candidates}
    await load_customers(session, access, customer_ids)
    bookings = [candidate.booking for candidate in candidates]
    calendar = await load_target_calendar(session, access, bookings, for_update=True)
    _mark_conflicts(calendar, candidates)
    rows_by_id = {
        copy_id: _build_copy_row(access, copy_id, candidate)
        for copy_id, candidate in candidates_by_id.items()
        if candidate.conflict is None
    }
    await insert_rows(session, Appointment, list(rows_by_id.values()))
    copies = await load_summaries(session, list(rows_by_id))
    await announce_changes(session, access, EventType.APPOINTMENT_CREATED, copies)
    return set(rows_by_id)


def _build_copy_row(
    access: BranchAccess, copy_id: UUID, candidate: CopyCandidate
) -> dict[str, object]:
    source, price = candidate.source, candidate.service.price
    row = build_appointment_row(access, candidate.booking, price, source.customer_id)
    return row | {"id": copy_id, "notes": source.notes}
