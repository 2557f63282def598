"""A brand's roles. A change to a role reaches every branch where it is assigned."""

from uuid import UUID

from sqlalchemy import distinct, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, ForbiddenError
from app.models.organization import Brand, Role, RoleAssignment
from app.rules.audit import AuditAction
from app.rules.default_roles import DEFAULT_ROLES
from app.rules.permissions import Permission
from app.rules.translation import get_text
from app.schemas.roles import RoleRequest, RoleResponse
from app.services.audit import apply_audited_update, record_audit_entry
from app.services.context import BranchAccess
from app.services.organization.events import publish_brand_change
from app.services.organization.guards import Editor, Grant, begin_access_change, load_editor
from app.services.queries import (
    ResultRow,
    fetch_rows,
    get_response_columns,
    has_matching_row,
    load_entity,
)

ROLES_QUERY = (
    select(
        *get_response_columns(Role, RoleResponse),
        func.count(distinct(col(RoleAssignment.employee_id))).label("employee_count"),
        func.array_remove(func.array_agg(distinct(col(RoleAssignment.branch_id))), None).label(
            "branch_ids"
        ),
    )
    .outerjoin_from(Role, RoleAssignment)
    .group_by(col(Role.id))
    .order_by(col(Role.id))
)


def build_default_roles(brand: Brand) -> list[Role]:
    return [
        Role(
            brand_id=brand.id,
            name=get_text(brand.language, template.name_key),
            permissions=list(template.permissions),
            report_groups=list(template.report_groups),
        )
        for template in DEFAULT_ROLES
    ]


async def list_roles(session: AsyncSession, access: BranchAccess) -> list[RoleResponse]:
    editor = await load_editor(session, access)
    rows = await fetch_rows(session, ROLES_QUERY.where(col(Role.brand_id) == access.brand_id))
    return [_build_response(editor, access, row) for row in rows]


async def create_role(
    session: AsyncSession, access: BranchAccess, request: RoleRequest
) -> RoleResponse:
    editor = await begin_access_change(session, access)
    _require_editable_role(editor, [access.branch_id], request)
    role = Role(brand_id=access.brand_id, **request.model_dump())
    await _require_unused_name(session, role, request.name)
    session.add(role)
    record_audit_entry(session, access, AuditAction.ROLE_CREATED, role.id, **request.model_dump())
    await publish_brand_change(session, access.brand_id)
    return _build_response(editor, access, await _fetch_role_row(session, role.id))


async def update_role(
    session: AsyncSession, access: BranchAccess, role_id: UUID, request: RoleRequest
) -> RoleResponse:
    editor = await begin_access_change(session, access)
    role = await load_entity(session, Role, role_id, col(Role.brand_id) == access.brand_id)
    affected_branch_ids = [access.branch_id, *(await _fetch_role_row(session, role_id)).branch_ids]
    _require_editable_role(editor, affected_branch_ids, role)
    _require_editable_role(editor, affected_branch_ids, request)
    await _require_unused_name(session, role, request.name)

    apply_audited_update(session, access, AuditAction.ROLE_UPDATED, role, request)
    await publish_brand_change(session, access.brand_id)
    return _build_response(editor, access, await _fetch_role_row(session, role_id))


async def delete_role(session: AsyncSession, access: BranchAccess, role_id: UUID) -> None:
    editor = await begin_access_change(session, access)
    role = await load_entity(session, Role, role_id, col(Role.brand_id) == access.brand_id)
    _require_editable_role(editor, [access.branch_id], role)
    if await has_matching_row(session, col(RoleAssignment.role_id) == role_id):
        raise ConflictError(ErrorCode.ROLE_IN_USE, f"role_id={role_id} is assigned to an employee")
    await session.delete(role)
    record_audit_entry(session, access, AuditAction.ROLE_DELETED, role_id, name=role.name)
    await publish_brand_change(session, access.brand_id)


async def _fetch_role_row(session: AsyncSession, role_id: UUID) -> ResultRow:
    [row] = await fetch_rows(session, ROLES_QUERY.where(col(Role.id) == role_id))
    return row


def _build_response(editor: Editor, access: BranchAccess, row: ResultRow) -> RoleResponse:
    return RoleResponse(
        **row._asdict(),
        is_grantable=editor.includes_grant(access.branch_id, row),
        is_editable=_can_edit_role(editor, [access.branch_id, *row.branch_ids], row),
    )


def _can_edit_role(editor: Editor, branch_ids: list[UUID], role: Grant) -> bool:
    return all(
        editor.has_permission(branch_id, Permission.ROLES_EDIT)
        and editor.includes_grant(branch_id, role)
        for branch_id in branch_ids
    )


def _require_editable_role(editor: Editor, branch_ids: list[UUID], role: Grant) -> None:
    if not _can_edit_role(editor, branch_ids, role):
        raise ForbiddenError(
            ErrorCode.PERMISSION_ESCALATION,
            f"the caller lacks roles_edit or the role's access at one of branch_ids={branch_ids}",
        )


async def _require_unused_name(session: AsyncSession, role: Role, name: str) -> None:
    if await has_matching_row(
        session,
        col(Role.brand_id) == role.brand_id,
        col(Role.id) != role.id,
        func.lower(Role.name) == func.lower(name),
    ):
        raise ConflictError(
            ErrorCode.ROLE_NAME_TAKEN,
            f"brand_id={role.brand_id} has a role with name={name!r}",
            field="name",
        )
