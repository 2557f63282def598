from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.audit import AuditEntryResponse, AuditLogQuery
from app.schemas.common import Page
from app.schemas.employees import EmployeeOption
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.organization import audit_log

router = create_branch_router(Topic.EMPLOYEES, "/audit-log")

AuditLogAccess = Annotated[BranchAccess, require_permission(Permission.AUDIT_LOG_VIEW)]


@router.get("")
async def list_audit_entries(
    query: Annotated[AuditLogQuery, Query()], session: DatabaseSession, access: AuditLogAccess
) -> Page[AuditEntryResponse]:
    return await audit_log.list_audit_entries(session, access, query)


@router.get("/actors")
async def list_audit_actors(
    session: DatabaseSession, access: AuditLogAccess
) -> list[EmployeeOption]:
    return await audit_log.list_audit_actors(session, access)
