from uuid import uuid4

from sqlmodel import delete, func, update

from app.jobs.outbox import drain_outbox
from app.models.notifications import Notification
from app.models.organization import RoleAssignment
from app.models.outbox import OutboxEntry
from app.rules.notifications import NotificationKind
from tests.support.server import get_body


async def create_notification(branch, recipient=None, **values):
    """Insert an inbox row, by default for the owner."""
    employee = (recipient or branch.owner).employee
    notification = Notification(
        user_id=employee.user_id,
        employee_id=employee.id,
        branch_id=branch.id,
        kind=NotificationKind.DAY_SUMMARY,
        params={},
        link={"target": "schedule"},
        **{"created_at": branch.server.now} | values,
    )
    return await branch.server.insert_row(notification)


async def list_notifications(server, actor):
    """Return the first page of the inbox, newest first."""
    return get_body(await server.create_client(actor.token).get("/notifications"))["items"]


async def list_notification_kinds(server, actor):
    return [notification["kind"] for notification in await list_notifications(server, actor)]


async def register_device(server, session_token, device_token=None):
    body = {"token": device_token or uuid4().hex, "platform": "ios"}
    get_body(await server.create_client(session_token).put("/device-token", json=body))
    return body["token"]


async def retry_outbox(server):
    """Attempt every outbox entry now, regardless of its retry delay."""
    async with server.begin_transaction() as session:
        await session.exec(update(OutboxEntry).values(next_attempt_at=func.now()))
    await drain_outbox(server.runtime)


async def remove_roles(branch, actor):
    is_match = (RoleAssignment.employee_id == actor.id) & (RoleAssignment.branch_id == branch.id)
    async with branch.server.begin_transaction() as session:
        await session.exec(delete(RoleAssignment).where(is_match))
