from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Query

from app.api.dependencies import AppRuntime, DatabaseSession, ScheduleAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.appointments import AppointmentSummary
from app.schemas.common import Page, ShortText
from app.schemas.customers import (
    CoachResponse,
    CustomerAppointmentsQuery,
    CustomerCreateRequest,
    CustomerDeletionPreview,
    CustomerDetail,
    CustomerListQuery,
    CustomerSummary,
    CustomerUpdateRequest,
)
from app.schemas.events import Topic
from app.schemas.messaging import OptOutRequest
from app.services.appointments.staff import list_bookable_staff
from app.services.context import BranchAccess
from app.services.customers import deletion, profiles, search, visits
from app.services.messaging.opt_out import set_opt_out

router = create_branch_router(Topic.CUSTOMERS)

CustomersAccess = Annotated[BranchAccess, require_permission(Permission.CUSTOMERS_OWN)]
AllCustomersAccess = Annotated[BranchAccess, require_permission(Permission.CUSTOMERS_ALL)]


@router.get("/customers")
async def list_customers(
    query: Annotated[CustomerListQuery, Query()], session: DatabaseSession, access: CustomersAccess
) -> Page[CustomerSummary]:
    return await search.list_customers(session, access, query)


@router.post("/customers")
async def create_customer(
    body: CustomerCreateRequest, session: DatabaseSession, access: CustomersAccess
) -> CustomerDetail:
    return await profiles.create_customer(session, access, body)


@router.get("/customer-duplicates")
async def list_customers_with_phone(
    phone: ShortText, session: DatabaseSession, access: CustomersAccess
) -> list[CustomerSummary]:
    return await search.list_customers_with_phone(session, access, phone)


@router.get("/coaches")
async def list_coaches(session: DatabaseSession, access: AllCustomersAccess) -> list[CoachResponse]:
    staff = await list_bookable_staff(session, access.branch_id)
    return [CoachResponse.model_validate(member) for member in staff]


@router.get("/customers/{customer_id}")
async def get_customer(
    customer_id: UUID, session: DatabaseSession, access: CustomersAccess
) -> CustomerDetail:
    return await profiles.get_customer(session, access, customer_id)


@router.put("/customers/{customer_id}")
async def update_customer(
    customer_id: UUID,
    body: CustomerUpdateRequest,
    session: DatabaseSession,
    access: CustomersAccess,
) -> CustomerDetail:
    return await profiles.update_customer(session, access, customer_id, body)


@router.put("/customers/{customer_id}/opt-out")
async def set_customer_opt_out(
    customer_id: UUID, body: OptOutRequest, session: DatabaseSession, access: CustomersAccess
) -> CustomerDetail:
    access.require_module(Module.MESSAGING)
    return await set_opt_out(session, access, customer_id, is_opted_out=body.is_opted_out)


@router.get("/customers/{customer_id}/appointments")
async def list_customer_appointments(
    customer_id: UUID,
    query: Annotated[CustomerAppointmentsQuery, Query()],
    session: DatabaseSession,
    access: ScheduleAccess,
) -> Page[AppointmentSummary]:
    return await visits.list_customer_appointments(session, access, customer_id, query)


@router.get("/customers/{customer_id}/deletion-preview")
async def preview_customer_deletion(
    customer_id: UUID, session: DatabaseSession, access: AllCustomersAccess
) -> CustomerDeletionPreview:
    return await deletion.preview_deletion(session, access, customer_id)


@router.delete("/customers/{customer_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_customer(
    customer_id: UUID, session: DatabaseSession, runtime: AppRuntime, access: AllCustomersAccess
) -> None:
    """Anonymize a customer who has paid orders or ledger rows, and delete any other."""
    await deletion.delete_customer(session, runtime.settings, access, customer_id)
