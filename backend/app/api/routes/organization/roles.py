from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.events import Topic
from app.schemas.roles import RoleRequest, RoleResponse
from app.services.context import BranchAccess
from app.services.organization import roles

router = create_branch_router(Topic.EMPLOYEES, "/roles")

RolesAccess = Annotated[BranchAccess, require_permission(Permission.ROLES_EDIT)]


@router.get("")
async def list_roles(session: DatabaseSession, access: MemberAccess) -> list[RoleResponse]:
    if Permission.ROLES_EDIT not in access.permissions:
        access.require_permission(Permission.EMPLOYEES_EDIT)
    return await roles.list_roles(session, access)


@router.post("")
async def create_role(
    body: RoleRequest, session: DatabaseSession, access: RolesAccess
) -> RoleResponse:
    return await roles.create_role(session, access, body)


@router.put("/{role_id}")
async def update_role(
    role_id: UUID, body: RoleRequest, session: DatabaseSession, access: RolesAccess
) -> RoleResponse:
    return await roles.update_role(session, access, role_id, body)


@router.delete("/{role_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_role(role_id: UUID, session: DatabaseSession, access: RolesAccess) -> None:
    await roles.delete_role(session, access, role_id)
