"""Reading a branch's audit entries."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.audit import AuditEntry
from app.models.customers import Customer
from app.models.organization import Employee
from app.rules.permissions import Permission
from app.schemas.audit import AuditEntryResponse, AuditLogQuery
from app.schemas.common import Instant, Page
from app.schemas.employees import EmployeeOption
from app.services.context import BranchAccess
from app.services.customers.scope import build_active_customer_scope
from app.services.organization.employees import build_organization_filter
from app.services.organization.guards import load_editor
from app.services.pagination import SortKey, fetch_page
from app.services.queries import (
    build_date_filters,
    fetch_models,
    fetch_rows,
    get_response_columns,
    load_entity,
)

NEWEST_FIRST = SortKey(
    [col(AuditEntry.created_at), col(AuditEntry.id)], tuple[Instant, UUID], is_descending=True
)

ENTRIES_QUERY = select(
    *get_response_columns(AuditEntry, AuditEntryResponse), col(Employee.name).label("actor_name")
).join_from(AuditEntry, Employee)

ReferencedCustomer = aliased(Customer)
# An entry about a merged duplicate takes the name of the customer that was kept.
CURRENT_CUSTOMER_ID = func.coalesce(ReferencedCustomer.merged_into_id, ReferencedCustomer.id)
CUSTOMER_NAMES_QUERY = select(col(ReferencedCustomer.id), col(Customer.name)).join_from(
    ReferencedCustomer, Customer, col(Customer.id) == CURRENT_CUSTOMER_ID
)

# For each key of the details that holds a customer's id: the key that receives the name.
CUSTOMER_NAME_KEYS = {"customer_id": "customer_name", "recipient_id": "recipient_name"}


async def list_audit_entries(
    session: AsyncSession, access: BranchAccess, query: AuditLogQuery
) -> Page[AuditEntryResponse]:
    statement = ENTRIES_QUERY.where(*await _prepare_filters(session, access, query))
    page = await fetch_page(session, AuditEntryResponse, statement, NEWEST_FIRST, query)
    await _resolve_employees(session, access, page.items)
    if Permission.CUSTOMERS_OWN in access.permissions:
        await _add_customer_names(session, access, page.items)
    return page


async def list_audit_actors(session: AsyncSession, access: BranchAccess) -> list[EmployeeOption]:
    # Unlike EXISTS, which can become a scan of the whole log, this is one index lookup each.
    latest_entry_time = (
        select(col(AuditEntry.created_at))
        .where(
            col(AuditEntry.branch_id) == access.branch_id, col(AuditEntry.actor_id) == Employee.id
        )
        .order_by(col(AuditEntry.created_at).desc())
        .limit(1)
        .scalar_subquery()
    )
    statement = (
        select(col(Employee.id), col(Employee.name))
        .where(build_organization_filter(access), latest_entry_time.is_not(None))
        .order_by(col(Employee.name))
    )
    return await fetch_models(session, EmployeeOption, statement)


async def _prepare_filters(
    session: AsyncSession, access: BranchAccess, query: AuditLogQuery
) -> list[ColumnElement[bool]]:
    conditions = [col(AuditEntry.branch_id) == access.branch_id]
    if query.actions:
        conditions.append(col(AuditEntry.action).in_(query.actions))
    if query.actor_id:
        await load_entity(session, Employee, query.actor_id, build_organization_filter(access))
        conditions.append(col(AuditEntry.actor_id) == query.actor_id)
    return conditions + build_date_filters(
        col(AuditEntry.created_at), query.first_date, query.last_date, access.timezone
    )


async def _resolve_employees(
    session: AsyncSession, access: BranchAccess, entries: list[AuditEntryResponse]
) -> None:
    """Name the employee whom each entry is about, and drop the pay that the caller may not read."""
    subject_ids = [
        UUID(entry.details.get("employee_id", str(entry.entity_id))) for entry in entries
    ]
    statement = select(col(Employee.id), col(Employee.name), col(Employee.home_branch_id)).where(
        col(Employee.id).in_(subject_ids)
    )
    employees = {row.id: row for row in await fetch_rows(session, statement)}
    editor = await load_editor(session, access)
    for entry, subject_id in zip(entries, subject_ids, strict=True):
        employee = employees.get(subject_id)
        if employee:
            entry.details["employee_name"] = employee.name
        if not employee or not editor.has_permission(
            employee.home_branch_id, Permission.SALARIES_MANAGE
        ):
            entry.details.pop("pay", None)


async def _add_customer_names(
    session: AsyncSession, access: BranchAccess, entries: list[AuditEntryResponse]
) -> None:
    references = [
        (entry, name_key, UUID(entry.details[id_key]))
        for entry in entries
        for id_key, name_key in CUSTOMER_NAME_KEYS.items()
        if entry.details.get(id_key)
    ]
    statement = CUSTOMER_NAMES_QUERY.where(
        col(ReferencedCustomer.id).in_({customer_id for _, _, customer_id in references}),
        build_active_customer_scope(access),
    )
    names = {row.id: row.name for row in await fetch_rows(session, statement)}
    for entry, name_key, customer_id in references:
        if customer_id in names:
            entry.details[name_key] = names[customer_id]
