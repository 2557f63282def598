from typing import Annotated

from fastapi import Query

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.common import Page
from app.schemas.customers import CustomerCreateRequest, CustomerListQuery, CustomerSummary
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.customers import profiles, search

router = create_branch_router(Topic.CUSTOMERS, "/customers")

CustomersAccess = Annotated[BranchAccess, require_permission(Permission.CUSTOMERS_OWN)]


@router.get("")
async def list_customers(
    query: Annotated[CustomerListQuery, Query()], session: DatabaseSession, access: CustomersAccess
) -> Page[CustomerSummary]:
    return await search.list_customers(session, access, query)


@router.post("")
async def create_customer(
    body: CustomerCreateRequest, session: DatabaseSession, access: CustomersAccess
) -> CustomerSummary:
    return await profiles.create_customer(session, access, body)
