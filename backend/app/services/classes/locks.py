"""A session's lock guards its seat count and its waitlist. Take it before any appointment's."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Uuid, bindparam, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.classes import ClassSession, WaitlistEntry
from app.services.appointments.scope import build_schedule_scope
from app.services.context import BranchAccess, BranchContext
from app.services.queries import bind_any_id, load_entities

SESSION_LOCK_QUERY = (
    select(ClassSession).order_by(col(ClassSession.id)).with_for_update(key_share=True)
)
SEAT_LOCK_QUERY = (
    select(Appointment)
    .where(col(Appointment.class_session_id) == bind_any_id("class_session_ids"))
    .order_by(col(Appointment.id))
    .with_for_update(key_share=True)
)

CUSTOMER_IDS = bindparam("customer_ids", type_=Uuid, expanding=True)
CUSTOMER_SESSION_IDS_QUERY: CompoundSelect[UUID | None] = union_all(
    select(Appointment.class_session_id).where(
        col(Appointment.customer_id).in_(CUSTOMER_IDS),
        col(Appointment.start_at) > bindparam("now"),
    ),
    select(WaitlistEntry.class_session_id).where(col(WaitlistEntry.customer_id).in_(CUSTOMER_IDS)),
)
# The upcoming sessions, at every branch, where the customers have a seat or wait.
CUSTOMER_SESSIONS_LOCK_QUERY = SESSION_LOCK_QUERY.with_only_columns(col(ClassSession.id)).where(
    col(ClassSession.id).in_(CUSTOMER_SESSION_IDS_QUERY),
    col(ClassSession.start_at) > bindparam("now"),
)


@dataclass(frozen=True)
class Roster:
    """A locked session with its locked seats, cancelled ones included."""

    class_session: ClassSession
    seats: list[Appointment] = field(default_factory=list)


async def lock_rosters(
    session: AsyncSession, access: BranchAccess, class_session_ids: Collection[UUID]
) -> dict[UUID, Roster]:
    """Return the rosters by session id."""
    scope = build_schedule_scope(access, ClassSession)
    class_sessions = await load_entities(
        session, ClassSession, class_session_ids, scope, for_update=True
    )
    rosters = {record.id: Roster(record) for record in class_sessions.values()}
    for seat in await session.exec(SEAT_LOCK_QUERY, params={"class_session_ids": list(rosters)}):
        if seat.class_session_id is not None:
            rosters[seat.class_session_id].seats.append(seat)
    return rosters


async def lock_seat_session(
    session: AsyncSession, context: BranchContext, appointment_filter: ColumnElement[bool]
) -> ClassSession | None:
    """Return None if `appointment_filter` matches an individual appointment."""
    session_ids = select(Appointment.class_session_id).where(
        Appointment.branch_id == context.branch_id, appointment_filter
    )
    statement = SESSION_LOCK_QUERY.where(col(ClassSession.id).in_(session_ids))
    return (await session.exec(statement)).first()
