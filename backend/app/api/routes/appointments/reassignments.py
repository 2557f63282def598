from http import HTTPStatus
from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.events import Topic
from app.schemas.leave_reassignments import (
    LeaveReassignmentPreview,
    LeaveReassignmentQuery,
    LeaveReassignmentRequest,
)
from app.schemas.reassignments import ReassignmentOptions, ReassignmentQuery, ReassignmentRequest
from app.services.appointments import reassignment, reassignment_options
from app.services.attendance import leave_reassignments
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
    return await reassignment_options.list_reassignment_options(session, access, query)


@router.post("", status_code=HTTPStatus.NO_CONTENT)
async def reassign_appointments(
    body: ReassignmentRequest, session: DatabaseSession, access: ReassignmentAccess
) -> None:
    await reassignment.apply_reassignments(session, access, body.reassignments)


@router.get("/leave")
async def preview_leave_reassignment(
    query: Annotated[LeaveReassignmentQuery, Query()],
    session: DatabaseSession,
    access: ReassignmentAccess,
) -> LeaveReassignmentPreview:
    return await leave_reassignments.preview_leave_reassignment(session, access, query)


@router.post("/leave", status_code=HTTPStatus.NO_CONTENT)
async def apply_leave_reassignment(
    body: LeaveReassignmentRequest, session: DatabaseSession, access: ReassignmentAccess
) -> None:
    """`leave_type_id` requires `requests_approve`, and `customer_message` `messages_send`."""
    await leave_reassignments.apply_leave_reassignment(session, access, body)
