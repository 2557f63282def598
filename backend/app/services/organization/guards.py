"""The guards that stop an employee from granting or gaining access that they do not hold."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError
from app.models.organization import Employee, Organization
from app.rules.permissions import Permission
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess


class Grant(Protocol):
    """A role, or what an employee holds at one branch."""

    @property
    def permissions(self) -> Collection[str]: ...

    @property
    def report_groups(self) -> Collection[str]: ...


@dataclass(frozen=True)
class Editor:
    """The caller's access at each of their branches, for changes that reach beyond one."""

    access_by_branch: dict[UUID, BranchAccess]

    def has_permission(self, branch_id: UUID, permission: Permission) -> bool:
        access = self.access_by_branch.get(branch_id)
        return access is not None and permission in access.permissions

    def includes_grant(self, branch_id: UUID, grant: Grant) -> bool:
        access = self.access_by_branch.get(branch_id)
        return (
            access is not None
            and access.permissions.issuperset(grant.permissions)
            and access.report_groups.issuperset(grant.report_groups)
        )

    def includes_access(self, other: BranchAccess) -> bool:
        """Being the default merchant counts as access that no role includes."""
        if not self.includes_grant(other.branch_id, other):
            return False
        own_access = self.access_by_branch[other.branch_id]
        return own_access.is_default_merchant or not other.is_default_merchant

    def require_home_branch_permission(self, employee: Employee, permission: Permission) -> None:
        if not self.has_permission(employee.home_branch_id, permission):
            raise ForbiddenError(
                ErrorCode.PERMISSION_DENIED,
                f"permission={permission} is required at home_branch_id={employee.home_branch_id}",
            )


async def load_editor(session: AsyncSession, access: BranchAccess) -> Editor:
    return Editor(await load_access_by_branch(session, access.employee_id, access.now))


async def lock_organization(session: AsyncSession, organization_id: UUID) -> None:
    await session.get_one(Organization, organization_id, with_for_update={"key_share": True})


async def begin_access_change(session: AsyncSession, access: BranchAccess) -> Editor:
    """Call before any other lock. Changes of access run one at a time in an organization.

    Otherwise widening a role and assigning it at another branch could each pass their check.
    """
    await lock_organization(session, access.organization_id)
    return await load_editor(session, access)


def require_included_access(editor: Editor, target: BranchAccess) -> None:
    if not editor.includes_access(target):
        raise ForbiddenError(
            ErrorCode.DEFAULT_MERCHANT_REQUIRED
            if target.is_default_merchant
            else ErrorCode.PERMISSION_ESCALATION,
            f"employee_id={target.employee_id} holds access at branch_id={target.branch_id} "
            "that the caller lacks",
        )


async def require_editable_employee(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> None:
    """Refuse if the employee holds any access, at any branch, that the caller lacks there."""
    editor = await load_editor(session, access)
    await require_included_employee(session, editor, employee_id, access.now)


async def require_included_employee(
    session: AsyncSession, editor: Editor, employee_id: UUID, now: datetime
) -> None:
    """`require_editable_employee` for a caller whose `editor` is already loaded."""
    for target in (await load_access_by_branch(session, employee_id, now)).values():
        require_included_access(editor, target)
