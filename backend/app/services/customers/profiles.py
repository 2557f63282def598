"""Creating, reading and editing one customer."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.customers import Customer
from app.models.organization import Employee
from app.rules.customer_details import normalize_phone, normalize_search_text
from app.rules.permissions import Permission
from app.schemas.customers import (
    CustomerCreateRequest,
    CustomerDetail,
    CustomerUpdateRequest,
)
from app.schemas.events import EventType
from app.services.context import BranchAccess, BranchContext
from app.services.customers.scope import (
    build_customer_scope,
    list_scope_employee_ids,
    load_customer,
)
from app.services.events import publish_event
from app.services.idempotency import claim_request
from app.services.organization.employees import build_branch_staff_filter
from app.services.queries import fetch_models, get_response_columns, load_entity, require_found
from app.services.versions import advance_version

PERSONAL_FIELDS = {"name", "search_name", "phone", "email", "notes"}

DETAIL_QUERY = select(
    *get_response_columns(Customer, CustomerDetail), col(Employee.name).label("coach_name")
).outerjoin_from(Customer, Employee)


def build_customer(
    context: BranchContext, name: str, phone: str, email: str | None = None, notes: str = ""
) -> Customer:
    return Customer(
        brand_id=context.brand_id,
        name=name,
        search_name=normalize_search_text(name),
        phone=normalize_phone(phone, context.phone_region) if phone else None,
        email=email,
        notes=notes,
        created_at=context.now,
    )


def replace_personal_fields(customer: Customer, source: Customer) -> None:
    customer.sqlmodel_update(source.model_dump(include=PERSONAL_FIELDS))


async def get_customer(
    session: AsyncSession, access: BranchAccess, customer_id: UUID
) -> CustomerDetail:
    statement = DETAIL_QUERY.where(col(Customer.id) == customer_id, build_customer_scope(access))
    details = await fetch_models(session, CustomerDetail, statement)
    return require_found(details, "Customer", customer_id)


async def create_customer(
    session: AsyncSession, access: BranchAccess, request: CustomerCreateRequest
) -> CustomerDetail:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if not claim.is_repeat:
        customer = build_customer(access, request.name, request.phone, request.email, request.notes)
        customer.id = claim.result_id
        if Permission.CUSTOMERS_ALL not in access.permissions:
            # Otherwise the new customer would be outside the creator's own scope.
            customer.coach_id = access.employee_id
        if request.coach_id is not None:
            await _assign_coach(session, access, customer, request.coach_id)
        session.add(customer)
        await publish_customer_change(session, access.branch_id, customer)
    return await get_customer(session, access, claim.result_id)


async def update_customer(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, request: CustomerUpdateRequest
) -> CustomerDetail:
    customer = await load_customer(session, access, customer_id, for_update=True)
    advance_version(customer, request.version)
    previous_coach_id = customer.coach_id
    await _assign_coach(session, access, customer, request.coach_id)
    replace_personal_fields(
        customer, build_customer(access, request.name, request.phone, request.email, request.notes)
    )
    await publish_customer_change(session, access.branch_id, customer, previous_coach_id)
    return await get_customer(session, access, customer_id)


async def publish_customer_change(
    session: AsyncSession,
    branch_id: UUID,
    customer: Customer,
    previous_coach_id: UUID | None = None,
) -> None:
    """Send an event to everyone in the brand whose scope holds `customer`."""
    employee_ids = await list_scope_employee_ids(session, customer)
    if previous_coach_id:
        employee_ids.add(previous_coach_id)
    await publish_event(
        session,
        EventType.CUSTOMER_CHANGED,
        branch_id,
        customer.id,
        permission=Permission.CUSTOMERS_ALL,
        employee_ids=employee_ids,
        brand_id=customer.brand_id,
    )


async def _assign_coach(
    session: AsyncSession, access: BranchAccess, customer: Customer, coach_id: UUID | None
) -> None:
    # An unchanged coach may work at another branch of the brand.
    if coach_id == customer.coach_id:
        return
    access.require_permission(Permission.CUSTOMERS_ALL)
    if coach_id is not None:
        await load_entity(session, Employee, coach_id, build_branch_staff_filter(access.branch_id))
    customer.coach_id = coach_id
