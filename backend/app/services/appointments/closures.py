"""Dates on which a branch is closed. They are protected like its hours."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, InvalidInputError
from app.models.availability import BranchClosure
from app.rules.audit import AuditAction
from app.rules.local_time import get_date_range_interval
from app.rules.period_limit import validate_period_duration
from app.schemas.availability import ClosureCreateRequest, ClosureRequest, ClosureResponse
from app.schemas.events import EventType
from app.schemas.organization import AffectedAppointmentsResponse
from app.services.appointments.affected import list_appointments_during
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.idempotency import claim_request
from app.services.queries import fetch_models, get_response_columns, load_entity

CLOSURES_QUERY = (
    select(*get_response_columns(BranchClosure, ClosureResponse))
    .where(
        col(BranchClosure.branch_id) == bindparam("branch_id"),
        col(BranchClosure.last_date) >= bindparam("from_date"),
    )
    .order_by(col(BranchClosure.first_date), col(BranchClosure.id))
)


async def list_closures(
    session: AsyncSession, branch_id: UUID, from_date: date
) -> list[ClosureResponse]:
    """Return the closures that end on or after `from_date`."""
    parameters = {"branch_id": branch_id, "from_date": from_date}
    return await fetch_models(session, ClosureResponse, CLOSURES_QUERY, parameters)


async def create_closure(
    session: AsyncSession, access: BranchAccess, request: ClosureCreateRequest
) -> AffectedAppointmentsResponse:
    access.require_head_office_access()
    _validate_dates(request)
    claim = await claim_request(session, access.branch_id, request, access.now)
    if not claim.is_repeat:
        values = request.model_dump(exclude={"idempotency_key"})
        closure = BranchClosure(id=claim.result_id, branch_id=access.branch_id, **values)
        session.add(closure)
        await _record_change(session, access, AuditAction.CLOSURE_CREATED, closure)
    return await _list_closed_appointments(session, access, request)


async def update_closure(
    session: AsyncSession, access: BranchAccess, closure_id: UUID, request: ClosureRequest
) -> AffectedAppointmentsResponse:
    closure = await _lock_closure(session, access, closure_id)
    _validate_dates(request)
    closure.sqlmodel_update(request)
    await _record_change(session, access, AuditAction.CLOSURE_UPDATED, closure)
    return await _list_closed_appointments(session, access, request)


async def remove_closure(session: AsyncSession, access: BranchAccess, closure_id: UUID) -> None:
    closure = await _lock_closure(session, access, closure_id)
    await session.delete(closure)
    await _record_change(session, access, AuditAction.CLOSURE_REMOVED, closure)


async def _lock_closure(
    session: AsyncSession, access: BranchAccess, closure_id: UUID
) -> BranchClosure:
    access.require_head_office_access()
    scope = col(BranchClosure.branch_id) == access.branch_id
    return await load_entity(session, BranchClosure, closure_id, scope, for_update=True)


def _validate_dates(request: ClosureRequest) -> None:
    if request.last_date < request.first_date:
        raise InvalidInputError(
            ErrorCode.PERIOD_END_BEFORE_START,
            f"last_date={request.last_date} is before first_date={request.first_date}",
            field="last_date",
        )
    validate_period_duration(request.last_date - request.first_date, field="last_date")


async def _record_change(
    session: AsyncSession, access: BranchAccess, action: AuditAction, closure: BranchClosure
) -> None:
    details = closure.model_dump(exclude={"id", "branch_id"})
    record_audit_entry(session, access, action, closure.id, **details)
    await publish_event(session, EventType.AVAILABILITY_CHANGED, access.branch_id, closure.id)


async def _list_closed_appointments(
    session: AsyncSession, access: BranchAccess, request: ClosureRequest
) -> AffectedAppointmentsResponse:
    interval = get_date_range_interval(request.first_date, request.last_date, access.timezone)
    return await list_appointments_during(session, access, interval)
