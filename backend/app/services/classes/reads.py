"""Reading class sessions within the caller's scope. A coach reaches only their own."""

from uuid import UUID

from sqlalchemy import ColumnElement, String, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.appointments import Appointment
from app.models.catalog import Resource, ServiceItem
from app.models.classes import ClassSession, WaitlistEntry
from app.models.customers import Customer
from app.models.organization import Employee
from app.rules.appointment_status import RELEASED_STATUSES
from app.schemas.classes import (
    ClassSessionDetail,
    ClassSessionSummary,
    RosterSeat,
    WaitlistEntryResponse,
)
from app.services.appointments.reads import SUMMARY_QUERY
from app.services.appointments.scope import (
    build_bound_scope,
    build_schedule_scope,
    get_scope_parameters,
)
from app.services.context import BranchAccess
from app.services.queries import (
    RowQuery,
    fetch_models,
    fetch_rows,
    get_response_columns,
    load_entity,
)

LaterSession = aliased(ClassSession)

IS_SESSION_SEAT = col(Appointment.class_session_id) == ClassSession.id
# With NOT IN, SQLAlchemy would rewrite the SQL text on every execution.
IS_SEAT_TAKEN = and_(*(col(Appointment.status) != status for status in RELEASED_STATUSES))
IS_WAITING = ~col(WaitlistEntry.is_withdrawn)

BOOKED_COUNT_QUERY = select(func.count()).where(IS_SESSION_SEAT, IS_SEAT_TAKEN)
SEAT_STATUSES_QUERY = select(col(Appointment.status)).where(IS_SESSION_SEAT).distinct()
WAITLIST_COUNT_QUERY = select(func.count()).where(
    col(WaitlistEntry.class_session_id) == ClassSession.id, IS_WAITING
)
LATER_SESSION_COUNT_QUERY = select(func.count()).where(
    col(LaterSession.series_id) == ClassSession.series_id,
    col(LaterSession.start_at) > ClassSession.start_at,
    ~col(LaterSession.is_cancelled),
)

CLASS_SUMMARY_QUERY = (
    select(
        *get_response_columns(ClassSession, ClassSessionSummary),
        col(ServiceItem.name).label("service_name"),
        col(Employee.name).label("staff_name"),
        BOOKED_COUNT_QUERY.label("booked_count"),
        WAITLIST_COUNT_QUERY.label("waitlist_count"),
        func.array(SEAT_STATUSES_QUERY.scalar_subquery(), type_=ARRAY(String)).label(
            "seat_statuses"
        ),
    )
    .join_from(ClassSession, ServiceItem)
    .join(Employee, col(Employee.id) == ClassSession.staff_id)
)

DETAIL_QUERY = (
    CLASS_SUMMARY_QUERY.add_columns(
        col(Resource.name).label("resource_name"),
        col(ServiceItem.price),
        LATER_SESSION_COUNT_QUERY.label("later_session_count"),
    )
    .outerjoin(Resource, col(Resource.id) == ClassSession.resource_id)
    .where(col(ClassSession.id) == bindparam("class_session_id"), build_bound_scope(ClassSession))
)

SEATS_QUERY = (
    SUMMARY_QUERY.add_columns(col(Appointment.payment_status))
    .where(col(Appointment.class_session_id) == bindparam("class_session_id"))
    .order_by(col(Customer.search_name), col(Appointment.id))
)

WAITLIST_QUERY = (
    select(
        *get_response_columns(WaitlistEntry, WaitlistEntryResponse),
        col(Customer.name).label("customer_name"),
    )
    .join_from(WaitlistEntry, Customer)
    .where(col(WaitlistEntry.class_session_id) == bindparam("class_session_id"), IS_WAITING)
    .order_by(col(WaitlistEntry.id))
)

# Each waitlist entry with the time, service and coach of its class.
ENTRY_CLASS_QUERY: RowQuery = (
    select(
        col(ClassSession.start_at),
        col(ServiceItem.name).label("service_name"),
        col(Employee.name).label("staff_name"),
    )
    .join_from(WaitlistEntry, ClassSession)
    .join(ServiceItem, col(ServiceItem.id) == ClassSession.service_id)
    .join(Employee, col(Employee.id) == ClassSession.staff_id)
)


async def list_class_summaries(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> list[ClassSessionSummary]:
    scope = build_schedule_scope(access, ClassSession)
    statement = CLASS_SUMMARY_QUERY.where(scope, *conditions).order_by(
        col(ClassSession.start_at), col(ClassSession.id)
    )
    return await fetch_models(session, ClassSessionSummary, statement)


async def get_class_session(
    session: AsyncSession, access: BranchAccess, class_session_id: UUID
) -> ClassSessionDetail:
    parameters = get_scope_parameters(access) | {"class_session_id": class_session_id}
    rows = await fetch_rows(session, DETAIL_QUERY, parameters)
    if not rows:
        raise NotFoundError("ClassSession", class_session_id)
    [row] = rows
    seats = await fetch_models(session, RosterSeat, SEATS_QUERY, parameters)
    waitlist = []
    if row.waitlist_count > 0:
        waitlist = await fetch_models(session, WaitlistEntryResponse, WAITLIST_QUERY, parameters)
    return ClassSessionDetail(**row._asdict(), seats=seats, waitlist=waitlist)


async def load_class_session(
    session: AsyncSession, access: BranchAccess, class_session_id: UUID, *, for_update: bool = False
) -> ClassSession:
    scope = build_schedule_scope(access, ClassSession)
    return await load_entity(session, ClassSession, class_session_id, scope, for_update=for_update)
