from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Query

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.customer_merges import (
    CustomerMergePreview,
    CustomerMergeQuery,
    CustomerMergeRequest,
    CustomerMergeSuggestion,
)
from app.schemas.customers import CustomerSummary
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.customers import merge, merge_suggestions

router = create_branch_router(Topic.CUSTOMERS, "/customer-merges")

MergeAccess = Annotated[BranchAccess, require_permission(Permission.CUSTOMERS_MERGE)]


@router.get("/suggestions")
async def list_merge_suggestions(
    session: DatabaseSession, access: MergeAccess
) -> list[CustomerMergeSuggestion]:
    return await merge_suggestions.list_merge_suggestions(session, access)


@router.get("/candidates")
async def list_merge_candidates(
    customer_id: UUID, session: DatabaseSession, access: MergeAccess
) -> list[CustomerSummary]:
    return await merge_suggestions.list_merge_candidates(session, access, customer_id)


@router.get("/preview")
async def preview_customer_merge(
    query: Annotated[CustomerMergeQuery, Query()], session: DatabaseSession, access: MergeAccess
) -> CustomerMergePreview:
    return await merge.preview_merge(session, access, query)


@router.post("", status_code=HTTPStatus.NO_CONTENT)
async def merge_customers(
    body: CustomerMergeRequest, session: DatabaseSession, access: MergeAccess
) -> None:
    await merge.merge_customers(session, access, body)
