from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, ScheduleAccess
from app.api.routing import create_branch_router
from app.schemas.copies import CopyOptions, CopyPreviewResponse, CopyRequest, CopyResponse
from app.schemas.events import Topic
from app.services.appointments import copies

router = create_branch_router(Topic.APPOINTMENTS, "/appointment-copies")


@router.get("/preview")
async def preview_copies(
    query: Annotated[CopyOptions, Query()], session: DatabaseSession, access: ScheduleAccess
) -> CopyPreviewResponse:
    return await copies.preview_copies(session, access, query)


@router.post("")
async def copy_appointments(
    body: CopyRequest, session: DatabaseSession, access: ScheduleAccess
) -> CopyResponse:
    return await copies.copy_appointments(session, access, body)
