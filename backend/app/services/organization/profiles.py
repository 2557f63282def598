"""An employee's name, number and email address."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode, ForbiddenError
from app.models.auth import User
from app.models.organization import Employee
from app.models.payroll import PayTerms
from app.rules.audit import AuditAction
from app.rules.permissions import Permission
from app.schemas.employees import EmployeeDetail, EmployeeNameRequest, EmployeeUpdateRequest
from app.services.audit import apply_audited_update, record_audit_entry
from app.services.auth.users import get_or_create_user_id
from app.services.context import BranchAccess
from app.services.organization.employee_detail import get_employee
from app.services.organization.employees import build_organization_filter, load_editable_employee
from app.services.organization.events import publish_employee_change
from app.services.organization.guards import Editor, begin_access_change
from app.services.organization.invitations import enqueue_invitation
from app.services.queries import has_matching_row


async def update_employee(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, request: EmployeeUpdateRequest
) -> EmployeeDetail:
    editor = await begin_access_change(session, access)
    employee = await load_editable_employee(session, access, editor, employee_id)
    user = await session.get_one(User, employee.user_id)
    values = request.model_dump(exclude={"email"})
    previous_values = {**employee.model_dump(include=set(values)), "email": user.email}

    if request.employee_number != employee.employee_number:
        await _require_unused_number(session, access, request.employee_number)
    if request.email != user.email:
        await _require_changeable_email(session, editor, employee, user)
        await _change_email(session, access, employee, request.email)
    employee.sqlmodel_update(values)

    record_audit_entry(
        session,
        access,
        AuditAction.EMPLOYEE_UPDATED,
        employee_id,
        before=previous_values,
        after=request,
    )
    await publish_employee_change(session, employee)
    return await get_employee(session, access, employee_id)


async def update_own_name(
    session: AsyncSession, access: BranchAccess, request: EmployeeNameRequest
) -> None:
    employee = await session.get_one(Employee, access.employee_id)
    apply_audited_update(session, access, AuditAction.EMPLOYEE_UPDATED, employee, request)
    await publish_employee_change(session, employee)


async def _require_unused_number(
    session: AsyncSession, access: BranchAccess, employee_number: str
) -> None:
    has_number = col(Employee.employee_number) == employee_number
    if await has_matching_row(session, build_organization_filter(access), has_number):
        raise ConflictError(
            ErrorCode.EMPLOYEE_NUMBER_TAKEN,
            f"employee_number={employee_number!r} is in use",
            field="employee_number",
        )


async def _require_changeable_email(
    session: AsyncSession, editor: Editor, employee: Employee, user: User
) -> None:
    if user.first_signed_in_at is not None:
        raise ConflictError(
            ErrorCode.EMPLOYEE_EMAIL_LOCKED,
            f"user_id={user.id} has already signed in",
            field="email",
        )
    # The caller could enter an address of their own, sign in with it and read the payslip.
    has_pay_terms = await has_matching_row(session, col(PayTerms.employee_id) == employee.id)
    if has_pay_terms and not editor.has_permission(
        employee.home_branch_id, Permission.SALARIES_MANAGE
    ):
        raise ForbiddenError(
            ErrorCode.PERMISSION_ESCALATION,
            f"employee_id={employee.id} has pay terms that the caller may not read",
            field="email",
        )


async def _change_email(
    session: AsyncSession, access: BranchAccess, employee: Employee, email: str
) -> None:
    """Link the employee to another user, since other organizations may have invited this one."""
    user_id = await get_or_create_user_id(session, email, access.now)
    if await has_matching_row(
        session, build_organization_filter(access), col(Employee.user_id) == user_id
    ):
        raise ConflictError(
            ErrorCode.EMPLOYEE_EMAIL_TAKEN,
            f"user_id={user_id} is already an employee",
            field="email",
        )
    employee.user_id = user_id
    await enqueue_invitation(session, access, employee)
