"""Reading appointments within the caller's scope."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.catalog import Resource, ServiceItem
from app.models.customers import Customer
from app.models.orders import Order
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus
from app.rules.intervals import Interval
from app.rules.orders import OrderStatus
from app.schemas.appointments import AppointmentDetail, AppointmentSummary
from app.schemas.common import Instant
from app.services.appointments.scope import (
    ScheduledModel,
    build_appointment_scope,
    build_bound_scope,
    get_scope_parameters,
)
from app.services.context import BranchAccess
from app.services.pagination import SortKey
from app.services.queries import (
    bind_any_id,
    fetch_models,
    get_response_columns,
    require_found,
)

AppointmentRecord = Appointment | AppointmentSummary

Creator = aliased(Employee)
Visit = aliased(Appointment)

IS_INDIVIDUAL = col(Appointment.class_session_id).is_(None)
START_COLUMNS = [col(Appointment.start_at), col(Appointment.id)]
EARLIEST_START_FIRST = SortKey(START_COLUMNS, tuple[Instant, UUID])
LATEST_START_FIRST = SortKey(START_COLUMNS, tuple[Instant, UUID], is_descending=True)


SUMMARY_QUERY = (
    select(
        *get_response_columns(Appointment, AppointmentSummary),
        col(Customer.name).label("customer_name"),
        col(ServiceItem.name).label("service_name"),
        col(Employee.name).label("staff_name"),
    )
    .join_from(Appointment, Customer, col(Customer.id) == Appointment.customer_id)
    .join(ServiceItem, col(ServiceItem.id) == Appointment.service_id)
    .join(Employee, col(Employee.id) == Appointment.staff_id)
)

SUMMARY_BY_ID_QUERY = SUMMARY_QUERY.where(col(Appointment.id) == bindparam("id"))
SUMMARIES_BY_ID_QUERY = SUMMARY_QUERY.where(col(Appointment.id) == bind_any_id("ids")).order_by(
    col(Appointment.start_at), col(Appointment.id)
)

VISIT_COUNT_QUERY = select(func.count()).where(
    col(Visit.customer_id) == Appointment.customer_id,
    col(Visit.status) == AppointmentStatus.COMPLETED,
)

ORDER_ID_QUERY = select(col(Order.id)).where(
    col(Order.appointment_id) == Appointment.id, col(Order.status) != OrderStatus.VOID
)

DETAIL_QUERY = (
    SUMMARY_QUERY.add_columns(
        col(Appointment.price),
        col(Appointment.payment_status),
        ORDER_ID_QUERY.scalar_subquery().label("order_id"),
        col(Appointment.notes),
        col(Appointment.check_in_code),
        col(Appointment.checked_in_at),
        col(Appointment.created_at),
        col(Customer.phone).label("customer_phone"),
        VISIT_COUNT_QUERY.scalar_subquery().label("customer_visit_count"),
        col(Resource.name).label("resource_name"),
        col(Creator.name).label("created_by_name"),
    )
    .outerjoin(Resource, col(Resource.id) == Appointment.resource_id)
    .outerjoin(Creator, col(Creator.id) == Appointment.created_by_id)
    .where(col(Appointment.id) == bindparam("appointment_id"), build_bound_scope(Appointment))
)


def build_start_filter(
    interval: Interval, model: ScheduledModel = Appointment
) -> ColumnElement[bool]:
    start_at = col(model.start_at)
    return (start_at >= interval.start) & (start_at < interval.end)


async def list_appointment_summaries(
    session: AsyncSession, access: BranchAccess, *conditions: ColumnElement[bool]
) -> list[AppointmentSummary]:
    statement = SUMMARY_QUERY.where(build_appointment_scope(access), *conditions).order_by(
        col(Appointment.start_at), col(Appointment.id)
    )
    return await fetch_models(session, AppointmentSummary, statement)


async def load_summaries(session: AsyncSession, ids: list[UUID]) -> list[AppointmentSummary]:
    """Applies no scope, so `ids` must be of appointments that the caller has loaded or created."""
    if len(ids) == 1:
        # PostgreSQL would plan the joins anew for each array of one id.
        return await fetch_models(session, AppointmentSummary, SUMMARY_BY_ID_QUERY, {"id": ids[0]})
    return await fetch_models(session, AppointmentSummary, SUMMARIES_BY_ID_QUERY, {"ids": ids})


async def get_appointment(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID
) -> AppointmentDetail:
    parameters = get_scope_parameters(access) | {"appointment_id": appointment_id}
    details = await fetch_models(session, AppointmentDetail, DETAIL_QUERY, parameters)
    return require_found(details, "Appointment", appointment_id)
