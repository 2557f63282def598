"""The customers who wait for a seat of a full class."""

from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.classes import ClassSession, WaitlistEntry
from app.schemas.classes import ClassSessionDetail
from app.schemas.events import EventType
from app.services.appointments.announcements import announce_changes
from app.services.appointments.scope import build_schedule_scope
from app.services.catalog.service_items import load_service
from app.services.classes.announcements import publish_class_change
from app.services.classes.reads import IS_WAITING, get_class_session, load_class_session
from app.services.classes.seats import build_seat, list_attendee_ids, reserve_seat
from app.services.context import BranchAccess, BranchContext
from app.services.queries import has_matching_row, load_entity

WAITING_ENTRIES_QUERY = (
    select(WaitlistEntry)
    .where(WaitlistEntry.class_session_id == bindparam("class_session_id"), IS_WAITING)
    .order_by(col(WaitlistEntry.id))
)


async def add_waitlist_entry(
    session: AsyncSession, context: BranchContext, class_session: ClassSession, entry: WaitlistEntry
) -> None:
    """The caller holds the lock of `class_session`."""
    if await has_matching_row(
        session,
        col(WaitlistEntry.class_session_id) == class_session.id,
        col(WaitlistEntry.customer_id) == entry.customer_id,
        IS_WAITING,
    ):
        raise ConflictError(
            ErrorCode.ALREADY_ON_WAITLIST,
            f"the customer already waits for class_session_id={class_session.id}",
        )
    session.add(entry)
    await publish_class_change(session, context, [class_session.staff_id])


async def promote_waitlist(
    session: AsyncSession, context: BranchContext, class_session: ClassSession
) -> None:
    """Give the free seats of the locked `class_session` to the oldest entries, until it starts."""
    if class_session.start_at <= context.now:
        return
    parameters = {"class_session_id": class_session.id}
    entries = (await session.exec(WAITING_ENTRIES_QUERY, params=parameters)).all()
    if not entries:
        return
    attendee_ids = await list_attendee_ids(session, class_session)
    promoted_entries = []
    for entry in entries:
        if entry.customer_id in attendee_ids:
            # Merging two customers can leave one with both a seat and an entry.
            entry.is_withdrawn = True
        elif len(attendee_ids) < class_session.capacity:
            attendee_ids.append(entry.customer_id)
            promoted_entries.append(entry)
    if promoted_entries:
        await _replace_with_seats(session, context, class_session, promoted_entries)


async def promote_waitlist_entry(
    session: AsyncSession, access: BranchAccess, entry_id: UUID
) -> ClassSessionDetail:
    """For a seat that became free after the start, which is not given away automatically."""
    class_session, entry = await _lock_entry(session, access, entry_id)
    await reserve_seat(session, class_session, entry.customer_id)
    await _replace_with_seats(session, access, class_session, [entry])
    return await get_class_session(session, access, class_session.id)


async def withdraw_waitlist_entry(
    session: AsyncSession, access: BranchAccess, entry_id: UUID
) -> ClassSessionDetail:
    class_session, entry = await _lock_entry(session, access, entry_id)
    entry.is_withdrawn = True
    await publish_class_change(session, access, [class_session.staff_id])
    return await get_class_session(session, access, class_session.id)


async def _lock_entry(
    session: AsyncSession, access: BranchAccess, entry_id: UUID
) -> tuple[ClassSession, WaitlistEntry]:
    is_in_scope = exists().where(
        col(ClassSession.id) == WaitlistEntry.class_session_id,
        build_schedule_scope(access, ClassSession),
    )
    entry = await load_entity(session, WaitlistEntry, entry_id, is_in_scope)
    class_session = await load_class_session(
        session, access, entry.class_session_id, for_update=True
    )
    # The entry may have been promoted or withdrawn before the lock was granted.
    return class_session, await load_entity(session, WaitlistEntry, entry_id, IS_WAITING)


async def _replace_with_seats(
    session: AsyncSession,
    context: BranchContext,
    class_session: ClassSession,
    entries: list[WaitlistEntry],
) -> None:
    service = await load_service(session, context, class_session.service_id)
    seats = [build_seat(context, class_session, service, entry) for entry in entries]
    session.add_all(seats)
    for entry in entries:
        await session.delete(entry)
    await announce_changes(session, context, EventType.WAITLIST_PROMOTED, seats)
