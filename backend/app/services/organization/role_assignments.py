"""An employee's roles at one branch."""

from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, ForbiddenError
from app.models.organization import Employee, Role, RoleAssignment
from app.rules.audit import AuditAction
from app.services.audit import record_audit_entry
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.organization.employees import build_organization_filter, require_current_employee
from app.services.organization.events import publish_access_change
from app.services.organization.guards import Editor, begin_access_change, require_included_access
from app.services.queries import load_entities, load_entity


async def assign_roles(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, role_ids: list[UUID]
) -> None:
    """The change reaches only this branch, so the employee's access elsewhere does not matter."""
    editor = await begin_access_change(session, access)
    scope = build_organization_filter(access)
    employee = await load_entity(session, Employee, employee_id, scope, for_update=True)
    require_current_employee(employee)
    target_access = await load_access_by_branch(session, employee_id, access.now)
    if access.branch_id in target_access:
        require_included_access(editor, target_access[access.branch_id])
    if not role_ids and employee.home_branch_id == access.branch_id:
        raise ConflictError(
            ErrorCode.HOME_BRANCH_ROLE_REQUIRED,
            f"employee_id={employee_id} needs a role at home_branch_id={access.branch_id}",
            field="role_ids",
        )
    await store_roles(
        session, access, editor, employee, role_ids, AuditAction.EMPLOYEE_ROLES_CHANGED
    )


async def store_roles(
    session: AsyncSession,
    access: BranchAccess,
    editor: Editor,
    employee: Employee,
    role_ids: list[UUID],
    audit_action: AuditAction,
) -> None:
    """Replace the employee's roles at the caller's branch, if the caller may grant each."""
    roles = await load_entities(session, Role, role_ids, col(Role.brand_id) == access.brand_id)
    for role in roles.values():
        if not editor.includes_grant(access.branch_id, role):
            raise ForbiddenError(
                ErrorCode.PERMISSION_ESCALATION,
                f"role_id={role.id} holds access that employee_id={access.employee_id} lacks",
            )
    await session.exec(
        delete(RoleAssignment).where(
            col(RoleAssignment.employee_id) == employee.id,
            col(RoleAssignment.branch_id) == access.branch_id,
        )
    )
    session.add_all(
        RoleAssignment(employee_id=employee.id, branch_id=access.branch_id, role_id=role_id)
        for role_id in roles
    )
    role_names = [role.name for role in roles.values()]
    record_audit_entry(session, access, audit_action, employee.id, role_names=role_names)
    await publish_access_change(session, [access.branch_id, employee.home_branch_id], employee.id)
