from uuid import UUID

from app.api.dependencies import CancelAccess, DatabaseSession, ScheduleAccess
from app.api.routing import create_branch_router
from app.schemas.classes import (
    ClassCancellationRequest,
    ClassCompletionRequest,
    ClassSeriesResponse,
    ClassSessionCreateRequest,
    ClassSessionDetail,
    ClassSessionUpdateRequest,
    EnrollmentRequest,
)
from app.schemas.events import Topic
from app.services.classes import cancellation, completion, editing, enrollment, reads, series

router = create_branch_router(Topic.APPOINTMENTS, "/class-sessions")


@router.post("")
async def create_class_sessions(
    body: ClassSessionCreateRequest, session: DatabaseSession, access: ScheduleAccess
) -> ClassSeriesResponse:
    return await series.create_class_sessions(session, access, body)


@router.get("/{class_session_id}")
async def get_class_session(
    class_session_id: UUID, session: DatabaseSession, access: ScheduleAccess
) -> ClassSessionDetail:
    return await reads.get_class_session(session, access, class_session_id)


@router.put("/{class_session_id}")
async def update_class_session(
    class_session_id: UUID,
    body: ClassSessionUpdateRequest,
    session: DatabaseSession,
    access: ScheduleAccess,
) -> ClassSessionDetail:
    return await editing.update_class_session(session, access, class_session_id, body)


@router.post("/{class_session_id}/cancel")
async def cancel_class_session(
    class_session_id: UUID,
    body: ClassCancellationRequest,
    session: DatabaseSession,
    access: CancelAccess,
) -> ClassSessionDetail:
    return await cancellation.cancel_class_session(session, access, class_session_id, body)


@router.post("/{class_session_id}/complete")
async def complete_class_session(
    class_session_id: UUID,
    body: ClassCompletionRequest,
    session: DatabaseSession,
    access: ScheduleAccess,
) -> ClassSessionDetail:
    return await completion.complete_class_session(session, access, class_session_id, body)


@router.post("/{class_session_id}/enrollments")
async def enroll_customer(
    class_session_id: UUID,
    body: EnrollmentRequest,
    session: DatabaseSession,
    access: ScheduleAccess,
) -> ClassSessionDetail:
    return await enrollment.enroll_customer(session, access, class_session_id, body)
