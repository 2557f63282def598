"""Which appointments and class sessions an employee may read and change."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.classes import ClassSession
from app.rules.permissions import Permission
from app.services.context import BranchAccess
from app.services.queries import (
    load_entity,
)

ScheduledModel = type[Appointment] | type[ClassSession]


def get_own_staff_id(access: BranchAccess) -> UUID | None:
    """Return the only staff id whose appointments the caller may see, or None for all."""
    return None if Permission.APPOINTMENTS_ALL in access.permissions else access.employee_id


def build_schedule_scope(access: BranchAccess, model: ScheduledModel) -> ColumnElement[bool]:
    is_at_branch = col(model.branch_id) == access.branch_id
    if own_staff_id := get_own_staff_id(access):
        return is_at_branch & (col(model.staff_id) == own_staff_id)
    return is_at_branch


def build_appointment_scope(access: BranchAccess) -> ColumnElement[bool]:
    return build_schedule_scope(access, Appointment)


def build_bound_staff_filter(model: ScheduledModel, parameter_name: str) -> ColumnElement[bool]:
    """Match the staff member whose id is bound to `parameter_name`, or all of them for None."""
    staff_id = bindparam(parameter_name, type_=Uuid)
    return staff_id.is_(None) | (col(model.staff_id) == staff_id)


def build_bound_scope(model: ScheduledModel) -> ColumnElement[bool]:
    """`build_schedule_scope` for a statement that is built once. Bind `get_scope_parameters`."""
    is_at_branch = col(model.branch_id) == bindparam("branch_id")
    return is_at_branch & build_bound_staff_filter(model, "own_staff_id")


def get_scope_parameters(access: BranchAccess) -> dict[str, object]:
    return {"branch_id": access.branch_id, "own_staff_id": get_own_staff_id(access)}


async def lock_appointment(
    session: AsyncSession, access: BranchAccess, appointment_id: UUID
) -> Appointment:
    scope = build_appointment_scope(access)
    return await load_entity(session, Appointment, appointment_id, scope, for_update=True)


def require_access_to_staff(access: BranchAccess, staff_id: UUID) -> None:
    if staff_id != access.employee_id:
        access.require_permission(Permission.APPOINTMENTS_ALL)
