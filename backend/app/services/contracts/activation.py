"""When an employee starts and stops being `onboarding`.

Each change locks the organization. Otherwise a signature and an archiving could each see the
other's document as pending.
"""

from uuid import UUID

from sqlalchemy import exists, func, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.contracts import ContractTemplate, SignedContract
from app.models.organization import Branch, Employee, RoleAssignment
from app.rules.contracts import TemplateKind
from app.rules.permissions import EmployeeStatus, Module
from app.schemas.events import EventType
from app.services.events import publish_event
from app.services.organization.guards import lock_organization
from app.services.queries import fetch_rows, has_matching_row

# Relates an employee to the onboarding documents that their home branch requires.
IS_REQUIRED_DOCUMENT = (
    (col(Branch.id) == Employee.home_branch_id)
    & func.coalesce(col(Branch.modules)[Module.CONTRACTS.value].as_boolean(), True)
    & (col(ContractTemplate.brand_id) == Branch.brand_id)
    & (col(ContractTemplate.kind) == TemplateKind.ONBOARDING)
    & ~col(ContractTemplate.is_archived)
)
IS_SIGNED = (
    exists()
    .where(
        col(SignedContract.employee_id) == Employee.id,
        col(SignedContract.template_id) == ContractTemplate.id,
    )
    .correlate_except(SignedContract)
)
HAS_UNSIGNED_DOCUMENT = exists().where(IS_REQUIRED_DOCUMENT, ~IS_SIGNED).correlate(Employee)


async def start_onboarding(session: AsyncSession, employee: Employee) -> None:
    """Make a newly hired `employee` onboarding if they have a document to sign."""
    await lock_organization(session, employee.organization_id)
    if await has_matching_row(session, col(Employee.id) == employee.id, HAS_UNSIGNED_DOCUMENT):
        employee.status = EmployeeStatus.ONBOARDING


async def activate_finished_employees(session: AsyncSession, organization_id: UUID) -> None:
    """Call after any change that can leave an onboarding employee with nothing to sign."""
    await lock_organization(session, organization_id)
    statement = (
        update(Employee)
        .where(
            col(Employee.organization_id) == organization_id,
            col(Employee.status) == EmployeeStatus.ONBOARDING,
            ~HAS_UNSIGNED_DOCUMENT,
        )
        .values(status=EmployeeStatus.ACTIVE)
        .returning(col(Employee.id))
    )
    employee_ids = [row.id for row in await fetch_rows(session, statement)]
    branch_ids = await session.exec(
        select(RoleAssignment.branch_id)
        .where(col(RoleAssignment.employee_id).in_(employee_ids))
        .distinct()
    )
    for branch_id in branch_ids.all():
        await publish_event(session, EventType.ACCESS_CHANGED, branch_id)
