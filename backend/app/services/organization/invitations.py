"""The email that tells someone that they can sign in to a branch."""

from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.auth import User
from app.models.organization import Branch, Brand, Employee, RoleAssignment
from app.models.outbox import OutboxKind
from app.rules.translation import get_text
from app.services.context import BranchAccess
from app.services.organization.employees import build_branch_staff_filter
from app.services.outbox import DeliveryAttempt, enqueue_entries
from app.services.queries import RowQuery, fetch_rows, load_entity
from app.services.rate_limits import RateLimit
from app.services.runtime import Runtime

INVITATIONS_PER_ADDRESS = RateLimit("invitations_per_address", 120, timedelta(hours=1))

INVITATION_QUERY: RowQuery = (
    select(
        col(User.email),
        col(Employee.name),
        col(Brand.language),
        col(Brand.name).label("brand_name"),
        col(Branch.name).label("branch_name"),
    )
    .join_from(Employee, User)
    .join(RoleAssignment, col(RoleAssignment.employee_id) == Employee.id)
    .join(Branch, col(Branch.id) == RoleAssignment.branch_id)
    .join(Brand, col(Brand.id) == Branch.brand_id)
    .where(col(User.id) == bindparam("user_id"), col(Branch.id) == bindparam("branch_id"))
    .where(col(User.email).is_not(None))
    .limit(1)
)


class InvitationPayload(BaseModel):
    user_id: UUID
    branch_id: UUID


async def enqueue_invitation(
    session: AsyncSession, access: BranchAccess, employee: Employee
) -> None:
    payload = InvitationPayload(user_id=employee.user_id, branch_id=access.branch_id)
    await enqueue_entries(session, OutboxKind.INVITATION, [payload])


async def resend_invitation(session: AsyncSession, access: BranchAccess, employee_id: UUID) -> None:
    is_at_branch = build_branch_staff_filter(access.branch_id)
    employee = await load_entity(session, Employee, employee_id, is_at_branch)
    await enqueue_invitation(session, access, employee)


async def deliver_invitation(runtime: Runtime, attempt: DeliveryAttempt) -> None:
    """Send nothing if the address was changed, or the role removed, after it was queued."""
    payload = InvitationPayload.model_validate(attempt.payload)
    async with runtime.session_factory.begin() as session:
        rows = await fetch_rows(session, INVITATION_QUERY, payload.model_dump())
    for row in rows:
        subject = get_text(row.language, "emails.invitation.subject", **row._asdict())
        body = get_text(row.language, "emails.invitation.body", **row._asdict())
        await runtime.adapters.email_sender.send(row.email, subject, body)
