"""The one way in which any area notifies staff."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.auth import UserSession
from app.models.base import generate_id
from app.models.notifications import DeviceToken, Notification
from app.models.organization import Branch, Employee
from app.models.outbox import OutboxKind
from app.rules.notifications import KIND_REQUIREMENTS, NotificationKind, NotificationParams
from app.rules.permissions import EmployeeStatus, Permission, ReportGroup
from app.schemas.events import EventType
from app.schemas.notifications import NotificationLink
from app.services.auth.access import GRANTS_QUERY, build_branch_access
from app.services.context import BranchAccess, BranchContext
from app.services.events import publish_event
from app.services.inserts import insert_rows
from app.services.notifications.push import PushPayload
from app.services.outbox import enqueue_entries
from app.services.queries import ResultRow, fetch_rows

DEVICE_TOKEN_IDS_QUERY = (
    select(func.array_agg(col(DeviceToken.id)))
    .join_from(DeviceToken, UserSession)
    .where(
        col(DeviceToken.employee_id) == Employee.id, col(UserSession.expires_at) > bindparam("now")
    )
)
MEMBERS_QUERY = GRANTS_QUERY.add_columns(DEVICE_TOKEN_IDS_QUERY.label("device_token_ids")).where(
    col(Branch.id) == bindparam("branch_id"), col(Employee.status) == EmployeeStatus.ACTIVE
)
NAMED_MEMBERS_QUERY = MEMBERS_QUERY.where(col(Employee.id).in_(bindparam("employee_ids")))


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """A notification for `employee_ids` and for the holders of `permission`.

    Set `customer_id` whenever `params` hold a customer's details.
    """

    kind: NotificationKind
    params: NotificationParams
    link: NotificationLink
    employee_ids: Collection[UUID] = ()
    permission: Permission | ReportGroup | None = None
    customer_id: UUID | None = None


@dataclass(frozen=True)
class BranchMember:
    access: BranchAccess
    device_token_ids: list[UUID]


async def send_notifications(
    session: AsyncSession, context: BranchContext, drafts: list[NotificationDraft]
) -> None:
    """Write inbox rows and queue their pushes, in the caller's transaction.

    The actor, anyone without a role at the branch, and kinds of a disabled module are left out.
    The number of statements depends on neither drafts nor recipients.
    """
    members = await _load_candidates(session, context, drafts)
    deliveries = [
        (member, _build_notification_row(draft, member.access))
        for draft in drafts
        for member in members
        if _is_recipient(draft, member.access)
    ]
    if not deliveries:
        return

    await insert_rows(session, Notification, [row for _, row in deliveries])
    recipient_ids = {member.access.employee_id for member, _ in deliveries}
    await publish_event(
        session, EventType.NOTIFICATION_CREATED, context.branch_id, employee_ids=recipient_ids
    )
    payloads = [
        PushPayload(notification_id=row["id"], device_token_id=device_token_id)
        for member, row in deliveries
        for device_token_id in member.device_token_ids
    ]
    await enqueue_entries(session, OutboxKind.PUSH, payloads)


async def _load_candidates(
    session: AsyncSession, context: BranchContext, drafts: list[NotificationDraft]
) -> list[BranchMember]:
    named_ids = {employee_id for draft in drafts for employee_id in draft.employee_ids}
    parameters = {"branch_id": context.branch_id, "now": context.now, "employee_ids": [*named_ids]}
    if any(draft.permission for draft in drafts):
        grants = await fetch_rows(session, MEMBERS_QUERY, parameters)
    elif named_ids:
        grants = await fetch_rows(session, NAMED_MEMBERS_QUERY, parameters)
    else:
        return []

    grants_by_employee: dict[UUID, list[ResultRow]] = {}
    for grant in grants:
        grants_by_employee.setdefault(grant.employee_id, []).append(grant)
    return [
        BranchMember(build_branch_access(rows, context.now), rows[0].device_token_ids or [])
        for employee_id, rows in grants_by_employee.items()
        if employee_id != context.actor_id
    ]


def _is_recipient(draft: NotificationDraft, access: BranchAccess) -> bool:
    module, required_permission = KIND_REQUIREMENTS[draft.kind]
    if module not in access.modules:
        return False
    if required_permission is not None and required_permission not in access.permissions:
        return False
    return (
        access.employee_id in draft.employee_ids
        or draft.permission in access.permissions | access.report_groups
    )


def _build_notification_row(draft: NotificationDraft, recipient: BranchAccess) -> dict[str, Any]:
    return {
        "id": generate_id(),
        "user_id": recipient.user_id,
        "employee_id": recipient.employee_id,
        "branch_id": recipient.branch_id,
        "kind": draft.kind,
        "params": draft.params,
        "link": draft.link.model_dump(mode="json"),
        "customer_id": draft.customer_id,
        "created_at": recipient.now,
    }
