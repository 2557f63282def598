from http import HTTPStatus
from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.events import Topic
from app.schemas.reassignments import ReassignmentOptions, ReassignmentQuery, ReassignmentRequest
from app.services.appointments import reassignment
from app.services.context import BranchAccess

router = create_branch_router(Topic.APPOINTMENTS, "/reassignments")

ReassignmentAccess = Annotated[
    BranchAccess, require_permission(Permission.APPOINTMENTS_ALL, Module.APPOINTMENTS)
]


@router.get("/options")
async def list_reassignment_options(
    query: Annotated[ReassignmentQuery, Query()],
    session: DatabaseSession,
    access: ReassignmentAccess,
) -> ReassignmentOptions:
    return await reassignment.list_reassignment_options(session, access, query)


@router.post("", status_code=HTTPStatus.NO_CONTENT)
async def reassign_appointments(
    body: ReassignmentRequest, session: DatabaseSession, access: ReassignmentAccess
) -> None:
    await reassignment.apply_reassignments(session, access, body.reassignments)
