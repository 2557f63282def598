"""What a new brand's default merchant has yet to set up at a branch."""

from sqlalchemy import Uuid, bindparam, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.models.catalog import ServiceItem
from app.models.organization import Branch, Brand, BusinessHours, RoleAssignment
from app.schemas.organization import SetupChecklist
from app.services.context import BranchAccess
from app.services.queries import fetch_models

BRANCH_ID = bindparam("branch_id", type_=Uuid)

# EXISTS could be planned as a table scan that stops at the branch's first row.
LATEST_START_QUERY = select(func.max(col(Appointment.start_at))).where(
    col(Appointment.branch_id) == BRANCH_ID
)

CHECKLIST_QUERY = (
    select(
        exists().where(col(ServiceItem.branch_id) == BRANCH_ID).label("has_services"),
        exists().where(col(BusinessHours.branch_id) == BRANCH_ID).label("has_hours"),
        col(Brand.logo_file_id).is_not(None).label("has_logo"),
        (col(Branch.address) != "").label("has_address"),
        exists()
        .where(
            col(RoleAssignment.branch_id) == BRANCH_ID,
            col(RoleAssignment.employee_id) != Brand.default_merchant_id,
        )
        .label("has_colleagues"),
        LATEST_START_QUERY.scalar_subquery().is_not(None).label("has_appointments"),
    )
    .join_from(Branch, Brand)
    .where(col(Branch.id) == BRANCH_ID, ~col(Brand.is_setup_checklist_hidden))
)


async def find_setup_checklist(
    session: AsyncSession, access: BranchAccess
) -> SetupChecklist | None:
    """Return None once the checklist has been hidden."""
    checklists = await fetch_models(
        session, SetupChecklist, CHECKLIST_QUERY, {"branch_id": access.branch_id}
    )
    return checklists[0] if checklists else None


async def hide_setup_checklist(session: AsyncSession, access: BranchAccess) -> None:
    access.require_default_merchant()
    brand = await session.get_one(Brand, access.brand_id)
    brand.is_setup_checklist_hidden = True
