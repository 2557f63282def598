from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from app.api.dependencies import DatabaseSession, MemberAccess, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.contracts import (
    ContractDraft,
    TemplateArchiveRequest,
    TemplateCreateRequest,
    TemplateGroup,
    TemplateOrderRequest,
    TemplateRequest,
    TemplateResponse,
    TemplateSummary,
    TemplateUpdateRequest,
)
from app.schemas.events import Topic
from app.services.context import BranchAccess
from app.services.contracts import drafts, templates

router = create_branch_router(Topic.CONTRACTS, "/contract-templates")

TemplateAccess = Annotated[
    BranchAccess, require_permission(Permission.SETTINGS_EDIT, Module.CONTRACTS)
]


@router.get("")
async def list_template_groups(
    session: DatabaseSession, access: TemplateAccess
) -> list[TemplateGroup]:
    return await templates.list_template_groups(session, access)


@router.get("/customer")
async def list_customer_templates(
    session: DatabaseSession, access: MemberAccess
) -> list[TemplateSummary]:
    """The titles of the brand's customer templates, archived ones included."""
    access.require_module(Module.CONTRACTS)
    return await templates.list_customer_templates(session, access)


@router.post("")
async def create_template(
    body: TemplateCreateRequest, session: DatabaseSession, access: TemplateAccess
) -> TemplateResponse:
    return await templates.create_template(session, access, body)


@router.post("/preview")
async def preview_template(
    body: TemplateRequest, session: DatabaseSession, access: TemplateAccess
) -> ContractDraft:
    return await drafts.preview_template(session, access, body)


@router.put("/order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_templates(
    body: TemplateOrderRequest, session: DatabaseSession, access: TemplateAccess
) -> None:
    await templates.reorder_templates(session, access, body.template_ids)


@router.put("/{template_id}")
async def update_template(
    template_id: UUID, body: TemplateUpdateRequest, session: DatabaseSession, access: TemplateAccess
) -> TemplateResponse:
    return await templates.update_template(session, access, template_id, body)


@router.put("/{template_id}/archived")
async def set_template_archived(
    template_id: UUID,
    body: TemplateArchiveRequest,
    session: DatabaseSession,
    access: TemplateAccess,
) -> TemplateResponse:
    return await templates.set_template_archived(
        session, access, template_id, is_archived=body.is_archived
    )
