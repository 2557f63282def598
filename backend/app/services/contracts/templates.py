"""A brand's contract templates."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.contracts import ContractTemplate
from app.rules.audit import AuditAction
from app.rules.contracts import PLACEHOLDERS_BY_KIND, TemplateKind, validate_placeholders
from app.schemas.contracts import (
    TemplateCreateRequest,
    TemplateGroup,
    TemplateResponse,
    TemplateSummary,
    TemplateUpdateRequest,
)
from app.schemas.events import EventType
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess, BranchContext
from app.services.contracts.activation import activate_finished_employees
from app.services.events import publish_event
from app.services.idempotency import claim_request
from app.services.queries import fetch_models, get_response_columns, load_entities, load_entity
from app.services.versions import advance_version

TEMPLATE_ORDER = (col(ContractTemplate.position), col(ContractTemplate.id))
IS_CUSTOMER_TEMPLATE = col(ContractTemplate.kind) == TemplateKind.CUSTOMER


async def load_customer_template(
    session: AsyncSession, context: BranchContext, template_id: UUID
) -> ContractTemplate:
    scope = _build_scope(context) & IS_CUSTOMER_TEMPLATE
    return await load_entity(session, ContractTemplate, template_id, scope)


async def list_template_groups(session: AsyncSession, access: BranchAccess) -> list[TemplateGroup]:
    statement = (
        select(*get_response_columns(ContractTemplate, TemplateResponse))
        .where(_build_scope(access))
        .order_by(*TEMPLATE_ORDER)
    )
    templates = await fetch_models(session, TemplateResponse, statement)
    return [
        TemplateGroup(
            kind=kind,
            placeholders=placeholders,
            templates=[template for template in templates if template.kind == kind],
        )
        for kind, placeholders in PLACEHOLDERS_BY_KIND.items()
    ]


async def list_customer_templates(
    session: AsyncSession, access: BranchAccess
) -> list[TemplateSummary]:
    statement = (
        select(*get_response_columns(ContractTemplate, TemplateSummary))
        .where(_build_scope(access), IS_CUSTOMER_TEMPLATE)
        .order_by(*TEMPLATE_ORDER)
    )
    return await fetch_models(session, TemplateSummary, statement)


async def create_template(
    session: AsyncSession, access: BranchAccess, request: TemplateCreateRequest
) -> TemplateResponse:
    claim = await claim_request(session, access.branch_id, request, access.now)
    if claim.is_repeat:
        return TemplateResponse.model_validate(
            await session.get_one(ContractTemplate, claim.result_id)
        )

    validate_placeholders(request.kind, request.body)
    last_position = await session.scalar(
        select(func.max(ContractTemplate.position)).where(_build_scope(access))
    )
    template = ContractTemplate(
        id=claim.result_id,
        brand_id=access.brand_id,
        kind=request.kind,
        title=request.title,
        body=request.body,
        position=(last_position or 0) + 1,
    )
    session.add(template)
    return await _record_change(session, access, AuditAction.TEMPLATE_CREATED, template)


async def update_template(
    session: AsyncSession, access: BranchAccess, template_id: UUID, request: TemplateUpdateRequest
) -> TemplateResponse:
    template = await load_entity(
        session, ContractTemplate, template_id, _build_scope(access), for_update=True
    )
    advance_version(template, request.version)
    validate_placeholders(template.kind, request.body)
    template.title, template.body = request.title, request.body
    return await _record_change(session, access, AuditAction.TEMPLATE_UPDATED, template)


async def set_template_archived(
    session: AsyncSession, access: BranchAccess, template_id: UUID, *, is_archived: bool
) -> TemplateResponse:
    template = await load_entity(session, ContractTemplate, template_id, _build_scope(access))
    template.is_archived = is_archived
    await activate_finished_employees(session, access.organization_id)
    action = AuditAction.TEMPLATE_ARCHIVED if is_archived else AuditAction.TEMPLATE_RESTORED
    return await _record_change(session, access, action, template)


async def reorder_templates(
    session: AsyncSession, access: BranchAccess, template_ids: list[UUID]
) -> None:
    templates = await load_entities(session, ContractTemplate, template_ids, _build_scope(access))
    for position, template_id in enumerate(template_ids):
        templates[template_id].position = position
    await publish_event(
        session, EventType.CONTRACT_CHANGED, access.branch_id, brand_id=access.brand_id
    )


def _build_scope(context: BranchContext) -> ColumnElement[bool]:
    return col(ContractTemplate.brand_id) == context.brand_id


async def _record_change(
    session: AsyncSession, access: BranchAccess, action: AuditAction, template: ContractTemplate
) -> TemplateResponse:
    record_audit_entry(session, access, action, template.id, name=template.title)
    await publish_event(
        session, EventType.CONTRACT_CHANGED, access.branch_id, template.id, brand_id=access.brand_id
    )
    return TemplateResponse.model_validate(template)
