"""Employee photos, which only the employees of the same organization can load."""

from typing import BinaryIO
from uuid import UUID

from sqlalchemy import exists, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.files import StoredFile
from app.models.organization import Employee
from app.rules.audit import AuditAction
from app.schemas.events import EventType
from app.schemas.identity import EmployeePhoto
from app.services.audit import record_audit_entry
from app.services.auth.access import load_access_by_branch
from app.services.context import BranchAccess
from app.services.events import publish_event
from app.services.files import FileContent, delete_files, get_file, store_image
from app.services.identity.records import load_employee_record
from app.services.organization.employees import build_organization_filter
from app.services.organization.guards import require_editable_employee
from app.services.queries import RowQuery, fetch_models

PHOTO_SIDE_LENGTH = 400


async def list_photos(session: AsyncSession, access: BranchAccess) -> list[EmployeePhoto]:
    statement: RowQuery = select(
        col(Employee.id).label("employee_id"), col(Employee.photo_file_id).label("file_id")
    ).where(
        build_organization_filter(access),
        col(Employee.photo_file_id).is_not(None),
    )
    return await fetch_models(session, EmployeePhoto, statement)


async def get_photo_file(session: AsyncSession, access: BranchAccess, file_id: UUID) -> FileContent:
    is_colleague_photo = exists().where(
        build_organization_filter(access),
        col(Employee.photo_file_id) == StoredFile.id,
    )
    return await get_file(session, file_id, is_colleague_photo)


async def replace_photo(
    session: AsyncSession, access: BranchAccess, employee_id: UUID, upload: BinaryIO | None
) -> None:
    """Delete the current photo, and store `upload` unless it is None."""
    employee = await load_employee_record(session, access, employee_id, for_update=True)
    await require_editable_employee(session, access, employee.id)
    previous_file_id = employee.photo_file_id
    employee.photo_file_id = (
        await store_image(session, upload, max_side_length=PHOTO_SIDE_LENGTH, is_public=False)
        if upload is not None
        else None
    )
    await delete_files(session, [previous_file_id])
    record_audit_entry(
        session, access, AuditAction.EMPLOYEE_PHOTO_CHANGED, employee.id, name=employee.name
    )
    for branch_id in await load_access_by_branch(session, employee.id, access.now):
        await publish_event(session, EventType.PHOTO_CHANGED, branch_id, employee.id)
