"""Reading signed contracts."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.contracts import SignedContract
from app.models.files import StoredFile
from app.models.organization import Branch, Brand
from app.rules.permissions import Permission
from app.schemas.contracts import ContractDetail, ContractSummary
from app.services.context import BranchAccess
from app.services.contracts.signature_images import build_data_uri
from app.services.customers.scope import load_unlocked_customer
from app.services.files import FileContent
from app.services.identity.records import load_employee_record
from app.services.queries import fetch_models, get_response_columns, load_entity

SUMMARIES_QUERY = select(*get_response_columns(SignedContract, ContractSummary))


async def list_customer_contracts(
    session: AsyncSession, access: BranchAccess, customer_id: UUID
) -> list[ContractSummary]:
    """Return the contracts from every branch, newest first."""
    customer = await load_unlocked_customer(session, access, customer_id)
    statement = SUMMARIES_QUERY.where(col(SignedContract.customer_id) == customer.id)
    return await fetch_models(
        session, ContractSummary, statement.order_by(col(SignedContract.id).desc())
    )


async def list_employee_documents(
    session: AsyncSession, access: BranchAccess, employee_id: UUID
) -> list[ContractSummary]:
    """Return the documents in the order in which they were signed."""
    employee = await load_employee_record(session, access, employee_id)
    statement = SUMMARIES_QUERY.where(col(SignedContract.employee_id) == employee.id)
    return await fetch_models(session, ContractSummary, statement.order_by(col(SignedContract.id)))


async def get_contract(
    session: AsyncSession, access: BranchAccess, contract_id: UUID
) -> ContractDetail:
    contract = await load_entity(session, SignedContract, contract_id, _build_signer_filter(access))
    # Whoever may open the signer's record may read the contract. An erased one has no such record.
    if contract.customer_id:
        await load_unlocked_customer(session, access, contract.customer_id)
    if contract.employee_id:
        await load_employee_record(session, access, contract.employee_id)

    branch = await session.get_one(Branch, contract.branch_id)
    signature = await session.get_one(StoredFile, contract.signature_file_id)
    return ContractDetail(
        **contract.model_dump(),
        brand=await session.get_one(Brand, branch.brand_id),
        branch=branch,
        signature_image=build_data_uri(FileContent(signature.content, signature.content_type)),
    )


def _build_signer_filter(access: BranchAccess) -> ColumnElement[bool]:
    """Match the caller's own documents, and the kinds of signer that their permissions cover."""
    condition = col(SignedContract.employee_id) == access.employee_id
    if Permission.CUSTOMERS_OWN in access.permissions:
        condition |= col(SignedContract.customer_id).is_not(None)
    if Permission.EMPLOYEES_EDIT in access.permissions:
        condition |= col(SignedContract.employee_id).is_not(None)
    return condition
