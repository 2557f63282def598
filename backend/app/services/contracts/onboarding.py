"""The documents that an employee signs, which are those of their home branch."""

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.contracts import ContractTemplate
from app.models.organization import Branch, Employee
from app.rules.contracts import SigningOrigin
from app.schemas.contracts import OnboardingDocument, SigningRequest
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.context import BranchAccess, BranchContext
from app.services.contracts.activation import (
    IS_REQUIRED_DOCUMENT,
    IS_SIGNED,
    activate_finished_employees,
)
from app.services.contracts.drafts import build_employee_values, prepare_draft
from app.services.contracts.signing import PendingContract, sign_contract
from app.services.contracts.templates import TEMPLATE_ORDER
from app.services.idempotency import claim_request
from app.services.organization.guards import lock_organization
from app.services.queries import RowQuery, fetch_models, fetch_rows

DOCUMENTS_QUERY: RowQuery = (
    select(
        col(ContractTemplate.id).label("template_id"),
        col(ContractTemplate.title),
        IS_SIGNED.label("is_signed"),
    )
    .where(IS_REQUIRED_DOCUMENT)
    .order_by(*TEMPLATE_ORDER)
)


async def list_documents(session: AsyncSession, access: BranchAccess) -> list[OnboardingDocument]:
    statement = DOCUMENTS_QUERY.where(col(Employee.id) == access.employee_id)
    documents = await fetch_models(session, OnboardingDocument, statement)
    if next_document := next((document for document in documents if not document.is_signed), None):
        template = await session.get_one(ContractTemplate, next_document.template_id)
        values = build_employee_values(access, await session.get_one(Employee, access.employee_id))
        home_branch = await _load_home_branch(session, access)
        next_document.draft = await prepare_draft(session, home_branch, template, values)
    return documents


async def sign_document(
    session: AsyncSession, access: BranchAccess, request: SigningRequest
) -> None:
    if (await claim_request(session, access.branch_id, request, access.now)).is_repeat:
        return
    await lock_organization(session, access.organization_id)
    drafts = {
        document.template_id: document.draft for document in await list_documents(session, access)
    }
    draft = drafts.get(request.template_id)
    if draft is None:
        raise ConflictError(
            ErrorCode.DOCUMENT_OUT_OF_ORDER,
            f"template_id={request.template_id} is not next for employee_id={access.employee_id}",
        )
    contract = PendingContract(request.template_id, draft, SigningOrigin.ONBOARDING)
    home_branch = await _load_home_branch(session, access)
    await sign_contract(
        session, home_branch, contract, request.signature, employee_id=access.employee_id
    )
    await activate_finished_employees(session, access.organization_id)


async def _load_home_branch(session: AsyncSession, access: BranchAccess) -> BranchContext:
    statement = BRANCH_CONTEXT_QUERY.join(
        Employee, col(Employee.home_branch_id) == Branch.id
    ).where(col(Employee.id) == access.employee_id)
    [row] = await fetch_rows(session, statement)
    return build_branch_context(row, access.now)
