"""Reading appointments within the caller's scope."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.catalog import Resource, ServiceItem
from app.models.classes import ClassSession
from app.models.customers import Customer
from app.models.orders import Order
from app.models.organization import Employee
from app.rules.appointment_status import AppointmentStatus
from app.rules.intervals import Interval
from app.rules.orders import OrderStatus
from app.rules.permissions import Permission
from app.schemas.appointments import AppointmentDetail, AppointmentSummary
from app.schemas.common import Instant
from app.services.context import BranchAccess
from app.services.pagination import SortKey
from app.services.queries import (
    bind_any_id,
    fetch_models,
    get_response_columns,
    load_entity,
    require_found,
)

AppointmentRecord = Appointment | AppointmentSummary
ScheduledModel = type[Appointment] | type[ClassSession]

Creator = aliased(Employee)
Visit = aliased(Appointment)

IS_INDIVIDUAL = col(Appointment.class_session_id).is_(None)
START_COLUMNS = [col(Appointment.start_at), col(Appointment.id)]
EARLIEST_START_FIRST = SortKey(START_COLUMNS, tuple[Instant, UUID])
LATEST_START_FIRST = SortKey(START_COLUMNS, tuple[Instant, UUID], is_descending=True)


def build_bound_staff_filter(model: ScheduledModel, parameter_name: str) -> ColumnElement[bool]:
    """Match the staff member whose id is bound to `parameter_name`, or all of them for None."""
    staff_id = bindparam(parameter_name, type_=Uuid)
    return staff_id.is_(None) | (col(model.staff_id) == staff_id)


def build_bound_scope(model: ScheduledModel) -> ColumnElement[bool]:
    """`build_schedule_scope` for a statement that is built once. Bind `get_scope_parameters`."""
    is_at_branch = col(model.branch_id) == bindparam("branch_id")
    return is_at_branch & build_bound_staff_filter(model, "own_staff_id")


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


def get_own_staff_id(access: BranchAccess) -> UUID | None:
    """Return the only staff id whose appointments the caller may see, or None for all."""
    return None if Permission.APPOINTMENTS_ALL in access.permissions else access.employee_id


def get_scope_parameters(access: BranchAccess) -> dict[str, object]:
    return {"branch_id": access.branch_id, "own_staff_id": get_own_staff_id(access)}


def build_schedule_scope(access: BranchAccess, model: ScheduledModel) -> ColumnElement[bool]:
    is_at_branch = col(model.branch_id) == access.branch_id
    if own_staff_id := get_own_staff_id(access):
        return is_at_branch & (col(model.staff_id) == own_staff_id)
    return is_at_branch


def build_appointment_scope(access: BranchAccess) -> ColumnElement[bool]:
    return build_schedule_scope(access, Appointment)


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
    return await fetch_models(session, AppointmentSummary, SUMMARIES_BY_ID_QUERY, {"ids": ids})


async def get_appointment(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID
) -> AppointmentDetail:
    parameters = get_scope_parameters(access) | {"appointment_id": appointment_id}
    details = await fetch_models(session, AppointmentDetail, DETAIL_QUERY, parameters)
    return require_found(details, "Appointment", appointment_id)


async def lock_appointment(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID
) -> Appointment:
    scope = build_appointment_scope(access)
    return await load_entity(session, Appointment, appointment_id, scope, for_update=True)
