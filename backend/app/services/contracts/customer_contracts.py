"""Contracts that a customer signs on a staff member's phone, and erasing a customer's contracts."""

from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ErrorCode
from app.models.contracts import SignedContract
from app.models.customers import Customer
from app.rules.contracts import Placeholder, SigningOrigin
from app.schemas.contracts import ContractDraft, SigningRequest
from app.services.context import BranchAccess
from app.services.contracts.drafts import prepare_draft
from app.services.contracts.signing import PendingContract, sign_contract
from app.services.contracts.templates import load_customer_template
from app.services.customers.scope import load_customer, load_unlocked_customer
from app.services.files import delete_files
from app.services.idempotency import claim_request


async def get_customer_draft(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, template_id: UUID
) -> ContractDraft:
    customer = await load_unlocked_customer(session, access, customer_id)
    return (await _prepare_contract(session, access, customer, template_id)).draft


async def sign_customer_contract(
    session: AsyncSession, access: BranchAccess, customer_id: UUID, request: SigningRequest
) -> None:
    if (await claim_request(session, access.branch_id, request, access.now)).is_repeat:
        return
    # The lock keeps a simultaneous deletion from missing the new contract.
    customer = await load_customer(session, access, customer_id, for_update=True)
    contract = await _prepare_contract(session, access, customer, request.template_id)
    await sign_contract(session, access, contract, request.signature, customer_id=customer.id)


async def erase_customer_contracts(session: AsyncSession, customer_id: UUID) -> None:
    is_of_customer = col(SignedContract.customer_id) == customer_id
    file_ids = (
        await session.exec(select(SignedContract.signature_file_id).where(is_of_customer))
    ).all()
    await session.exec(
        update(SignedContract)
        .where(is_of_customer)
        .values(text="", signer_name="", signature_file_id=None)
    )
    await delete_files(session, file_ids)


async def _prepare_contract(
    session: AsyncSession, access: BranchAccess, customer: Customer, template_id: UUID
) -> PendingContract:
    template = await load_customer_template(session, access, template_id)
    if template.is_archived:
        raise ConflictError(
            ErrorCode.TEMPLATE_ARCHIVED,
            f"template_id={template_id} is archived",
            title=template.title,
        )
    draft = await prepare_draft(session, access, template, {Placeholder.NAME: customer.name})
    return PendingContract(template.id, draft, SigningOrigin.STAFF_PHONE)
