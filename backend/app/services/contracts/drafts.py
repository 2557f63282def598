"""Turns a template into the text that a signer is shown."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.catalog import ServiceItem
from app.models.contracts import ContractTemplate
from app.models.organization import Branch, Brand, Employee
from app.rules.contracts import (
    Placeholder,
    PlaceholderValues,
    compute_digest,
    fill_placeholders,
    validate_placeholders,
)
from app.rules.formatting import format_date, format_money
from app.rules.permissions import Module
from app.schemas.contracts import ContractDraft, TemplateRequest
from app.services.context import BranchAccess, BranchContext


def build_item_values(context: BranchContext, name: str, price: Decimal) -> PlaceholderValues:
    return {
        Placeholder.ITEM: name,
        Placeholder.PRICE: format_money(context.brand_language, price, context.currency),
    }


def build_employee_values(context: BranchContext, employee: Employee) -> PlaceholderValues:
    return {
        Placeholder.NAME: employee.name,
        Placeholder.EMPLOYEE_NUMBER: employee.employee_number,
        Placeholder.HIRE_DATE: _format_long_date(context, employee.hire_date),
    }


async def prepare_draft(
    session: AsyncSession,
    context: BranchContext,
    template: ContractTemplate | TemplateRequest,
    values: PlaceholderValues,
) -> ContractDraft:
    statement = (
        select(Brand.name, Branch.name, Branch.address)
        .join_from(Branch, Brand)
        .where(Branch.id == context.branch_id)
    )
    brand_name, branch_name, address = (await session.exec(statement)).one()
    branch_values = {
        Placeholder.DATE: _format_long_date(context, context.today),
        Placeholder.BRAND: brand_name,
        Placeholder.BRANCH: branch_name,
        Placeholder.ADDRESS: address,
    }
    text_parts = fill_placeholders(template.body, {**branch_values, **values})
    digest = compute_digest(template.title, text_parts)
    return ContractDraft(title=template.title, text_parts=text_parts, digest=digest)


async def find_required_template(
    session: AsyncSession, context: BranchContext, template_id: UUID | None
) -> ContractTemplate | None:
    """An archived template, or a disabled module, waives a service's or product's requirement."""
    if template_id is None or Module.CONTRACTS not in context.modules:
        return None
    template = await session.get_one(ContractTemplate, template_id)
    return None if template.is_archived else template


async def preview_template(
    session: AsyncSession, access: BranchAccess, request: TemplateRequest
) -> ContractDraft:
    """Fill an unsaved template with the caller as signer and the branch's first service."""
    validate_placeholders(request.kind, request.body)
    employee = await session.get_one(Employee, access.employee_id)
    values = dict(build_employee_values(access, employee))
    statement = (
        select(ServiceItem)
        .where(ServiceItem.branch_id == access.branch_id, ~col(ServiceItem.is_archived))
        .order_by(col(ServiceItem.id))
        .limit(1)
    )
    if service := (await session.exec(statement)).first():
        values |= build_item_values(access, service.name, service.price)
    return await prepare_draft(session, access, request, values)


def _format_long_date(context: BranchContext, local_date: date) -> str:
    return format_date(context.brand_language, local_date, "day_month_year")
