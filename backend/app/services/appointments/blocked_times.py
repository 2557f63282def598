"""Time that a staff member keeps free of bookings. A coach reaches only their own."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, InvalidInputError
from app.models.availability import BlockedTime
from app.models.organization import Employee
from app.rules.intervals import Interval
from app.rules.period_limit import validate_period_duration
from app.rules.permissions import Permission
from app.schemas.availability import BlockedTimeCreateRequest, BlockedTimeRequest
from app.schemas.events import EventType
from app.schemas.organization import AffectedAppointmentsResponse
from app.services.appointments.affected import list_appointments_during
from app.services.appointments.scope import get_own_staff_id, require_access_to_staff
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.idempotency import claim_request
from app.services.organization.employees import build_branch_staff_filter
from app.services.queries import load_entity


async def create_blocked_time(
    session: AsyncSession, access: BranchAccess, request: BlockedTimeCreateRequest
) -> AffectedAppointmentsResponse:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if not claim.is_repeat:
        await _validate_request(session, access, request)
        values = request.model_dump(exclude={"idempotency_key"})
        session.add(BlockedTime(id=claim.result_id, branch_id=access.branch_id, **values))
        await _publish_change(session, access, claim.result_id, {request.staff_id})
    return await _list_blocked_appointments(session, access, request)


async def update_blocked_time(
    session: AsyncSession, access: BranchAccess, blocked_time_id: UUID, request: BlockedTimeRequest
) -> AffectedAppointmentsResponse:
    blocked_time = await _lock_blocked_time(session, access, blocked_time_id)
    await _validate_request(session, access, request)
    staff_ids = {blocked_time.staff_id, request.staff_id}
    blocked_time.sqlmodel_update(request)
    await _publish_change(session, access, blocked_time_id, staff_ids)
    return await _list_blocked_appointments(session, access, request)


async def remove_blocked_time(
    session: AsyncSession, access: BranchAccess, blocked_time_id: UUID
) -> None:
    blocked_time = await _lock_blocked_time(session, access, blocked_time_id)
    await session.delete(blocked_time)
    await _publish_change(session, access, blocked_time_id, {blocked_time.staff_id})


async def _lock_blocked_time(
    session: AsyncSession, access: BranchAccess, blocked_time_id: UUID
) -> BlockedTime:
    scope = col(BlockedTime.branch_id) == access.branch_id
    if own_staff_id := get_own_staff_id(access):
        scope &= col(BlockedTime.staff_id) == own_staff_id
    return await load_entity(session, BlockedTime, blocked_time_id, scope, for_update=True)


async def _validate_request(
    session: AsyncSession, access: BranchAccess, request: BlockedTimeRequest
) -> None:
    require_access_to_staff(access, request.staff_id)
    if request.end_at <= request.start_at:
        raise InvalidInputError(
            ErrorCode.PERIOD_END_BEFORE_START,
            f"end_at={request.end_at} is not after start_at={request.start_at}",
            field="end_at",
        )
    validate_period_duration(request.end_at - request.start_at, field="end_at")
    # With this lock, a concurrent booking is either refused or listed as affected.
    is_at_branch = build_branch_staff_filter(access.branch_id)
    await load_entity(session, Employee, request.staff_id, is_at_branch, for_update=True)


async def _publish_change(
    session: AsyncSession, access: BranchAccess, blocked_time_id: UUID, staff_ids: set[UUID]
) -> None:
    await publish_event(
        session,
        EventType.AVAILABILITY_CHANGED,
        access.branch_id,
        blocked_time_id,
        permission=Permission.APPOINTMENTS_ALL,
        employee_ids=staff_ids,
    )


async def _list_blocked_appointments(
    session: AsyncSession, access: BranchAccess, request: BlockedTimeRequest
) -> AffectedAppointmentsResponse:
    interval = Interval(request.start_at, request.end_at)
    return await list_appointments_during(session, access, interval, request.staff_id)
