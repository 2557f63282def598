"""A private link while it belongs to a waitlist entry. After a promotion it opens the seat."""

from typing import Any

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import ServiceItem
from app.models.classes import ClassSession, WaitlistEntry
from app.rules.appointment_status import AppointmentStatus
from app.services.classes.announcements import publish_class_change
from app.services.classes.locks import SESSION_LOCK_QUERY
from app.services.classes.reads import ENTRY_CLASS_QUERY
from app.services.classes.seats import withdraw_entries
from app.services.queries import RowQuery, fetch_rows
from app.services.visitors.access import VisitorAccess
from app.services.visitors.rebooking import build_known_code_column

EarlierEntry = aliased(WaitlistEntry)

EARLIER_COUNT_QUERY = select(func.count()).where(
    col(EarlierEntry.class_session_id) == WaitlistEntry.class_session_id,
    col(EarlierEntry.id) < WaitlistEntry.id,
    ~col(EarlierEntry.is_withdrawn),
)

ENTRY_QUERY: RowQuery = ENTRY_CLASS_QUERY.add_columns(
    col(WaitlistEntry.visitor_name),
    col(WaitlistEntry.is_withdrawn),
    EARLIER_COUNT_QUERY.label("earlier_count"),
    col(ClassSession.service_id),
    col(ClassSession.end_at),
    col(ServiceItem.price),
    build_known_code_column(col(ClassSession.branch_id), col(WaitlistEntry.created_at)),
).where(col(WaitlistEntry.visitor_token) == bindparam("token"))


async def find_entry_fields(session: AsyncSession, token: str) -> dict[str, Any] | None:
    """Return the fields of `VisitorBooking` that the waitlist entry with `token` determines."""
    rows = await fetch_rows(session, ENTRY_QUERY, {"token": token})
    if not rows:
        return None
    [row] = rows
    if row.is_withdrawn:
        return {**row._asdict(), "status": AppointmentStatus.CANCELLED, "can_cancel": False}
    return {
        **row._asdict(),
        "status": "waitlisted",
        "waitlist_position": row.earlier_count + 1,
        "can_cancel": True,
    }


async def withdraw_visitor_entry(session: AsyncSession, access: VisitorAccess, token: str) -> None:
    """Do nothing if `token` belongs to an appointment."""
    has_token = col(WaitlistEntry.visitor_token) == token
    session_ids = select(col(WaitlistEntry.class_session_id)).where(has_token)
    statement = SESSION_LOCK_QUERY.where(col(ClassSession.id).in_(session_ids))
    if class_session := (await session.exec(statement)).first():
        await withdraw_entries(session, has_token)
        await publish_class_change(session, access, [class_session.staff_id])
