"""Recording the outcome of all seats of a class at once."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.rules.appointment_status import OPEN_STATUSES, AppointmentStatus, validate_status_change
from app.schemas.classes import ClassCompletionRequest, ClassSessionDetail
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_changes
from app.services.classes.locks import lock_rosters
from app.services.classes.reads import get_class_session
from app.services.context import BranchAccess


async def complete_class_session(
    session: AsyncSession,
    access: BranchAccess,
    class_session_id: UUID,
    request: ClassCompletionRequest,
) -> ClassSessionDetail:
    """Seats that already have an outcome keep it, so a repeated request changes nothing."""
    roster = (await lock_rosters(session, access, [class_session_id]))[class_session_id]
    attended_ids = set(request.attended_seat_ids)
    if unknown_ids := attended_ids - {seat.id for seat in roster.seats}:
        raise NotFoundError("Seat", min(unknown_ids))

    open_seats = [seat for seat in roster.seats if seat.status in OPEN_STATUSES]
    for seat in open_seats:
        has_attended = seat.status == AppointmentStatus.CHECKED_IN or seat.id in attended_ids
        new_status = AppointmentStatus.COMPLETED if has_attended else AppointmentStatus.NO_SHOW
        validate_status_change(seat.status, new_status, seat.start_at, access.now)
        seat.status = new_status
        seat.version += 1
    await announce_changes(session, access, EventType.APPOINTMENT_STATUS_CHANGED, open_seats)
    return await get_class_session(session, access, class_session_id)
