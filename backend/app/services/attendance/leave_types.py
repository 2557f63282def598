"""A brand's leave types. A request copies its type, so a change applies to new requests only."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attendance import LeaveType
from app.models.organization import Brand
from app.rules.audit import AuditAction
from app.rules.translation import get_text
from app.schemas.attendance_requests import LeaveTypeRequest, LeaveTypeResponse
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess
from app.services.queries import fetch_models, get_response_columns, load_entity

DEFAULT_PAID_PERCENTS = {
    "defaults.leave_types.annual": 100,
    "defaults.leave_types.sick": 50,
    "defaults.leave_types.personal": 0,
}


def build_default_leave_types(brand: Brand) -> list[LeaveType]:
    return [
        LeaveType(
            brand_id=brand.id, name=get_text(brand.language, name_key), paid_percent=paid_percent
        )
        for name_key, paid_percent in DEFAULT_PAID_PERCENTS.items()
    ]


async def list_leave_types(session: AsyncSession, brand_id: UUID) -> list[LeaveTypeResponse]:
    statement = (
        select(*get_response_columns(LeaveType, LeaveTypeResponse))
        .where(col(LeaveType.brand_id) == brand_id)
        .order_by(col(LeaveType.paid_percent).desc(), col(LeaveType.name))
    )
    return await fetch_models(session, LeaveTypeResponse, statement)


async def load_leave_type(session: AsyncSession, brand_id: UUID, leave_type_id: UUID) -> LeaveType:
    return await load_entity(session, LeaveType, leave_type_id, col(LeaveType.brand_id) == brand_id)


async def create_leave_type(
    session: AsyncSession, access: BranchAccess, request: LeaveTypeRequest
) -> LeaveTypeResponse:
    leave_type = LeaveType(brand_id=access.brand_id, **request.model_dump())
    session.add(leave_type)
    _record_change(session, access, AuditAction.LEAVE_TYPE_CREATED, leave_type)
    return LeaveTypeResponse.model_validate(leave_type)


async def update_leave_type(
    session: AsyncSession, access: BranchAccess, leave_type_id: UUID, request: LeaveTypeRequest
) -> LeaveTypeResponse:
    leave_type = await load_leave_type(session, access.brand_id, leave_type_id)
    leave_type.sqlmodel_update(request)
    _record_change(session, access, AuditAction.LEAVE_TYPE_UPDATED, leave_type)
    return LeaveTypeResponse.model_validate(leave_type)


async def remove_leave_type(
    session: AsyncSession, access: BranchAccess, leave_type_id: UUID
) -> None:
    leave_type = await load_leave_type(session, access.brand_id, leave_type_id)
    await session.delete(leave_type)
    _record_change(session, access, AuditAction.LEAVE_TYPE_REMOVED, leave_type)


def _record_change(
    session: AsyncSession, access: BranchAccess, action: AuditAction, leave_type: LeaveType
) -> None:
    details = leave_type.model_dump(include={"name", "paid_percent"})
    record_audit_entry(session, access, action, leave_type.id, **details)
